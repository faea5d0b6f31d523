import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Trash from 'lucide-react-native/icons/trash-2';

import { getExerciseName } from '@fitness/domain/exercises';
import {
  isSetStarted,
  MAX_SESSION_SET_COUNT,
  type SessionSet,
} from '@fitness/domain/session-engine';

import type { SessionRunner } from '@/features/training/session/session-runner';
import type { ExerciseRows, SetGroup } from '@/features/training/session/set-groups';
import type { SheetOpener } from '@/features/training/session/views/view-props';
import { useVariantActions } from '@/features/training/variants/variant-controls';
import { useServices } from '@/services/services-context';
import { formatCount } from '@/ui/format';
import { useShowToast } from '@/ui/toast';

export const SET_LIMIT_MESSAGE = `A session can have up to ${MAX_SESSION_SET_COUNT} sets`;

/** Returns a function that removes sets, and asks first if any of them has been logged. */
export function useRemoveSets(runner: SessionRunner) {
  const { dialogs } = useServices();

  async function removeSets(sets: SessionSet[], onRemoved?: () => void): Promise<void> {
    const loggedSetCount = sets.filter(isSetStarted).length;
    const isConfirmed =
      loggedSetCount === 0 ||
      (await dialogs.confirm({
        title: `Remove ${formatCount(loggedSetCount, 'logged set')}?`,
        message: 'This cannot be undone.',
        confirmLabel: 'Remove',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    runner.dispatch({ type: 'removeSets', setIds: sets.map((set) => set.id) });
    onRemoved?.();
  }

  return (sets: SessionSet[], onRemoved?: () => void) => void removeSets(sets, onRemoved);
}

/** Returns a function that repeats the last set of each exercise that a group still has. */
export function useAddSet(runner: SessionRunner): (group: SetGroup) => void {
  const showToast = useShowToast();
  return ({ exercises, sets }) => {
    const lastSets = exercises.flatMap(({ rows }) => rows.slice(-1)).map(({ set }) => set);
    const currentSets = lastSets.filter((set) => !set.isSwappedOut);
    const setIds = (currentSets.length > 0 ? currentSets : lastSets).map((set) => set.id);
    const lastSet = sets.at(-1);
    if (runner.getView().sets.length + setIds.length > MAX_SESSION_SET_COUNT) {
      showToast(SET_LIMIT_MESSAGE, 'error');
    } else if (lastSet) {
      runner.dispatch({ type: 'copySets', setIds, afterSetId: lastSet.id });
    }
  };
}

/** Returns a function that lists the menu actions of one exercise. */
export function useExerciseActions(runner: SessionRunner, openSheet: SheetOpener['openSheet']) {
  const removeSets = useRemoveSets(runner);
  const listVariantActions = useVariantActions(runner);
  return ({ reference, rows }: ExerciseRows) => {
    const name = getExerciseName(reference);
    const sets = rows.map((row) => row.set);
    const setId = sets[0]?.id ?? -1;
    const openSet = sets.find((set) => !isSetStarted(set));
    const swapAction = {
      label: `Swap ${name}`,
      icon: ArrowLeftRight,
      onPress: () => openSheet({ kind: 'swap', setId }),
    };
    return [
      ...(openSet ? [...listVariantActions(openSet.step), swapAction] : []),
      {
        label: `Note on ${name}`,
        icon: NotebookPen,
        onPress: () => openSheet({ kind: 'exercise-note', setId }),
      },
      {
        label: `Remove ${name}`,
        icon: Trash,
        isDestructive: true,
        onPress: () => removeSets(sets),
      },
    ];
  };
}
