import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { idSchema } from '@fitness/domain/common';
import { planRunParametersSchema } from '@fitness/domain/plans';
import { type OutdoorActivity, outdoorSportSchema, pauseActivity } from '@fitness/domain/routes';
import { getFinalState } from '@fitness/domain/sessions';

import { useAccount } from '@/data/account/account-context';
import { useSetting } from '@/data/hooks';
import type { Confirmation } from '@/services/dialogs';
import { useServices } from '@/services/services-context';
import { NavigationHeader } from '@/ui/header';
import { Screen } from '@/ui/screen';
import { Skeleton } from '@/ui/skeleton';
import { useActivityActions } from './activity-hooks';
import { ACTIVITY_SETTING, openActivityClock } from './activity-storage';
import { useLocationAccess } from './location-hooks';
import { LocationProblemView } from './location-problem-view';
import { ReadyView } from './ready-view';
import { RecordingView } from './recording-view';
import { SPORT_TEXTS } from './route-format';

function getEndConfirmation(activity: OutdoorActivity, endedAtMs: number): Confirmation {
  const { noun } = SPORT_TEXTS[activity.sport];
  const cancelLabel = 'Keep going';
  if (getFinalState(endedAtMs - activity.startedAtMs) === 'discarded') {
    const message = `A ${noun} shorter than 10 seconds is not kept.`;
    return {
      title: `Discard ${noun}?`,
      message,
      confirmLabel: 'Discard',
      cancelLabel,
      isDestructive: true,
    };
  }
  return {
    title: `End ${noun}?`,
    message: 'It is saved with its route and splits.',
    confirmLabel: 'End and save',
    cancelLabel,
  };
}

function StartView({
  sport,
  competitionId,
  plannedRun,
}: Pick<OutdoorActivity, 'sport' | 'competitionId' | 'plannedRun'>) {
  const access = useLocationAccess();
  const actions = useActivityActions();
  const startRecording = () => actions.start({ sport, competitionId, plannedRun });
  const { title } = SPORT_TEXTS[sport];

  if (access === 'checking') {
    return (
      <Screen header={<NavigationHeader title={title} />}>
        <Skeleton />
      </Screen>
    );
  }
  if (access !== 'available') {
    return (
      <LocationProblemView
        title={title}
        problem={access}
        onStartWithoutGps={competitionId === null ? startRecording : undefined}
      />
    );
  }
  return (
    <ReadyView
      sport={sport}
      competitionId={competitionId}
      plannedRun={plannedRun}
      onStart={startRecording}
    />
  );
}

/** Shows the activity in progress, whatever the parameters are, or prepares a new one. */
export function OutdoorScreen() {
  const parameters = useLocalSearchParams();
  const { store } = useAccount();
  const { clock, dialogs } = useServices();
  const { finish } = useActivityActions();
  const [activity] = useSetting(ACTIVITY_SETTING);
  const [isFinished, setIsFinished] = useState(false);

  async function confirmEnd(currentActivity: OutdoorActivity) {
    // The activity ends when End is pressed, however long the question stays open.
    const nowMs = openActivityClock(store, clock, currentActivity).getTimestampMs();
    const endedActivity = pauseActivity(currentActivity, nowMs);
    const isConfirmed = await dialogs.confirm(
      getEndConfirmation(endedActivity, endedActivity.changedAtMs),
    );
    if (!isConfirmed || !finish(endedActivity)) return;
    setIsFinished(true);
    router.replace(`/summary/${endedActivity.sessionId}`);
  }

  if (isFinished) return null;
  if (activity)
    return <RecordingView activity={activity} onEnd={() => void confirmEnd(activity)} />;
  return (
    <StartView
      sport={outdoorSportSchema.catch('running').parse(parameters.sport)}
      competitionId={idSchema.nullable().catch(null).parse(parameters.competitionId)}
      plannedRun={planRunParametersSchema.safeParse(parameters).data}
    />
  );
}
