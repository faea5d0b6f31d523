import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { ApiError } from '@fitness/domain/api';
import {
  type Competition,
  type EntryResult,
  type Standing,
  submitEntryEndpoint,
} from '@fitness/domain/competitions';

import { useAccount } from '@/data/account/account-context';
import { useProfile } from '@/data/hooks';
import { CompetitionSummary } from '@/features/competitions/competition-row';
import { getCompetitionErrorText } from '@/features/competitions/error-text';
import { formatMetricValue } from '@/features/competitions/metric-text';
import { refreshCompetitions } from '@/features/competitions/queries';
import { useServices } from '@/services/services-context';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { formatOrdinal } from '@/ui/format';
import { Notice } from '@/ui/notice';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';

function useSubmitEntry(competitionId: string, sessionId: string) {
  const { api, sync, queryClient } = useAccount();
  const { haptics } = useServices();
  return useMutation({
    async mutationFn() {
      // The server computes the value from its own copy of the session.
      await sync.syncNow();
      return api.call(submitEntryEndpoint, { params: { id: competitionId }, body: { sessionId } });
    },
    onSettled(result) {
      haptics.play(result ? 'success' : 'warning');
      refreshCompetitions(queryClient);
    },
  });
}

interface SubmissionResultProps {
  competition: Competition;
  entry: EntryResult;
  standing: Standing;
}

function SubmissionResult({ competition, entry, standing }: SubmissionResultProps) {
  const { distanceUnit } = useProfile();
  const bestValue = formatMetricValue(
    { metric: competition.metric, unit: distanceUnit },
    standing.metricValue,
  );
  const isBest = entry.metricValue === standing.metricValue;
  return (
    <Animated.View
      entering={FadeIn}
      accessible
      role="alert"
      aria-live="polite"
      style={styles.result}
    >
      <Text variant="numberLarge" color={standing.rank === 1 ? colors.record : colors.accent}>
        {formatOrdinal(standing.rank)}
      </Text>
      <Column gap={0} isFlexible>
        <Text variant="heading">{isBest ? 'You are on the board' : 'Entry submitted'}</Text>
        <Text variant="caption">
          {isBest ? `${bestValue} is your best` : `Your best, ${bestValue}, still counts`}
        </Text>
      </Column>
    </Animated.View>
  );
}

interface SubmissionCardProps {
  competition: Competition;
  sessionId: string;
  /** The value that the phone computed, shown until the server responds. */
  expectedEntry: EntryResult;
  shouldSubmitOnMount: boolean;
  onOpenLeaderboard: () => void;
}

export function SubmissionCard({
  competition,
  sessionId,
  expectedEntry,
  shouldSubmitOnMount,
  onOpenLeaderboard,
}: SubmissionCardProps) {
  const { distanceUnit } = useProfile();
  const { mutate, data, error, isPending } = useSubmitEntry(competition.id, sessionId);
  const submitLabel = `Submit ${formatMetricValue({ metric: competition.metric, unit: distanceUnit }, expectedEntry.metricValue)}`;
  const hasResponse = data !== undefined || (error instanceof ApiError && error.statusCode === 409);

  useEffect(() => {
    if (shouldSubmitOnMount) mutate();
  }, [shouldSubmitOnMount, mutate]);

  return (
    <Card style={styles.card}>
      <Row>
        <CompetitionSummary competition={competition} />
      </Row>
      {data && <SubmissionResult competition={competition} {...data} />}
      {error && (
        <Notice message={getCompetitionErrorText(error)} icon={CircleAlert} color={colors.error} />
      )}
      {hasResponse ? (
        <Button
          label="View board"
          accessibilityLabel={`View board of ${competition.title}`}
          variant={data ? 'accent' : 'secondary'}
          onPress={onOpenLeaderboard}
        />
      ) : (
        <Button
          label={submitLabel}
          accessibilityLabel={`${submitLabel} to ${competition.title}`}
          variant="light"
          isLoading={isPending}
          onPress={() => mutate()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, backgroundColor: colors.background },
  result: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xs,
  },
});
