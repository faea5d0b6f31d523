import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Play from 'lucide-react-native/icons/play';

import type { NextStep } from '@fitness/domain/analysis';
import { createExerciseReference, getExerciseName } from '@fitness/domain/exercises';
import { STARTER_WORKOUTS } from '@fitness/domain/workouts';

import { useStoreWrite } from '@/components/sync';
import { useAccount } from '@/data/account/account-context';
import { useProfile } from '@/data/hooks';
import { FITNESS_LEVEL_LABELS } from '@/features/account';
import { useRepeatSession } from '@/features/progress/history/use-repeat-session';
import { useStartSession } from '@/features/training';
import { Button } from '@/ui/button';
import type { Icon } from '@/ui/icon';
import { useShowToast } from '@/ui/toast';

interface Action {
  label: string;
  icon: Icon;
  run: () => void;
}

/** Returns null if there is nothing left to do. */
function useNextStepAction(nextStep: NextStep | undefined): Action | null {
  const { store } = useAccount();
  const profile = useProfile();
  const startSession = useStartSession();
  const repeatSession = useRepeatSession();
  const writeToStore = useStoreWrite();
  const showToast = useShowToast();

  switch (nextStep?.action) {
    case 'repeatLastSession': {
      const [session] = store.sessions.listRecentSessions(1);
      return session
        ? { label: 'Repeat last session', icon: Play, run: () => repeatSession(session) }
        : null;
    }
    case 'startEasyWorkout': {
      const workout = STARTER_WORKOUTS.find(({ level }) => level === 'beginner');
      return workout
        ? {
            label: `Start ${workout.name}`,
            icon: Play,
            run: () => startSession({ workout, levelScale: 1 }),
          }
        : null;
    }
    case 'trainExercise': {
      const { exerciseId } = nextStep;
      const name = getExerciseName(createExerciseReference(exerciseId));
      return { label: `Start ${name}`, icon: Play, run: () => startSession({ exerciseId }) };
    }
    case 'setFitnessLevel': {
      const { fitnessLevel } = nextStep;
      if (fitnessLevel === profile.fitnessLevel) return null;
      const label = FITNESS_LEVEL_LABELS[fitnessLevel];
      const run = () => {
        if (writeToStore(() => store.save('profiles', { ...profile, fitnessLevel })))
          showToast(`Your level is now ${label}`);
      };
      return { label: `Set level to ${label}`, icon: ChevronsUp, run };
    }
    default:
      return null;
  }
}

interface NextStepButtonProps {
  nextStep: NextStep | undefined;
  isCompact?: boolean;
  onDone?: () => void;
}

export function NextStepButton({ nextStep, isCompact, onDone }: NextStepButtonProps) {
  const action = useNextStepAction(nextStep);
  if (action === null) return null;
  return (
    <Button
      label={action.label}
      icon={action.icon}
      variant="accent"
      isCompact={isCompact}
      onPress={() => {
        onDone?.();
        action.run();
      }}
    />
  );
}
