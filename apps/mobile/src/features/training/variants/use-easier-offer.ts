import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { sumBy } from '@fitness/domain/common';
import type { Exercise } from '@fitness/domain/exercises';
import type { SessionSet, SetView } from '@fitness/domain/session-engine';
import type { FormCue } from '@fitness/pose/counting';

import type { Coach } from '@/features/training/session/coach/use-coach';
import type { SessionRunner, ViewChange } from '@/features/training/session/session-runner';
import { useChangeVariant } from './use-change-variant';

/** Cues are 8 s apart, so this many without a counted rep between them are several attempts. */
const RANGE_CUE_COUNT = 2;
/** This many consecutive reps under `PARTIAL_DEPTH` are counted, but show that it is too hard. */
const PARTIAL_REP_COUNT = 3;
const PARTIAL_DEPTH = 0.5;

export interface EasierOffer {
  variant: Exercise;
  accept: () => void;
}

function endsWithPartialReps({ cameraReps = [] }: SessionSet): boolean {
  const lastReps = cameraReps.slice(-PARTIAL_REP_COUNT);
  return (
    lastReps.length === PARTIAL_REP_COUNT && lastReps.every(({ depth }) => depth < PARTIAL_DEPTH)
  );
}

/** Offers the easier variant after repeated partial reps. A plan's session takes it at once. */
export function useEasierOffer(runner: SessionRunner, view: SetView, coach: Coach) {
  const { isPlanSession, findVariants, changeVariant } = useChangeVariant(runner);
  const rangeCuesRef = useRef({ key: '', count: 0 });
  const offeredIdsRef = useRef(new Set<string>());
  const [offered, setOffered] = useState<{ exerciseId: string; variant: Exercise } | null>(null);

  /** Each exercise gets one offer a session. A weighted exercise needs a lower weight instead. */
  function offerEasierVariant({ step, load }: SessionSet): void {
    const { exerciseId } = step;
    if (load !== null || step.isWarmUp || offeredIdsRef.current.has(exerciseId)) return;
    const variant = findVariants(step).easier;
    if (variant === null) return;
    offeredIdsRef.current.add(exerciseId);
    if (isPlanSession) changeVariant(step, variant);
    else setOffered({ exerciseId, variant });
    const text = isPlanSession
      ? `Let's make it easier. Switch to the ${variant.name}.`
      : `Too hard? Tap the button to switch to the ${variant.name}.`;
    coach.offerCue({ text, kind: 'instruction' });
  }

  function handleFormCue(cue: FormCue): void {
    coach.showHint(cue);
    const currentView = runner.getView();
    if (cue === 'lift-hips' || currentView.phase !== 'work') return;
    const { upcomingSet, sets } = currentView;
    const key = `${upcomingSet.step.exerciseId}/${sumBy(sets, (set) => set.repCount)}`;
    const count = rangeCuesRef.current.key === key ? rangeCuesRef.current.count + 1 : 1;
    rangeCuesRef.current = { key, count };
    if (count === RANGE_CUE_COUNT) offerEasierVariant(upcomingSet);
  }

  const handleViewChange = useEffectEvent(({ view: newView }: ViewChange) => {
    if (newView.phase !== 'work' || !endsWithPartialReps(newView.upcomingSet)) return;
    offerEasierVariant(newView.upcomingSet);
  });
  // The change is handled after the runner has notified all its listeners, because it can dispatch.
  useEffect(
    () => runner.subscribe((change) => void Promise.resolve().then(() => handleViewChange(change))),
    [runner],
  );

  const offer: EasierOffer | null =
    offered?.exerciseId === view.upcomingStep.exerciseId
      ? {
          variant: offered.variant,
          accept() {
            setOffered(null);
            changeVariant(view.upcomingStep, offered.variant);
          },
        }
      : null;
  return { offer, handleFormCue };
}
