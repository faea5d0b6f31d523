import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { sumBy } from '@fitness/domain/common';
import {
  countAcceptedReps,
  countReferenceReps,
  listCountedSteps,
  listReferenceEntriesEndpoint,
  type ReferenceEntry,
} from '@fitness/domain/competitions';
import { listStepResults, type SessionState } from '@fitness/domain/session-engine';

import { useAccount } from '@/data/account/account-context';
import type { SpokenCue } from '@/features/training/session/coach/speaker';
import type { SessionRunner } from '@/features/training/session/session-runner';
import { createGapAnnouncer } from './gap-announcer';

export interface Race {
  referenceEntries: ReferenceEntry[];
  referenceEntry: ReferenceEntry;
  selectReference: (kind: ReferenceEntry['kind']) => void;
  ownRepCount: number;
  /** The reference's reps at the same elapsed time. */
  referenceRepCount: number;
}

function readProgress({ plan, sets, elapsedMs }: SessionState) {
  const rules = plan.attemptRules;
  const results = rules ? listCountedSteps(rules, listStepResults(plan, sets)) : [];
  const ownRepCount = rules ? sumBy(results, (result) => countAcceptedReps(rules, result)) : 0;
  return { ownRepCount, elapsedMs };
}

/** Loads once, so that the reference does not change during the attempt. */
function useReferenceEntries({ plan }: SessionRunner): ReferenceEntry[] {
  const { api } = useAccount();
  const { data } = useQuery({
    queryKey: ['reference-entries', plan.sessionId],
    queryFn: () =>
      api.call(listReferenceEntriesEndpoint, { params: { id: plan.competitionId ?? '' } }),
    enabled: plan.attemptRules !== undefined,
    // Unlike `Infinity`, `static` also ignores an invalidation.
    staleTime: (query) => (query.state.data ? 'static' : 0),
  });
  return data?.referenceEntries ?? [];
}

/** Follows and speaks an attempt's gap to a reference entry. Returns null without one. */
export function useRace(runner: SessionRunner, offerCue: (cue: SpokenCue) => void): Race | null {
  const referenceEntries = useReferenceEntries(runner);
  const [selectedKind, selectReference] = useState<ReferenceEntry['kind']>();
  const [progress, setProgress] = useState(() => readProgress(runner.getState()));
  const [announceGap] = useState(createGapAnnouncer);
  const referenceEntry =
    referenceEntries.find(({ kind }) => kind === selectedKind) ?? referenceEntries[0];

  const updateProgress = useEffectEvent(() => {
    if (!referenceEntry) return;
    const view = runner.getView();
    const { ownRepCount, elapsedMs } = readProgress(runner.getState());
    setProgress({ ownRepCount, elapsedMs });
    if (view.phase === 'idle' || !view.isCountingReps) return;
    const text = announceGap(
      ownRepCount - countReferenceReps(referenceEntry, elapsedMs),
      elapsedMs,
    );
    if (text !== null) offerCue({ text, kind: 'hint' });
  });
  useEffect(() => runner.subscribe(() => updateProgress()), [runner]);

  if (!referenceEntry) return null;
  return {
    referenceEntries,
    referenceEntry,
    selectReference,
    ownRepCount: progress.ownRepCount,
    referenceRepCount: countReferenceReps(referenceEntry, progress.elapsedMs),
  };
}
