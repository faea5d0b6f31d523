import { setHours } from 'date-fns/setHours';
import { startOfHour } from 'date-fns/startOfHour';
import { subHours } from 'date-fns/subHours';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { calendarDateSchema } from '@fitness/domain/common';
import { parseCalendarDate } from '@fitness/domain/events';
import {
  createEmptySessionDraft,
  createManualSession,
  type ManualSport,
  type SessionDraft,
} from '@fitness/domain/sessions';

import { useStoreWrite } from '@/components/sync';
import { useServices } from '@/services/services-context';
import { type Option, SegmentedControl } from '@/ui/segmented-control';
import { useConfirmLeave } from '@/ui/use-confirm-leave';
import { SessionForm } from './session-form';

const SPORT_OPTIONS: Option<ManualSport>[] = [
  { value: 'bodyweight', label: 'Workout' },
  { value: 'running', label: 'Run' },
  { value: 'cycling', label: 'Ride' },
];

/** Returns noon of the calendar date `date`, or about an hour ago if that is earlier. */
function getDefaultStart(date: string | undefined): string {
  const latestStart = startOfHour(subHours(Date.now(), 1));
  const validDate = calendarDateSchema.safeParse(date).data;
  const noon = validDate ? setHours(parseCalendarDate(validDate), 12) : latestStart;
  return (noon < latestStart ? noon : latestStart).toISOString();
}

/** Logs a workout, a run or a ride that was done without the phone. */
export function LogSessionScreen() {
  const { date } = useLocalSearchParams<{ date?: string }>();
  const { device } = useServices();
  const writeToStore = useStoreWrite();
  const [id] = useState(() => device.generateId());
  const [defaultStart] = useState(() => getDefaultStart(date));
  const [sport, setSport] = useState<ManualSport>('bodyweight');
  // The entries of each sport stay while another one is chosen.
  const [entries, setEntries] = useState<Partial<SessionDraft>>({});
  const allowLeave = useConfirmLeave(Object.keys(entries).length > 0);

  const draft: SessionDraft = {
    ...createEmptySessionDraft(sport, defaultStart),
    ...entries,
    ...(sport === 'bodyweight' ? { distanceM: undefined } : { sets: undefined, name: '' }),
  };

  function saveDraft(): void {
    const session = createManualSession(id, sport, draft);
    if (!writeToStore((store) => store.save('sessions', session))) return;
    allowLeave();
    router.replace(`/summary/${id}`);
  }

  return (
    <SessionForm
      title="Log a session"
      draft={draft}
      onChange={(changes) => setEntries((current) => ({ ...current, ...changes }))}
      onSave={saveDraft}
    >
      <SegmentedControl label="Type" options={SPORT_OPTIONS} value={sport} onChange={setSport} />
    </SessionForm>
  );
}
