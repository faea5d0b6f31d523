import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Glow } from './glow';
import type { Icon } from './icon';
import { Column } from './stack';
import { Text } from './text';
import { colors, spacing } from './tokens';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: Icon;
  /** Replaces the icon. It should be about 130 wide. */
  illustration?: ReactNode;
  glowSize?: number;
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
  glowSize = illustration ? 176 : 132,
  color = colors.accent,
  children,
}: EmptyStateProps) {
  return (
    <Column gap={spacing.xl} justify="center" style={styles.container}>
      <Glow size={glowSize} color={color}>
        {illustration ??
          (IconComponent && <IconComponent size={54} color={color} strokeWidth={1.5} />)}
      </Glow>
      <Column gap={6}>
        <Text role="heading" variant="titleSmall" isCentered>
          {title}
        </Text>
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
