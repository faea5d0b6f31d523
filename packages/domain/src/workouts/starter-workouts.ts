import type { ExerciseId } from '../exercises/catalogue/exercises';
import { createExerciseReference } from '../exercises/exercise-reference';
import type { FitnessLevel, Profile } from '../profile/profile';
import { createRepStep, createTimedStep } from './create-step';
import { createWorkoutDefinition, DEFAULT_TABATA } from './create-workout';
import { getDefaultLevelScale } from './level-scale';
import type { Step, Workout } from './workout';

/** A workout that ships with the app. Its id is fixed, because sessions refer to it. */
export interface StarterWorkout extends Workout {
  level: FitnessLevel;
  description: string;
}

type StarterFields = Pick<StarterWorkout, 'id' | 'name' | 'level' | 'description' | 'steps'> &
  Partial<StarterWorkout>;

function defineStarter(fields: StarterFields): StarterWorkout {
  return {
    ...createWorkoutDefinition(fields),
    isPublic: true,
    source: 'created',
    updatedAt: '2026-01-01T00:00:00.000Z',
    ...fields,
  };
}

function createSet(exerciseId: ExerciseId, repCount: number, restSec: number): Step {
  return createRepStep(createExerciseReference(exerciseId), repCount, { restSec });
}

function createInterval(exerciseId: ExerciseId, targetSec: number, restSec: number): Step {
  return createTimedStep(createExerciseReference(exerciseId), targetSec, { restSec });
}

function createTabataSteps(exerciseIds: ExerciseId[]): Step[] {
  return exerciseIds.map((id) =>
    createInterval(id, DEFAULT_TABATA.workSec, DEFAULT_TABATA.restSec),
  );
}

function createCircuit(roundCount: number, steps: Step[]): Step[] {
  const round = steps.map((step) => ({ ...step, supersetId: '1' }));
  return Array.from({ length: roundCount }, () => round).flat();
}

