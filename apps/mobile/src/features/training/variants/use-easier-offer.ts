import { useRef, useState } from 'react';

import { sumBy } from '@fitness/domain/common';
import type { Exercise } from '@fitness/domain/exercises';
import type { SetView } from '@fitness/domain/session-engine';
import type { FormCue } from '@fitness/pose/counting';

import type { Coach } from '@/features/training/session/coach/use-coach';
import type { SessionRunner } from '@/features/training/session/session-runner';
import { useChangeVariant } from './use-change-variant';

/** The partial reps of one exercise, without a full rep between them, after which it is too hard. */
const MAX_PARTIAL_REP_COUNT = 3;

export interface EasierOffer {
  variant: Exercise;
  accept: () => void;
}

/** Offers the easier variant after repeated partial reps. A plan's session takes it at once. */
export function useEasierOffer(runner: SessionRunner, view: SetView, coach: Coach) {
  const { isPlanSession, findVariants, changeVariant } = useChangeVariant(runner);
  const partialRepsRef = useRef({ key: '', count: 0 });
  const [offered, setOffered] = useState<{ exerciseId: string; variant: Exercise } | null>(null);

  function handleFormCue(cue: FormCue): void {
    coach.showHint(cue);
    const currentView = runner.getView();
    if (cue === 'lift-hips' || currentView.phase !== 'work') return;
    const { upcomingSet, upcomingStep, sets } = currentView;
    const { exerciseId } = upcomingStep;
    const key = `${exerciseId}/${sumBy(sets, (set) => set.repCount)}`;
    const count = partialRepsRef.current.key === key ? partialRepsRef.current.count + 1 : 1;
    partialRepsRef.current = { key, count };
    if (count !== MAX_PARTIAL_REP_COUNT || upcomingSet.load !== null) return;

    const variant = findVariants(upcomingStep).easier;
    if (variant === null) return;
    if (isPlanSession) changeVariant(upcomingStep, variant);
    else setOffered({ exerciseId, variant });
    const text = isPlanSession
      ? `Let's make it easier. Switch to the ${variant.name}.`
      : `Too hard? Tap the button to switch to the ${variant.name}.`;
    coach.offerCue({ text, kind: 'instruction' });
  }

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
