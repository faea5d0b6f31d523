import { useRef, useState } from 'react';

import { sumBy } from '@fitness/domain/common';
import type { Exercise } from '@fitness/domain/exercises';
import type { SetView } from '@fitness/domain/session-engine';
import type { FormCue } from '@fitness/pose/counting';

import type { Coach } from '@/features/training/session/coach/use-coach';
import type { SessionRunner } from '@/features/training/session/session-runner';
import { useChangeVariant } from './use-change-variant';

/** Cues are 8 s apart, so this many without a full rep between them are several partial reps. */
const RANGE_CUE_COUNT = 2;

export interface EasierOffer {
  variant: Exercise;
  accept: () => void;
}

/** Offers the easier variant after repeated partial reps. A plan's session takes it at once. */
export function useEasierOffer(runner: SessionRunner, view: SetView, coach: Coach) {
  const { isPlanSession, findVariants, changeVariant } = useChangeVariant(runner);
  const rangeCuesRef = useRef({ key: '', count: 0 });
  const [offered, setOffered] = useState<{ exerciseId: string; variant: Exercise } | null>(null);

  function handleFormCue(cue: FormCue): void {
    coach.showHint(cue);
    const currentView = runner.getView();
    if (cue === 'lift-hips' || currentView.phase !== 'work') return;
    const { upcomingSet, upcomingStep, sets } = currentView;
    const { exerciseId } = upcomingStep;
    const key = `${exerciseId}/${sumBy(sets, (set) => set.repCount)}`;
    const count = rangeCuesRef.current.key === key ? rangeCuesRef.current.count + 1 : 1;
    rangeCuesRef.current = { key, count };
    if (count !== RANGE_CUE_COUNT || upcomingSet.load !== null) return;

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
