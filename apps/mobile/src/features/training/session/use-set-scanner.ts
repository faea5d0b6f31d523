import { useEffect, useEffectEvent } from 'react';

import type { SessionView } from '@fitness/domain/session-engine';

import { useWeightScanner } from '@/features/training/weights/use-weight-scanner';
import type { SessionRunner, ViewChange } from './session-runner';

/** True when a rep was done, or a set or a rest began. The set table can wait for the scan. */
function hasSessionMovedOn({ previousView, view }: ViewChange): boolean {
  if (view.phase === 'idle' || previousView.phase === 'idle') return true;
  if (view.upcomingSet.id !== previousView.upcomingSet.id) return true;
  if (view.isSetTable) return false;
  return view.phase !== previousView.phase || view.repCount > previousView.repCount;
}

/** A scanner for the upcoming set. It closes rather than hide what the user must do next. */
export function useSetScanner(runner: SessionRunner, view: SessionView) {
  const scanner = useWeightScanner(view.phase === 'idle' ? null : view.load, (load) =>
    runner.dispatch({ type: 'setLoad', load }),
  );
  const handleViewChange = useEffectEvent((change: ViewChange) => {
    if (scanner.isOpen && hasSessionMovedOn(change)) scanner.close();
  });
  useEffect(() => runner.subscribe((change) => handleViewChange(change)), [runner]);
  return scanner;
}
