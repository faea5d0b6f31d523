import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Glow } from './glow';
import type { Icon } from './icon';
import { Column } from './stack';
import { Text } from './text';
import { Title, TITLE_SIZES } from './title';
import { colors, spacing } from './tokens';

const SHORT_WINDOW_HEIGHT = 700;
const COMPACT_SCALE = 0.58;

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: Icon;
  /** Replaces the icon. It should be about 130 wide. */
  illustration?: ReactNode;
  /** A full-width picture of what will be there. A short window prefers the icon or illustration. */
  preview?: ReactNode;
  /** Shrinks the illustration to keep the actions in view. A short window always does. */
  isCompact?: boolean;
  color?: string;
  /** The buttons. */
  children?: ReactNode;
}

/** Fills its parent with an illustration, a headline, one line and the actions. */
export function EmptyState({
  title,
  message,
  icon: IconComponent,
  illustration,
  preview,
  isCompact = false,
  color = colors.accent,
  children,
}: EmptyStateProps) {
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const isSmall = isShortWindow || isCompact;
  const isPreviewShown = preview && !(isShortWindow && (illustration ?? IconComponent));
  const scale = isSmall ? COMPACT_SCALE : 1;
  return (
    <Column gap={isSmall ? spacing.md : spacing.xl} justify="center" style={styles.container}>
      {isPreviewShown ? (
        <View aria-hidden>{preview}</View>
      ) : (
        <Glow size={Math.round((illustration ? 176 : 132) * scale)} color={color}>
          <View style={{ transform: [{ scale }] }}>
            {illustration ??
              (IconComponent && <IconComponent size={54} color={color} strokeWidth={1.5} />)}
          </View>
        </Glow>
      )}
      <Column gap={6}>
        <Title size={TITLE_SIZES.small} isCentered>
          {title}
        </Title>
        <Text color={colors.textMuted} isCentered>
          {message}
        </Text>
      </Column>
      {children !== undefined && <Column gap={10}>{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    padding: spacing.lg,
  },
});
