import { router } from 'expo-router';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useCallback, useState } from 'react';

import { getExerciseKey } from '@fitness/domain/exercises';
import { getSessionTitle, hasActivity, type Session } from '@fitness/domain/sessions';
import { groupByExercise } from '@fitness/domain/workouts';

import { useLocalQuery } from '@/data/hooks';
import { CompetitionResults, SubmitToCompetitionButton } from '@/features/competitions';
import { HarderVariantCard, PlanFeedbackCard } from '@/features/plans';
import { AnalyseButton } from '@/features/progress/analysis/analyse-button';
import { useRepeatSession } from '@/features/progress/history/use-repeat-session';
import { useSaveAsWorkout } from '@/features/progress/history/use-save-as-workout';
import { usePersonalRecords } from '@/features/progress/records/use-personal-records';
import { GAME_MODE_TEXTS, RouteSummaryCard } from '@/features/training';
import { Button, IconButton } from '@/ui/button';
import { formatPastDate, formatTime } from '@/ui/format';
import { TitleHeader } from '@/ui/header';
import { ListGroup, ListRow } from '@/ui/list-row';
import { navigateBack } from '@/ui/navigate-back';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { Row } from '@/ui/stack';
import { UnsyncedBadge } from '@/ui/unsynced-badge';
import { BubbleResult } from './bubble-result';
import { Confetti } from './confetti';
import { ExerciseCard } from './exercise-card';
import { HeadlineCard } from './headline-card';
import { HeartRateCard } from './heart-rate-card';
import { LastSessionCard } from './last-session-card';
import { NewRecordsCard } from './new-records-card';
import { ProgressionCard } from './progression-card';
import { ShareSheet } from './share-sheet';
import { UpdateWorkoutCard } from './update-workout-card';

/** A record is celebrated right after its session, and not on each visit from the history. */
const CELEBRATION_TIMEOUT_MS = 60_000;

const SOURCE_LABELS = { manual: 'Logged', imported: 'Imported' };

/** A session is dated by its start, here as in History and Stats. */
function describeStart({ startedAt, gameMode, source }: Session): string {
  const startDate = new Date(startedAt);
  const dateText = `${formatPastDate(startDate)} ${formatTime(startDate)}`;
  const prefix = gameMode ? GAME_MODE_TEXTS[gameMode].title : source && SOURCE_LABELS[source];
  return prefix ? `${prefix} · ${dateText}` : dateText;
}

interface FinishedSummaryProps {
  session: Session;
  onDelete: () => void;
}

export function FinishedSummary({ session, onDelete }: FinishedSummaryProps) {
  const { id, kind, gameMode, workoutId, startedAt, note } = session;
  const records = usePersonalRecords(session);
  const repeatSession = useRepeatSession();
  const saveAsWorkout = useSaveAsWorkout();
  const lastSession = useLocalQuery(
    ['sessions'],
    useCallback(
      (store) => store.sessions.findPreviousSession(workoutId, startedAt),
      [workoutId, startedAt],
    ),
  );
  const [hasJustEnded] = useState(
    () => Date.now() - Date.parse(session.endedAt) < CELEBRATION_TIMEOUT_MS,
  );
  const [isShareOpen, setIsShareOpen] = useState(false);
  const isEmpty = !hasActivity(session);
  const isRepeatProminent = kind === 'workout' && !isEmpty && !hasJustEnded;
  const openEditor = () => router.push({ pathname: '/edit-session', params: { id } });

  const header = (
    <TitleHeader overline={describeStart(session)} title={getSessionTitle(session)}>
      {!isEmpty && <IconButton label="Share" icon={Share} onPress={() => setIsShareOpen(true)} />}
      <IconButton label="Close" icon={X} onPress={navigateBack} />
    </TitleHeader>
  );
  const footer = (
    <>
      <Row justify="center">
        <UnsyncedBadge table="sessions" recordId={id} />
      </Row>
      <SubmitToCompetitionButton session={session} />
      <Row gap={10}>
        <AnalyseButton isFlexible />
        {hasJustEnded && (
          <Button
            label="Done"
            // After an attempt, the main action is its submission.
            variant={session.competitionId === null ? 'accent' : 'secondary'}
            onPress={() => router.dismissTo('/')}
          />
        )}
        {isRepeatProminent && (
          <Button
            label="Repeat"
            accessibilityLabel="Repeat session"
            variant="accent"
            onPress={() => repeatSession(session)}
          />
        )}
      </Row>
    </>
  );

  return (
    <>
      <Screen header={header} footer={footer}>
        {gameMode === null ? (
          <HeadlineCard session={session} lastSession={lastSession} />
        ) : (
          <BubbleResult session={session} gameMode={gameMode} />
        )}
        {isEmpty && (
          <Notice
            icon={CircleDashed}
            title="Nothing was logged"
            message="This session does not count toward your stats or your streak."
          />
        )}
        <CompetitionResults session={session} />
        <PlanFeedbackCard session={session} />
        {records.length > 0 && <NewRecordsCard records={records} />}
        {note !== undefined && <Notice icon={NotebookPen} message={note} />}
        <UpdateWorkoutCard session={session} />
        <ProgressionCard session={session} />
        <HarderVariantCard session={session} />
        {session.source !== 'manual' && <RouteSummaryCard session={session} />}
        {kind === 'workout' && (
          <SectionHeader title="Exercises" detail="Edit" onPress={openEditor} />
        )}
        {groupByExercise(session.stepResults.entries()).map((exercise) => (
          <ExerciseCard
            key={getExerciseKey(exercise.reference)}
            session={session}
            exercise={exercise}
          />
        ))}
        <HeartRateCard session={session} />
        {lastSession !== null && <LastSessionCard session={session} lastSession={lastSession} />}
        <ListGroup>
          <ListRow title="Edit session" icon={Pencil} onPress={openEditor} />
          {kind !== 'bubble' && !isEmpty && !isRepeatProminent && (
            <ListRow
              title="Repeat session"
              icon={RotateCw}
              onPress={() => repeatSession(session)}
            />
          )}
          {kind === 'workout' && !isEmpty && (
            <ListRow
              title="Save as workout"
              icon={BookmarkPlus}
              onPress={() => saveAsWorkout(session)}
            />
          )}
          <ListRow
            title="Delete session"
            icon={Trash}
            isDestructive
            trailing={false}
            onPress={onDelete}
          />
        </ListGroup>
      </Screen>
      {hasJustEnded && records.length > 0 && <Confetti />}
      {isShareOpen && (
        <ShareSheet
          session={session}
          lastSession={lastSession}
          records={records}
          onClose={() => setIsShareOpen(false)}
        />
      )}
    </>
  );
}
