import { useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import {
  type Competition,
  type EntryResult,
  getCompetitionState,
  listSessionEntriesEndpoint,
  type SessionEntry,
} from '@fitness/domain/competitions';

import { useAccount } from '@/data/account/account-context';
import { useIsSynced, useProfile } from '@/data/hooks';
import { openCompetition } from '@/features/competitions/competition-row';
import { CompetitionTile } from '@/features/competitions/competition-tile';
import { COMPETITION_ERROR_TEXTS } from '@/features/competitions/error-text';
import { formatMetricValue } from '@/features/competitions/metric-text';
import { competitionKeys } from '@/features/competitions/queries';
import { describeTotal, TotalProgress } from '@/features/competitions/total-progress';
import { TouchableCard } from '@/ui/card';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import { useNow } from '@/utilities/use-now';

interface Contribution {
  competition: Competition;
  /** The value that the phone computed. */
  entry: EntryResult;
}

/** `pending`: the server has not accepted or declined. `missing`: it has no entry for the session. */
type ContributionStatus = SessionEntry['status'] | 'pending' | 'missing';

/** Reads the session's entries once it has synced, and refreshes the totals that they changed. */
function useSessionEntries(sessionId: string, contributions: readonly Contribution[]) {
  const { api, queryClient } = useAccount();
  const isSessionSynced = useIsSynced('sessions', sessionId);
  const isRecordingSynced = useIsSynced('recordings', sessionId);
  const metricValues = contributions.map(({ entry }) => entry.metricValue);
  return useQuery({
    queryKey: [...competitionKeys.all, 'session-entries', sessionId, metricValues],
    async queryFn() {
      const [{ entries }] = await Promise.all([
        api.call(listSessionEntriesEndpoint, { params: { id: sessionId } }),
        queryClient.invalidateQueries({ queryKey: competitionKeys.lists }),
      ]);
      return entries;
    },
    enabled: isSessionSynced && isRecordingSynced,
    staleTime: 0,
  }).data;
}

function ContributionCard({
  competition,
  entry,
  status,
}: Contribution & { status: ContributionStatus }) {
  const { distanceUnit: unit } = useProfile();
  const isClosed = getCompetitionState(competition, useNow().getTime()) === 'closed';
  const notes: Record<ContributionStatus, string | null> = {
    counted: null,
    pending: isClosed
      ? 'It counts if it synced before the end.'
      : 'Added as soon as the session syncs.',
    superseded: 'A higher session at the same time counts instead.',
    removed: COMPETITION_ERROR_TEXTS.entry_removed,
    missing: isClosed
      ? 'It ended before this session synced.'
      : 'The server did not accept this session.',
  };
  const isAdded = status === 'counted' || status === 'pending';
  const valueText = formatMetricValue({ metric: competition.metric, unit }, entry.metricValue);
  const headline = isAdded ? `+${valueText}` : 'Not counted';
  const note = notes[status];
  return (
    <TouchableCard
      label={[competition.title, headline, note ?? describeTotal(competition, unit)]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openCompetition(competition.id)}
      style={styles.card}
    >
      <Row>
        <CompetitionTile rules={competition} />
        <Column gap={0} isFlexible>
          <Text variant="bodyStrong" numberOfLines={2}>
            {competition.title}
          </Text>
          <Text variant="numberSmall" color={isAdded ? colors.accent : colors.textMuted}>
            {headline}
          </Text>
        </Column>
      </Row>
      {note === null ? (
        <TotalProgress competition={competition} />
      ) : (
        <Text variant="caption">{note}</Text>
      )}
    </TouchableCard>
  );
}

interface ContributionCardsProps {
  sessionId: string;
  contributions: readonly Contribution[];
}

export function ContributionCards({ sessionId, contributions }: ContributionCardsProps) {
  const entries = useSessionEntries(sessionId, contributions);
  return contributions.map(({ competition, entry }) => {
    const sessionEntry = entries?.find(({ competitionId }) => competitionId === competition.id);
    const status = entries ? (sessionEntry?.status ?? 'missing') : 'pending';
    return (
      <ContributionCard
        key={competition.id}
        competition={competition}
        entry={entry}
        status={status}
      />
    );
  });
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
});