export const STARTER_WORKOUTS: readonly StarterWorkout[] = [
  defineStarter({
    id: '825ec9ce-e20c-4f5e-b0eb-69756c2df0f4',
    name: 'Morning basics',
    level: 'beginner',
    description: 'A gentle full-body start that needs no equipment.',
    steps: createCircuit(2, [
      createInterval('jumping-jack', 30, 20),
      createSet('squat', 12, 30),
      createSet('push-up', 6, 30),
      createSet('sit-up', 10, 40),
    ]),
  }),
  defineStarter({
    id: 'afd0ad03-2636-4865-9c41-0b1267117522',
    name: 'First Tabata',
    level: 'beginner',
    description: 'Four minutes of short bursts with easy moves.',
    format: 'tabata',
    tabata: DEFAULT_TABATA,
    steps: createTabataSteps(['high-knees', 'squat']),
  }),
  defineStarter({
    id: 'e2e21838-efeb-4699-a1ee-af12a59b6af3',
    name: 'Steady six',
    level: 'beginner',
    description: 'Keep moving at your own pace for six minutes.',
    format: 'amrap',
    amrapCapSec: 360,
    steps: [
      createSet('lunge', 8, 10),
      createSet('sit-up', 8, 10),
      createSet('jumping-jack', 15, 15),
    ],
  }),
  defineStarter({
    id: '2fa60d0b-629a-4250-88fb-a7fc0de535e1',
    name: 'Squat pyramid',
    level: 'beginner',
    description: 'Climb to ten squats and come back down.',
    format: 'pyramid',
    pyramid: { startReps: 2, peakReps: 10, repIncrement: 2 },
    steps: [createSet('squat', 2, 20)],
  }),
  defineStarter({
    id: '195d8b8a-c721-4e6e-b4e9-babb078153b9',
    name: 'Core foundations',
    level: 'beginner',
    description: 'Slow, controlled work for your abs and lower back.',
    steps: createCircuit(2, [
      createSet('sit-up', 10, 20),
      createSet('glute-bridge', 12, 20),
      createSet('bird-dog', 10, 20),
      createInterval('plank', 20, 40),
    ]),
  }),
  defineStarter({
    id: '51bc1831-39aa-4884-9169-021485d8afe3',
    name: 'Leg day strength',
    level: 'intermediate',
    description: 'Three rounds for your thighs and glutes.',
    steps: createCircuit(3, [
      createSet('squat', 15, 30),
      createSet('lunge', 16, 30),
      createInterval('wall-sit', 30, 60),
    ]),
  }),
  defineStarter({
    id: '56a3a277-5666-4078-9a36-483834f946ab',
    name: 'Dumbbell upper body',
    level: 'intermediate',
    description: 'Shoulders, back and arms with one pair of dumbbells.',
    steps: createCircuit(3, [
      createSet('shoulder-press', 10, 30),
      createSet('dumbbell-row', 12, 30),
      createSet('bicep-curl', 12, 30),
      createSet('triceps-extension', 12, 30),
      createSet('lateral-raise', 10, 60),
    ]),
  }),
  defineStarter({
    id: 'cb67a146-8d7f-422b-b818-b37b2e64ce7f',
    name: 'Four-minute burner',
    level: 'intermediate',
    description: 'The classic eight rounds, at full effort.',
    format: 'tabata',
    tabata: DEFAULT_TABATA,
    steps: createTabataSteps(['jumping-jack', 'mountain-climber', 'high-knees', 'burpee']),
  }),
  defineStarter({
    id: 'c4684fd6-fdf6-4e68-a440-06204a823553',
    name: 'Push and core',
    level: 'intermediate',
    description: 'As many rounds as you can on the floor in twelve minutes.',
    format: 'amrap',
    amrapCapSec: 720,
    steps: [
      createSet('push-up', 8, 10),
      createSet('sit-up', 12, 10),
      createSet('mountain-climber', 20, 20),
    ],
  }),
  defineStarter({
    id: '9ea3c461-dba0-4307-95e6-6c06b3615afd',
    name: 'Push-up and squat ladder',
    level: 'intermediate',
    description: 'Your arms recover while your legs work.',
    format: 'pyramid',
    pyramid: { startReps: 3, peakReps: 12, repIncrement: 3 },
    steps: [createSet('push-up', 3, 10), createSet('squat', 3, 25)],
  }),
  defineStarter({
    id: '987e5b25-746d-4d70-8d78-494150ed986d',
    name: 'Full-body grind',
    level: 'advanced',
    description: 'Four hard rounds of pulling, pushing and jumping.',
    steps: createCircuit(4, [
      createSet('pull-up', 6, 30),
      createSet('push-up', 15, 30),
      createSet('lunge', 20, 30),
      createSet('burpee', 10, 75),
    ]),
  }),
  defineStarter({
    id: '4afb68c3-4074-4603-b9f1-87b1e4254b8d',
    name: 'Double Tabata',
    level: 'advanced',
    description: 'Sixteen rounds with nowhere to hide.',
    format: 'tabata',
    tabata: { ...DEFAULT_TABATA, roundCount: 16 },
    steps: createTabataSteps(['mountain-climber', 'squat', 'push-up', 'burpee']),
  }),
  defineStarter({
    id: 'fa274581-7cec-4006-bb9a-ff3c8b86a724',
    name: 'Twenty-minute engine',
    level: 'advanced',
    description: 'Pull, push, squat and repeat until the clock stops.',
    format: 'amrap',
    amrapCapSec: 1200,
    steps: [createSet('pull-up', 5, 0), createSet('push-up', 10, 0), createSet('squat', 15, 0)],
  }),
  defineStarter({
    id: 'e45d6a42-ee2a-4154-b803-d2e1f5403521',
    name: 'Burpee mountain',
    level: 'advanced',
    description: 'Burpees and sit-ups, up to ten and down again.',
    format: 'pyramid',
    pyramid: { startReps: 2, peakReps: 10, repIncrement: 2 },
    steps: [createSet('burpee', 2, 10), createSet('sit-up', 2, 20)],
  }),
  defineStarter({
    id: '3d0f6c1e-7b54-4a8e-9f21-5c8a2e6d4b97',
    name: 'Easy minutes',
    level: 'beginner',
    description: 'A short set at the top of each minute, then rest until the next.',
    format: 'emom',
    emom: { intervalSec: 60, roundCount: 9 },
    steps: [createSet('squat', 10, 0), createSet('push-up', 5, 0), createSet('sit-up', 8, 0)],
  }),
  defineStarter({
    id: 'b6e2a9d4-1c37-4f05-8a6b-e47d90c3f218',
    name: 'On the minute',
    level: 'intermediate',
    description: 'The faster you finish, the longer you rest.',
    format: 'emom',
    emom: { intervalSec: 60, roundCount: 12 },
    steps: [createSet('burpee', 8, 0), createSet('lunge', 16, 0), createSet('push-up', 12, 0)],
  }),
  defineStarter({
    id: '7c94f0b2-58ad-4e63-b1d7-2a6f83e5c049',
    name: 'Twenty hard minutes',
    level: 'advanced',
    description: 'Four moves, five times each, with the clock always running.',
    format: 'emom',
    emom: { intervalSec: 60, roundCount: 20 },
    steps: [
      createSet('pull-up', 8, 0),
      createSet('squat', 20, 0),
      createSet('push-up', 18, 0),
      createSet('burpee', 12, 0),
    ],
  }),
];

/** Returns the scale at which `starter` starts. One written for `fitnessLevel` is not scaled again. */
export function getStarterLevelScale(
  starter: Pick<StarterWorkout, 'id' | 'level'>,
  { fitnessLevel, starterLevelScales }: Pick<Profile, 'fitnessLevel' | 'starterLevelScales'>,
): number {
  const initialScale = starter.level === fitnessLevel ? 1 : getDefaultLevelScale(fitnessLevel);
  return starterLevelScales?.[starter.id] ?? initialScale;
}

export function findStarterWorkout(workoutId: string): StarterWorkout | null {
  return STARTER_WORKOUTS.find((workout) => workout.id === workoutId) ?? null;
}
