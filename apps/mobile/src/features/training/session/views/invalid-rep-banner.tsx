import { StyleSheet, View } from 'react-native';

import { useHudLayout } from '@/components/hud';
import { createDisplayStyle, Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';

export function InvalidRepBanner({ reasonText }: { reasonText: string }) {
  const { isCompact } = useHudLayout();
  return (
    <View accessible role="alert" aria-live="assertive" style={styles.banner}>
      <Text
        variant="title"
        color={colors.textOnColor}
        isCentered
        style={createDisplayStyle(isCompact ? 44 : 60)}
      >
        No rep
      </Text>
      <Text
        variant="heading"
        color={colors.textOnColor}
        isCentered
        style={!isCompact && styles.largeReason}
      >
        {reasonText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    padding: spacing.md,
    paddingTop: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.error,
  },
  largeReason: { fontSize: 21, lineHeight: 26 },
});
