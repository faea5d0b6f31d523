import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Path } from 'react-native-svg';

import { createExerciseReference, EXERCISES } from '@fitness/domain/exercises';

import { ExerciseIllustration } from '@/components/exercises';
import { createFigureLayers } from '@/components/exercises/illustration/figure';
import { formatPath } from '@/components/exercises/illustration/geometry';
import { getAnimation } from '@/components/exercises/illustration/get-animation';
import { computePose } from '@/components/exercises/illustration/pose';

const PROGRESS_SAMPLES = [0, 0.13, 0.5, 0.77, 1];

function createLayers(exerciseId: string, progress: number) {
  const animation = getAnimation(exerciseId);
  return createFigureLayers(animation, computePose(animation, progress));
}

describe('the figure of every exercise', () => {
  it('has finite path data throughout its animation', () => {
    const invalidExercises = EXERCISES.filter(({ id }) =>
      PROGRESS_SAMPLES.some((progress) =>
        /NaN|Infinity/.test(formatPath(Object.values(createLayers(id, progress)).flat())),
      ),
    );
    expect(invalidExercises).toEqual([]);
  });

  it('moves', () => {
    const motionlessExercises = EXERCISES.filter(
      ({ id }) => formatPath(createLayers(id, 0).body) === formatPath(createLayers(id, 0.5).body),
    );
    expect(motionlessExercises).toEqual([]);
  });

  it('shows the weight, cable or band that it uses', () => {
    const visibleEquipment = ['dumbbell', 'barbell', 'kettlebell', 'plate', 'cable', 'band'];
    const emptyHandedExercises = EXERCISES.filter(
      ({ id, equipment }) =>
        visibleEquipment.includes(equipment) && createLayers(id, 0).equipment.length === 0,
    );
    expect(emptyHandedExercises).toEqual([]);
  });
});

test('a variant shares the keyframes of its movement', () => {
  expect(getAnimation('dumbbell-bench-press').keyframes).toBe(
    getAnimation('bench-press').keyframes,
  );
});

test('limbs keep their length between keyframes', () => {
  const listLengths = (progress: number) =>
    createLayers('burpee', progress).body.map(({ from, to }) =>
      Math.hypot(to[0] - from[0], to[1] - from[1]).toFixed(6),
    );
  expect(listLengths(0.37)).toEqual(listLengths(0));
});

test('the animation changes the path without a React render', () => {
  jest.useFakeTimers();
  const onRender = jest.fn();
  render(
    <Profiler id="illustration" onRender={onRender}>
      <ExerciseIllustration
        exercise={createExerciseReference('squat')}
        size={100}
        color="#CBF64B"
        isAnimated
      />
    </Profiler>,
  );
  const getBodyPath = () => screen.UNSAFE_getAllByType(Path)[2]?.props.jestAnimatedProps.value.d;
  const initialPath = getBodyPath();
  onRender.mockClear();

  act(() => jest.advanceTimersByTime(500));

  expect(getBodyPath()).not.toBe(initialPath);
  expect(onRender).not.toHaveBeenCalled();
});
