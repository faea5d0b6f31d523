import { LinearGradient } from 'expo-linear-gradient';
import Trophy from 'lucide-react-native/icons/trophy';
import User from 'lucide-react-native/icons/user';
import { StyleSheet } from 'react-native';

import { IconTile } from '@/ui/icon-tile';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, spacing, withOpacity } from '@/ui/tokens';

const POSITIONS = [
  { rank: 2, height: 70, color: colors.rest, icon: User },
  { rank: 1, height: 92, color: colors.record, icon: Trophy },
  { rank: 3, height: 54, color: colors.game, icon: User },
];

/** A podium without participants, for the empty states. */
export function PodiumPreview() {
  return (
    <Row gap={spacing.sm} align="flex-end">
      {POSITIONS.map(({ rank, height, color, icon }) => (
        <Column key={rank} gap={spacing.sm} align="center" isFlexible>
          <IconTile icon={icon} color={color} size={44} />
          <LinearGradient
            colors={[withOpacity(color, 0.24), withOpacity(color, 0.05)]}
            style={[styles.pedestal, { height }]}
          >
            <Text variant="number" color={color} allowFontScaling={false}>
              {rank}
            </Text>
          </LinearGradient>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pedestal: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingTop: 6,
    borderTopLeftRadius: radii.medium,
    borderTopRightRadius: radii.medium,
  },
});
