import { LinearGradient } from 'expo-linear-gradient';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { Title, TITLE_SIZES } from '@/ui/title';
import { colors, radii, spacing, withOpacity } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useIsNarrowWindow } from '@/ui/use-is-narrow-window';

const GRADIENT_COLORS = ['#D6FB5E', '#AEE52E'] as const;
const SECONDARY_TEXT_COLOR = withOpacity(colors.textOnColor, 0.78);

interface HeroCardProps {
  overline: string;
  name: string;
  summary: string;
  note: string | null;
  renderPicture: (size: number) => ReactNode;
  startLabel?: string;
  onOpen: () => void;
  onStart: () => void;
}

/** Today's workout. */
export function HeroCard({
  overline,
  name,
  summary,
  note,
  renderPicture,
  startLabel = 'Start workout',
  onOpen,
  onStart,
}: HeroCardProps) {
  const { width } = useWindowDimensions();
  const isNarrow = useIsNarrowWindow();
  return (
    <LinearGradient
      colors={GRADIENT_COLORS}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Touchable
        label={`${overline}: ${name}, ${summary}. ${note ?? ''}`.trim()}
        onPress={onOpen}
        style={styles.details}
      >
        <Row gap={spacing.xs}>
          <Column gap={spacing.xs} isFlexible>
            <Text variant="label" color={SECONDARY_TEXT_COLOR}>
              {overline}
            </Text>
            <Title
              role="none"
              size={name.length > 20 || isNarrow ? TITLE_SIZES.small : TITLE_SIZES.large}
              color={colors.textOnColor}
            >
              {name}
            </Title>
            <Text variant="bodyStrong" color={colors.textOnColor}>
              {summary}
            </Text>
            {note !== null && (
              <Text variant="caption" color={SECONDARY_TEXT_COLOR} numberOfLines={3}>
                {note}
              </Text>
            )}
          </Column>
          {renderPicture(Math.min(124, width * 0.28))}
        </Row>
      </Touchable>
      <Button label={startLabel} icon={Play} variant="dark" onPress={onStart} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  details: { paddingLeft: spacing.xs },
});
