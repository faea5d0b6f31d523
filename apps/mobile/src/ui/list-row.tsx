import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Icon } from './icon';
import { IconTile } from './icon-tile';
import { Column } from './stack';
import { SwitchIndicator } from './switch-indicator';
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

/** The whole row is the switch, so that it is easy to hit during a workout. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  return (
    <Touchable
      label={props.title}
      accessibilityHint={props.subtitle}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <ListRow {...props} trailing={<SwitchIndicator isOn={value} />} />
    </Touchable>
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
        <Fragment key={index}>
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
  group: { borderRadius: radii.card, backgroundColor: colors.surface, paddingVertical: spacing.xs },
  raisedGroup: { backgroundColor: colors.surfaceRaised },
  separator: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.border,
  },
});
