import { StyleSheet } from 'react-native';

import { TouchableCard } from '@/ui/card';
import type { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { colors, radii, sizes, spacing } from '@/ui/tokens';

interface ActionTileProps {
  label: string;
  icon: Icon;
  onPress: () => void;
}

export function ActionTile({ label, icon: IconComponent, onPress }: ActionTileProps) {
  return (
    <TouchableCard label={label} onPress={onPress} style={styles.tile}>
      <IconComponent size={sizes.icon} color={colors.text} />
      <Text
        variant="captionStrong"
        isCentered
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 0,
    paddingVertical: 10,
    borderRadius: radii.medium,
  },
});
