import { describe, expect, it } from 'vitest';

import { createExerciseReference } from '../exercises/exercise-reference';
import { createRepStep } from './create-step';
import { createWorkoutDefinition, DEFAULT_TABATA } from './create-workout';
import { listMuscleGroups, summarizeWorkout } from './summarize-workout';

const SQUAT_STEP = createRepStep(createExerciseReference('squat'), 10, { bpm: 60, restSec: 30 });
const DEFINITION = createWorkoutDefinition({ name: 'Legs', steps: [SQUAT_STEP, SQUAT_STEP] });

describe('summarizeWorkout', () => {
  it('estimates rep steps at their metronome tempo, with the rest between them', () => {
    expect(summarizeWorkout(DEFINITION)).toEqual({ durationSec: 70, stepCount: 2, repCount: 20 });
  });

  it('applies the level scale', () => {
    expect(summarizeWorkout(DEFINITION, 0.5)).toMatchObject({ durationSec: 50, repCount: 10 });
  });

  it('gives the default Tabata 8 work intervals and 7 rests', () => {
    expect(
      summarizeWorkout({ ...DEFINITION, format: 'tabata', tabata: DEFAULT_TABATA }).durationSec,
    ).toBe(230);
  });

  it('adds a transition for a change of exercise without rest', () => {
    const steps = [{ ...SQUAT_STEP, exerciseId: 'lunge', restSec: 0 }, SQUAT_STEP];
    const restingSteps = [{ ...SQUAT_STEP, exerciseId: 'lunge', restSec: 3 }, SQUAT_STEP];
    expect(summarizeWorkout({ ...DEFINITION, steps }).durationSec).toBe(
      summarizeWorkout({ ...DEFINITION, steps: restingSteps }).durationSec,
    );
  });

  it('gives an EMOM the duration of its intervals', () => {
    const emom = { intervalSec: 90, roundCount: 4 };
    expect(summarizeWorkout({ ...DEFINITION, format: 'emom', emom }).durationSec).toBe(360);
  });

  it('gives an AMRAP the duration of its cap', () => {
    expect(summarizeWorkout({ ...DEFINITION, format: 'amrap', amrapCapSec: 600 }).durationSec).toBe(
      600,
    );
  });
});

describe('listMuscleGroups', () => {
  it('lists each primary group once', () => {
    const steps = ['squat', 'push-up', 'lunge'].map((id) =>
      createRepStep(createExerciseReference(id), 5),
    );
    expect(listMuscleGroups({ ...DEFINITION, steps })).toEqual(['legs', 'chest']);
  });
});
