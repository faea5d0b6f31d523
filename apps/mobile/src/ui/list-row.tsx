import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { useGuardedPress } from './double-tap-guard';
import type { Icon } from './icon';
import { IconTile } from './icon-tile';
import { Column } from './stack';
import { Text } from './text';
import { colors, radii, spacing } from './tokens';
import { Touchable } from './touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: Icon;
  iconColor?: string;
  /** Replaces the icon. */
  leading?: ReactNode;
  isDestructive?: boolean;
}

interface ListRowProps extends RowContentProps {
  /** Replaces the chevron. It must not be interactive in a row with `onPress`. */
  trailing?: ReactNode;
  /** Defaults to the title and the subtitle. */
  accessibilityLabel?: string;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor = colors.text,
  leading,
  trailing,
  isDestructive,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {leading ??
        (icon && (
          <IconTile icon={icon} color={isDestructive ? colors.error : iconColor} size={36} />
        ))}
      <Column gap={0} isFlexible>
        <Text variant="bodyStrong" color={isDestructive ? colors.error : colors.text}>
          {title}
        </Text>
        {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
      </Column>
      {trailing ??
        (onPress && !isDestructive && <ChevronRight size={18} color={colors.textMuted} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable label={accessibilityLabel} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The system's switch. The rest of the row toggles it too, so that it is easy to hit during a workout. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  const toggleValue = useGuardedPress(() => onChange(!value));
  return (
    <View style={styles.switchRow}>
      <Pressable accessible={false} tabIndex={-1} onPress={toggleValue} style={styles.switchLabel}>
        <ListRow {...props} />
      </Pressable>
      <Switch
        accessibilityLabel={props.title}
        accessibilityHint={props.subtitle}
        value={value}
        trackColor={{ false: colors.border, true: colors.accent }}
        thumbColor={colors.text}
        ios_backgroundColor={colors.border}
        onValueChange={onChange}
      />
    </View>
  );
}

/** A card of rows with separators between them. */
export function ListGroup({
  children,
  isOnSurface,
}: {
  children: ReactNode;
  isOnSurface?: boolean;
}) {
  return (
    <View style={[styles.group, isOnSurface && styles.raisedGroup]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <View style={styles.separator} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  switchRow: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  switchLabel: { flex: 1 },
  group: { borderRadius: radii.card, backgroundColor: colors.surface, paddingVertical: spacing.xs },
  raisedGroup: { backgroundColor: colors.surfaceRaised },
  separator: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.border,
  },
});
