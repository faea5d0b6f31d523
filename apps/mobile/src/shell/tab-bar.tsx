import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import Trophy from 'lucide-react-native/icons/trophy';
import { Platform, StyleSheet, View } from 'react-native';

import { useInvitations } from '@/features/competitions';
import { formatCount } from '@/ui/format';
import { Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const TABS = [
  { routeName: 'index', label: 'Home', icon: House },
  { routeName: 'workouts', label: 'Workouts', icon: Dumbbell },
  { routeName: 'compete', label: 'Compete', icon: Trophy },
  { routeName: 'map', label: 'Map', icon: MapIcon },
  { routeName: 'stats', label: 'Stats', icon: ChartColumn },
];

/** iOS's safe area has room above the home indicator. Android's navigation bar fills its own. */
const SAFE_AREA_OVERLAP = Platform.OS === 'android' ? 0 : spacing.sm;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const invitationCount = useInvitations().length;

  function selectTab(routeName: string): void {
    // On this event, the tab that is already selected scrolls to its top.
    const target = state.routes.find((route) => route.name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - SAFE_AREA_OVERLAP, 0) }]}
    >
      {TABS.map(({ routeName, label, icon: IconComponent }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? colors.accent : colors.textMuted;
        const badgeCount = routeName === 'compete' ? invitationCount : 0;
        return (
          <Touchable
            key={routeName}
            role="tab"
            label={badgeCount > 0 ? `${label}, ${formatCount(badgeCount, 'invitation')}` : label}
            aria-selected={isSelected}
            onPress={() => selectTab(routeName)}
            style={styles.tab}
          >
            <View>
              <IconComponent size={24} color={color} />
              {badgeCount > 0 && (
                <View style={styles.badge}>
                  <Text
                    variant="captionStrong"
                    color={colors.textOnColor}
                    allowFontScaling={false}
                    style={styles.label}
                  >
                    {badgeCount}
                  </Text>
                </View>
              )}
            </View>
            <Text
              variant="captionStrong"
              color={color}
              maxFontSizeMultiplier={1.15}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 10, paddingBottom: 6 },
  label: { fontSize: 11, lineHeight: 16 },
  badge: {
    position: 'absolute',
    top: -4,
    left: 16,
    minWidth: 16,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.live,
  },
});
