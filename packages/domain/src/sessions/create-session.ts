import type { Session } from './session';

type RequiredField = 'id' | 'kind' | 'sport' | 'state' | 'startedAt' | 'endedAt' | 'activeSec';

/** Creates a session in which each field that `fields` omits is empty. */
export function createSession(fields: Pick<Session, RequiredField> & Partial<Session>): Session {
  return {
    workoutId: null,
    workoutName: null,
    workoutFormat: null,
    levelScale: null,
    gameMode: null,
    competitionId: null,
    stepResults: [],
    roundCount: null,
    tonnageKg: 0,
    distanceM: null,
    score: null,
    hrAvg: null,
    hrMax: null,
    hrZoneSec: [0, 0, 0, 0, 0],
    ...fields,
  };
}
