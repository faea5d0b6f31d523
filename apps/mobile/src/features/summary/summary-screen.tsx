import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { getSessionTitle, type Session } from '@fitness/domain/sessions';

import { useRecord } from '../../data/hooks';
import { useServices } from '../../services/services-context';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { formatPastDate, formatTime } from '../../ui/format';
import { TitleHeader } from '../../ui/header';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { Row } from '../../ui/stack';
import { colors } from '../../ui/tokens';
import { UnsyncedBadge } from '../../ui/unsynced-badge';
import { AnalyseButton } from '../analysis';
import { SubmitToCompetitionButton } from '../competitions';
import { RouteSummaryCard } from '../outdoor';
import { usePersonalRecords } from '../records';
import { Confetti } from './confetti';
import { HeartRateCard } from './heart-rate-card';
import { LastRunCard } from './last-run-card';
import { NewRecordsCard } from './new-records-card';
import { ProgressionCard } from './progression-card';
import { SessionMetrics } from './session-metrics';
import { StepResultsCard } from './step-results-card';
import { useStoreWrite } from './use-store-write';

/** A record is celebrated right after its session, and not on each visit from the history. */
const CELEBRATION_TIMEOUT_MS = 60_000;

const GAME_MODE_LABELS = { hands: 'Hands only', 'full-body': 'Full body' };

function FinishedSummary({ session, onDelete }: { session: Session; onDelete: () => void }) {
  const records = usePersonalRecords(session);
  const endDate = new Date(session.endedAt);
  const [hasJustEnded] = useState(() => Date.now() - endDate.getTime() < CELEBRATION_TIMEOUT_MS);
  const overline = [
    session.gameMode === null ? 'Finished' : GAME_MODE_LABELS[session.gameMode],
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
            <SubmitToCompetitionButton session={session} />
            <AnalyseButton />
          </>
        }
      >
        <SessionMetrics session={session} />
        {records.length > 0 && <NewRecordsCard records={records} />}
        <ProgressionCard session={session} />
        <RouteSummaryCard session={session} />
        <HeartRateCard session={session} />
        {session.stepResults.length > 0 && <StepResultsCard session={session} />}
        <LastRunCard session={session} />
        <Row justify="space-between">
          <Button
            label="Delete session"
            icon={Trash}
            variant="plain"
            isCompact
            onPress={onDelete}
          />
          <UnsyncedBadge table="sessions" recordId={session.id} />
        </Row>
      </Screen>
      {hasJustEnded && records.length > 0 && <Confetti />}
    </>
  );
}

export function SummaryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { dialogs } = useServices();
  const session = useRecord('sessions', id);
  const writeToStore = useStoreWrite();
  const [isDeleted, setIsDeleted] = useState(false);

  async function deleteSession(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete session?',
      message: 'It is removed from your history, stats and records.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isRemoved = writeToStore((store) => {
      store.remove('sessions', id);
      if (store.get('recordings', id) !== null) store.remove('recordings', id);
    });
    setIsDeleted(isRemoved);
    if (isRemoved) navigateBack();
  }

  if (session?.state === 'finished')
    return <FinishedSummary session={session} onDelete={() => void deleteSession()} />;
  // The screen stays mounted while it slides away.
  if (isDeleted) return <Screen>{null}</Screen>;

  const content = session
    ? {
        icon: TimerOff,
        title: 'Session discarded',
        message: 'It ended within 10 seconds, so it does not count toward your stats.',
      }
    : { icon: SearchX, title: 'Session not found', message: 'It may have been deleted.' };
  return (
    <Screen footer={<Button label="Done" variant="accent" onPress={navigateBack} />}>
      <EmptyState {...content} color={colors.textMuted} />
    </Screen>
  );
}
