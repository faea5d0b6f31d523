import { router } from 'expo-router';
import Bubbles from 'lucide-react-native/icons/bubbles';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet } from 'react-native';

import type { GameMode, Session } from '@fitness/domain/sessions';

import { useBestScore } from '@/features/training';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { formatClock, formatCount, formatNumber } from '@/ui/format';
import { MetricCard } from '@/ui/metric';
import { Column, Row } from '@/ui/stack';
import { createDisplayStyle, Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';

export function BubbleResult({ session, gameMode }: { session: Session; gameMode: GameMode }) {
  const score = session.score ?? 0;
  const bestScore = useBestScore(gameMode) ?? score;
  const competitionParams =
    session.competitionId === null ? {} : { competitionId: session.competitionId };
  return (
    <>
      <Card style={styles.card}>
        <Row accessible role="group" aria-label={`Score: ${formatCount(score, 'bubble')}`}>
          <Column gap={0} isFlexible>
            <Text variant="label" color={colors.textOnColor}>
              Bubbles popped
            </Text>
            <Text
              allowFontScaling={false}
              color={colors.textOnColor}
              style={createDisplayStyle(120)}
            >
              {formatNumber(score)}
            </Text>
          </Column>
          <Bubbles size={88} color={colors.textOnColor} strokeWidth={1.5} />
        </Row>
        <Button
          label="Play again"
          icon={RotateCw}
          variant="dark"
          onPress={() =>
            router.replace({ pathname: '/bubble', params: { gameMode, ...competitionParams } })
          }
        />
      </Card>
      <Row align="stretch">
        <MetricCard label="Duration" value={formatClock(session.activeSec)} />
        <MetricCard label="Personal best" value={formatNumber(bestScore)} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, backgroundColor: colors.game },
});
