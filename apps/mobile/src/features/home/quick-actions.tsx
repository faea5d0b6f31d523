import { router } from 'expo-router';
import Bike from 'lucide-react-native/icons/bike';
import Bubbles from 'lucide-react-native/icons/bubbles';
import Footprints from 'lucide-react-native/icons/footprints';
import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet } from 'react-native';

import { TouchableCard } from '@/ui/card';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';

const ACTIONS = [
  {
    title: 'Quick',
    label: 'Quick session',
    icon: Zap,
    color: colors.accent,
    path: '/quick-session',
  },
  {
    title: 'Run',
    label: 'Run',
    icon: Footprints,
    color: colors.running,
    path: '/outdoor?sport=running',
  },
  {
    title: 'Ride',
    label: 'Ride',
    icon: Bike,
    color: colors.cycling,
    path: '/outdoor?sport=cycling',
  },
  { title: 'Bubbles', label: 'Bubbles', icon: Bubbles, color: colors.game, path: '/bubble' },
];

export function QuickActions() {
  return (
    <Row gap={10}>
      {ACTIONS.map(({ title, label, icon: IconComponent, color, path }) => (
        <TouchableCard
          key={path}
          label={label}
          onPress={() => router.push(path)}
          style={styles.action}
        >
          <IconComponent size={24} color={color} />
          <Text variant="captionStrong" numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </Text>
        </TouchableCard>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
