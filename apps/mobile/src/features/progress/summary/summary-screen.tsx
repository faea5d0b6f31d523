import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { getSessionTitle, type Session } from '@fitness/domain/sessions';

import { useRecord } from '@/data/hooks';
import { SubmitToCompetitionButton } from '@/features/competitions';
import { AnalyseButton } from '@/features/progress/analysis/analyse-button';
import { useDeleteSession } from '@/features/progress/history/use-delete-session';
import { usePersonalRecords } from '@/features/progress/records/use-personal-records';
import { GAME_MODE_TEXTS, RouteSummaryCard, RouteTotals } from '@/features/training';
import { Button, IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { formatPastDate, formatTime } from '@/ui/format';
import { TitleHeader } from '@/ui/header';
import { navigateBack } from '@/ui/navigate-back';
import { Screen } from '@/ui/screen';
import { Row } from '@/ui/stack';
import { colors } from '@/ui/tokens';
import { UnsyncedBadge } from '@/ui/unsynced-badge';
import { BubbleResult } from './bubble-result';
import { Confetti } from './confetti';
import { HeartRateCard } from './heart-rate-card';
import { LastRunCard } from './last-run-card';
import { NewRecordsCard } from './new-records-card';
import { ProgressionCard } from './progression-card';
import { SessionMetrics } from './session-metrics';
import { StepResultsCard } from './step-results-card';

/** A record is celebrated right after its session, and not on each visit from the history. */
const CELEBRATION_TIMEOUT_MS = 60_000;

function FinishedSummary({ session, onDelete }: { session: Session; onDelete: () => void }) {
  const records = usePersonalRecords(session);
  const endDate = new Date(session.endedAt);
  const [hasJustEnded] = useState(() => Date.now() - endDate.getTime() < CELEBRATION_TIMEOUT_MS);
  const overline = [
    session.gameMode === null ? 'Finished' : GAME_MODE_TEXTS[session.gameMode].title,
    `${formatPastDate(endDate)} ${formatTime(endDate)}`,
  ].join(' · ');

  return (
    <>
      <Screen
        header={
          <TitleHeader overline={overline} title={getSessionTitle(session)}>
            <IconButton label="Close" icon={X} onPress={navigateBack} />
          </TitleHeader>
        }
        footer={
          <>
            <Row justify="center">
              <UnsyncedBadge table="sessions" recordId={session.id} />
            </Row>
            <SubmitToCompetitionButton session={session} />
            <Row gap={10}>
              <AnalyseButton isFlexible />
              {hasJustEnded && (
                <Button label="Done" variant="light" onPress={() => router.dismissTo('/')} />
              )}
            </Row>
          </>
        }
      >
        {session.kind === 'workout' && <SessionMetrics session={session} />}
        {session.gameMode !== null && (
          <BubbleResult session={session} gameMode={session.gameMode} />
        )}
        <RouteTotals session={session} />
        {records.length > 0 && <NewRecordsCard records={records} />}
        <ProgressionCard session={session} />
        <RouteSummaryCard session={session} />
        <HeartRateCard session={session} />
        {session.stepResults.length > 0 && <StepResultsCard session={session} />}
        <LastRunCard session={session} />
        <Button label="Delete session" icon={Trash} variant="plain" isCompact onPress={onDelete} />
      </Screen>
      {hasJustEnded && records.length > 0 && <Confetti />}
    </>
  );
}

export function SummaryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const session = useRecord('sessions', id);
  const deleteSession = useDeleteSession();
  const [isDeleted, setIsDeleted] = useState(false);

  async function deleteAndLeave(deletedSession: Session): Promise<void> {
    if (!(await deleteSession(deletedSession))) return;
    setIsDeleted(true);
    navigateBack();
  }

  if (session?.state === 'finished')
    return <FinishedSummary session={session} onDelete={() => void deleteAndLeave(session)} />;
  // The screen stays mounted while it slides away.
  if (isDeleted) return <Screen>{null}</Screen>;

  const content = session
    ? {
        icon: TimerOff,
        title: 'Session discarded',
        message:
          'It had no sets or ended within 10 seconds, so it does not count toward your stats.',
      }
    : { icon: SearchX, title: 'Session not found', message: 'It may have been deleted.' };
  return (
    <Screen footer={<Button label="Done" variant="accent" onPress={navigateBack} />}>
      <EmptyState {...content} color={colors.textMuted} />
    </Screen>
  );
}
