import type { Analysis } from '@fitness/domain/analysis';
import type { Bookmark } from '@fitness/domain/bookmarks';
import type { SavedExercise } from '@fitness/domain/exercises';
import type { Profile } from '@fitness/domain/profile';
import {
  createSession,
  type Recording,
  type Session,
  type StepResult,
} from '@fitness/domain/sessions';
import type { Step, Workout } from '@fitness/domain/workouts';

const CREATED_AT = '2026-03-04T11:00:00.000Z';

export function buildProfile(fields: Partial<Profile> = {}): Profile {
  return {
    id: crypto.randomUUID(),
    displayName: 'Test user',
    fitnessLevel: 'intermediate',
    bodyWeightKg: null,
    maxHeartRateBpm: null,
    weightUnit: 'kg',
    distanceUnit: 'km',
    firstWeekday: 'monday',
    shareLocation: false,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildStep(fields: Partial<Step> = {}): Step {
  return {
    exerciseId: 'squat',
    customName: null,
    targetReps: 10,
    targetSec: null,
    bpm: 60,
    restSec: 30,
    plannedRepCount: null,
    plannedWeightKg: null,
    ...fields,
  };
}

export function buildWorkout(fields: Partial<Workout> = {}): Workout {
  return {
    id: crypto.randomUUID(),
    name: 'Leg day',
    format: 'standard',
    steps: [buildStep()],
    tabata: null,
    amrapCapSec: null,
    pyramid: null,
    levelScale: 1,
    isPublic: false,
    source: 'created',
    updatedAt: CREATED_AT,
    ...fields,
  };
}

/** Unless `fields` says otherwise, the camera counted every rep. */
export function buildStepResult(fields: Partial<StepResult> = {}): StepResult {
  const { repCount = 10, manualRepCount = 0 } = fields;
  return {
    exerciseId: 'squat',
    customName: null,
    targetReps: null,
    targetSec: null,
    repCount,
    cameraRepCount: repCount - manualRepCount,
    manualRepCount,
    durationSec: 120,
    isSkipped: false,
    weightEntries: [],
    meanDepth: null,
    meanRepDurationMs: null,
    ...fields,
  };
}

/** Unless `fields` says otherwise, the session ends `activeSec` after its start. */
export function buildSession(fields: Partial<Session> = {}): Session {
  const { startedAt = CREATED_AT, activeSec = 120 } = fields;
  return createSession({
    id: crypto.randomUUID(),
    kind: 'workout',
    sport: 'bodyweight',
    state: 'finished',
    startedAt,
    endedAt: new Date(Date.parse(startedAt) + activeSec * 1000).toISOString(),
    activeSec,
    stepResults: [buildStepResult()],
    ...fields,
  });
}

export function buildRecording(fields: Partial<Recording> = {}): Recording {
  return { id: crypto.randomUUID(), heartRateSamples: [], routePoints: [], ...fields };
}

export function buildBookmark(fields: Partial<Bookmark> = {}): Bookmark {
  return {
    id: crypto.randomUUID(),
    name: 'Pull-up bars',
    note: '',
    lat: 48.1521,
    lng: 11.5923,
    ...fields,
  };
}

export function buildSavedExercise(fields: Partial<SavedExercise> = {}): SavedExercise {
  return {
    id: crypto.randomUUID(),
    name: 'Sled drag',
    type: 'machine',
    primaryMuscles: ['quads'],
    secondaryMuscles: ['calves'],
    ...fields,
  };
}

export function buildAnalysis(fields: Partial<Analysis> = {}): Analysis {
  return {
    id: crypto.randomUUID(),
    periodFrom: '2026-02-23',
    periodTo: '2026-03-04',
    text: 'You did more reps than last week.',
    createdAt: CREATED_AT,
    ...fields,
  };
}
