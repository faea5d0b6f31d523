import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { Icon } from './icon';
import { Text } from './text';
import { colors, radii, sizes, spacing, withOpacity } from './tokens';
import { Touchable } from './touchable';

const VARIANT_COLORS = {
  /** The one main action of a screen. */
  accent: { background: colors.accent, content: colors.textOnColor },
  secondary: { background: colors.surfaceRaised, content: colors.text },
  plain: { background: 'transparent', content: colors.textMuted },
  destructive: { background: withOpacity(colors.error, 0.14), content: colors.error },
  light: { background: colors.text, content: colors.textOnColor },
  /** The main and the secondary action on a bright background. */
  dark: { background: colors.background, content: colors.text },
  tinted: { background: withOpacity(colors.background, 0.14), content: colors.textOnColor },
};

const SOLID_ICONS: Icon[] = [Play, Pause];

function getIconFill(icon: Icon, color: string): string {
  return SOLID_ICONS.includes(icon) ? color : 'none';
}

interface ButtonBaseProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  isDisabled?: boolean;
  /** Takes every fast tap, as a counter does. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface ButtonProps extends ButtonBaseProps {
  icon?: Icon;
  accessibilityLabel?: string;
  isLoading?: boolean;
  /** 44 high instead of 54. */
  isCompact?: boolean;
  /** Shares a row's width with its siblings. */
  isFlexible?: boolean;
}

export function Button({
  label,
  accessibilityLabel = label,
  icon: IconComponent,
  variant = 'secondary',
  isLoading = false,
  isDisabled = false,
  isCompact,
  isFlexible,
  isRepeatable,
  onPress,
  style,
}: ButtonProps) {
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: background },
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={content} />
      ) : (
        IconComponent && (
          <IconComponent
            size={18}
            color={content}
            fill={getIconFill(IconComponent, content)}
            strokeWidth={2.25}
          />
        )
      )}
      <Text
        variant={isCompact ? 'bodyStrong' : 'heading'}
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends ButtonBaseProps {
  icon: Icon;
  size?: number;
}

export function IconButton({
  label,
  icon: IconComponent,
  variant = 'secondary',
  size = sizes.touchTarget,
  isDisabled,
  isRepeatable,
  onPress,
  style,
}: IconButtonProps) {
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[
        styles.iconButton,
        { width: size, height: size, backgroundColor: background },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <IconComponent
        size={Math.round(size * 0.45)}
        color={content}
        fill={getIconFill(IconComponent, content)}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  flexible: { flex: 1, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  disabled: { opacity: 0.4 },
});
