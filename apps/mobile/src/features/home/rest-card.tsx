import CircleCheck from 'lucide-react-native/icons/circle-check';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/ui/card';
import { Glow } from '@/ui/glow';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { Title, TITLE_SIZES } from '@/ui/title';
import { colors, spacing } from '@/ui/tokens';

interface RestCardProps {
  overline: string;
  /** False on a day without training. */
  hasTrained: boolean;
  /** What comes next. */
  children?: ReactNode;
}

/** Takes the position of today's workout when there is none left to do. */
export function RestCard({ overline, hasTrained, children }: RestCardProps) {
  const { title, message, Icon, color } = hasTrained
    ? {
        title: 'Done for today',
        message: 'Good work. Now let it count.',
        Icon: CircleCheck,
        color: colors.accent,
      }
    : {
        title: 'Rest day',
        message: 'You get stronger between workouts.',
        Icon: Moon,
        color: colors.rest,
      };
  return (
    <Card>
      <Row gap={spacing.sm} style={styles.headline}>
        <Column gap={spacing.xs} isFlexible>
          <Text variant="label">{overline}</Text>
          <Title size={TITLE_SIZES.small}>{title}</Title>
          <Text color={colors.textMuted}>{message}</Text>
        </Column>
        <Glow size={72} color={color}>
          <Icon size={30} color={color} />
        </Glow>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ headline: { paddingLeft: spacing.xs } });
