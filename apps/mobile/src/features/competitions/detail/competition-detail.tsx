import CircleX from 'lucide-react-native/icons/circle-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import type { DistanceUnit } from '@fitness/domain/common';
import { canInviteFriends, type Competition, isOpenState } from '@fitness/domain/competitions';

import { useAccount } from '@/data/account/account-context';
import { useProfile } from '@/data/hooks';
import { describeGoal, describeStatus } from '@/features/competitions/competition-text';
import { ShareButton, SharePrompt } from '@/features/competitions/join/share-button';
import { chooseMetricFormat, type MetricFormat } from '@/features/competitions/metric-text';
import { useParticipantMenu } from '@/features/competitions/participants/use-participant-menu';
import { competitionKeys, useCompetition } from '@/features/competitions/queries';
import { useIsOnline } from '@/services/device-hooks';
import { Badge } from '@/ui/badge';
import { ErrorState, OfflineNotice, StaleDataNotice } from '@/ui/error-state';
import { formatNumber } from '@/ui/format';
import { NavigationHeader, TitleHeader } from '@/ui/header';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { Skeleton } from '@/ui/skeleton';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors } from '@/ui/tokens';
import { useIsNarrowWindow } from '@/ui/use-is-narrow-window';
import { useNow } from '@/utilities/use-now';
import { CompetitionFacts } from './competition-facts';
import { GoalCard } from './goal-card';
import { InviteButton } from './invite-button';
import { LeaderboardView } from './leaderboard-view';
import { OwnStanding } from './own-standing';
import { hasPrimaryAction, PrimaryAction } from './primary-action';
import { SecondaryActions } from './secondary-actions';
import { useLeaderboard } from './use-leaderboard';

const CLOCK_INTERVAL_MS = 5000;

function describeCompetition(competition: Competition, unit: DistanceUnit): string {
  return [
    describeGoal(competition, unit),
    ...(competition.isCameraOnly ? ['camera counted'] : []),
    `${formatNumber(competition.participantCount)} joined`,
  ].join(' · ');
}

interface LeaderboardSectionProps {
  competition: Competition;
  leaderboardQuery: ReturnType<typeof useLeaderboard>;
  format: MetricFormat;
}

function LeaderboardSection({ competition, leaderboardQuery, format }: LeaderboardSectionProps) {
  const { snapshot, error, refetch } = leaderboardQuery;
  const isOnline = useIsOnline();
  const { showMenu, reportSheet } = useParticipantMenu(competition);
  const isClosed = competition.state === 'closed';
  if (!snapshot) {
    return error ? (
      <ErrorState error={error} onRetry={() => void refetch()} />
    ) : (
      <Skeleton rowCount={4} rowHeight={64} />
    );
  }
  return (
    <>
      <OfflineNotice message="This is the last ranking that was loaded." />
      {error && isOnline && (
        <Notice
          title="Reconnecting"
          message="The ranking may be out of date."
          icon={RotateCw}
          color={colors.warning}
        />
      )}
      {isClosed && <SectionHeader title="Final results" />}
      <LeaderboardView
        rows={snapshot.leaderboard.rows}
        format={format}
        emptyMessage={
          isClosed ? 'Nobody had an entry.' : 'No entries yet. The first one takes the lead.'
        }
        onRowPress={({ userId, displayName, metricValue }) =>
          showMenu({ id: userId, displayName, status: 'joined', metricValue })
        }
      />
      {reportSheet}
    </>
  );
}

export function CompetitionDetail({
  competition: loadedCompetition,
}: {
  competition: Competition;
}) {
  const { queryClient } = useAccount();
  const { id: userId, distanceUnit } = useProfile();
  const query = useCompetition(loadedCompetition.id);
  const leaderboardQuery = useLeaderboard(loadedCompetition.id);
  const status = describeStatus(loadedCompetition, useNow(CLOCK_INTERVAL_MS));
  const { state } = status;
  const isNarrow = useIsNarrowWindow();
  const statusBadge = <Badge label={status.text} color={status.color} hasDot={state === 'live'} />;
  const { snapshot } = leaderboardQuery;
  const { participantCount } = snapshot?.leaderboard ?? loadedCompetition;
  const competition = { ...loadedCompetition, state, participantCount };
  const { id, title, metric, goalValue } = competition;
  const hasLeaderboard = state === 'live' || state === 'closed';
  const hasEnded = state !== 'draft' && !isOpenState(state);
  const rows = snapshot?.leaderboard.rows ?? [];
  const latestStanding = snapshot ? snapshot.standing : competition.ownStanding;
  const standing = hasLeaderboard ? latestStanding : null;
  const format = chooseMetricFormat(
    metric,
    distanceUnit,
    [...rows, standing, standing?.next].flatMap((result) => result?.metricValue ?? []),
  );

  return (
    <Screen
      header={
        <NavigationHeader center={isNarrow ? undefined : statusBadge}>
          {!hasEnded && canInviteFriends(competition, userId) && (
            <InviteButton competitionId={id} />
          )}
          {!hasEnded && <ShareButton competition={competition} />}
        </NavigationHeader>
      }
      footer={
        (standing || hasPrimaryAction(competition)) && (
          <>
            {standing && (
              <OwnStanding
                standing={standing}
                format={format}
                isFinal={hasEnded}
                isLeadShared={rows[1]?.rank === 1}
              />
            )}
            <PrimaryAction competition={competition} />
          </>
        )
      }
      onRefresh={() => queryClient.invalidateQueries({ queryKey: competitionKeys.all })}
    >
      <Column gap={2}>
        {isNarrow && <Row>{statusBadge}</Row>}
        <TitleHeader title={title} />
        <Text color={colors.textMuted}>{describeCompetition(competition, distanceUnit)}</Text>
      </Column>
      {state === 'cancelled' && (
        <Notice message="The organiser cancelled this competition." icon={CircleX} />
      )}
      {state === 'draft' && (
        <Notice
          message="Only you can see this draft. Invitations go out when you publish it."
          color={colors.warning}
        />
      )}
      <SharePrompt competition={competition} />
      {hasLeaderboard && goalValue !== null && competition.ownStatus === 'joined' && (
        <GoalCard
          format={format}
          goalValue={goalValue}
          totalValue={standing?.metricValue ?? 0}
          isFinal={hasEnded}
        />
      )}
      {hasLeaderboard ? (
        <LeaderboardSection
          competition={competition}
          leaderboardQuery={leaderboardQuery}
          format={format}
        />
      ) : (
        <StaleDataNotice query={query} message="Changes need a connection." />
      )}
      <CompetitionFacts competition={competition} />
      <SecondaryActions competition={competition} />
    </Screen>
  );
}
