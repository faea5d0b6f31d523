import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';

import type { PlanGoal } from '@fitness/domain/plans';

import { GOAL_TEXTS } from '@/features/plans';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Glow } from '@/ui/glow';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { Title, TITLE_SIZES } from '@/ui/title';
import { colors, spacing } from '@/ui/tokens';

export function GoalReachedCard({ goal }: { goal: PlanGoal }) {
  return (
    <Card>
      <Row gap={spacing.sm}>
        <Column gap={spacing.xs} isFlexible>
          <Text variant="label" color={colors.record}>
            Goal reached
          </Text>
          <Title size={TITLE_SIZES.small}>{GOAL_TEXTS[goal].title}</Title>
          <Text variant="caption">You did it. Keep this plan, or aim for something new.</Text>
        </Column>
        <Glow size={72} color={colors.record}>
          <Trophy size={30} color={colors.record} />
        </Glow>
      </Row>
      <Button label="Choose your next goal" isCompact onPress={() => router.push('/plan/goal')} />
    </Card>
  );
}
