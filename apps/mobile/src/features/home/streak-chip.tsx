import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import { StyleSheet } from 'react-native';

import { Text } from '@/ui/text';
import { colors, radii, sizes } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

export function StreakChip({ weekCount }: { weekCount: number }) {
  return (
    <Touchable
      label={`${weekCount}-week streak`}
      onPress={() => router.navigate('/stats')}
      style={styles.chip}
    >
      <Flame size={18} color={colors.record} />
      <Text variant="bodyStrong">
        {weekCount} <Text variant="caption">wk</Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 13,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
});
