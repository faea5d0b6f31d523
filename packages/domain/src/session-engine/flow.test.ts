import { describe, expect, it } from 'vitest';

import { createOpenSet, createRepStep, createTimedStep } from '../workouts/create-step';
import {
  ATTEMPT,
  createRequest,
  LEGS,
  LUNGE,
  SLED_PUSH,
  SQUAT,
  startSession,
} from './test-support';

const LEGS_ATTEMPT = { ...LEGS, attempt: ATTEMPT };

describe('steps and rests', () => {
  it('starts the rest when the target is reached', () => {
    const driver = startSession(LEGS);
    driver.performReps(5);

    expect(driver.getView()).toMatchObject({ phase: 'rest', repCount: 5, remainingSec: 30 });
  });

  it('starts the next step when the rest is over', () => {
    const driver = startSession(LEGS);
    driver.performReps(5);
    driver.advanceTime(30);

    expect(driver.getView()).toMatchObject({ phase: 'work', upcomingStep: LUNGE, repCount: 0 });
  });

  it('ignores camera reps during a rest', () => {
    const driver = startSession(LEGS);
    driver.performReps(8);

    expect(driver.endSession().stepResults).toMatchObject([{ repCount: 5 }]);
  });

  it('finishes after the last step', () => {
    const driver = startSession(LEGS);
    driver.performReps(5);
    driver.advanceTime(30);
    driver.performReps(4);

    expect(driver.getView()).toMatchObject({ status: 'finished', activeSec: 48 });
  });

  it('inserts a 3 s transition between different exercises without a rest', () => {
    const driver = startSession(createRequest([createRepStep(SQUAT, 1), createRepStep(LUNGE, 1)]));
    driver.performReps(1);

    expect(driver.getView()).toMatchObject({ phase: 'transition', remainingSec: 3 });
  });

  it('inserts no transition between two steps of one exercise', () => {
    const driver = startSession(createRequest([createRepStep(SQUAT, 1), createRepStep(SQUAT, 2)]));
    driver.performReps(1);

    expect(driver.getView()).toMatchObject({ phase: 'work', upcomingSetIndex: 1 });
  });

  it('adds 15 s for more rest', () => {
    const driver = startSession(LEGS);
    driver.performReps(5);
    driver.dispatch({ type: 'extendRest' });

    expect(driver.getView().remainingSec).toBe(45);
  });

  it('marks a skipped step and keeps its reps', () => {
    const driver = startSession(LEGS);
    driver.performReps(2);
    driver.dispatch({ type: 'skip' });

    expect(driver.endSession().stepResults).toMatchObject([{ repCount: 2, isSkipped: true }]);
  });

  it('continues an incomplete step from its count after going back', () => {
    const driver = startSession(LEGS);
    driver.performReps(2);
    driver.dispatch({ type: 'skip' });
    driver.dispatch({ type: 'previous' });

    expect(driver.getView()).toMatchObject({ phase: 'work', upcomingSetIndex: 0, repCount: 2 });
  });

  it('replaces the result of a repeated set', () => {
    const driver = startSession(LEGS);
    driver.performReps(5);
    driver.dispatch({ type: 'previous' });
    driver.performReps(5);

    expect(driver.endSession().stepResults).toMatchObject([{ repCount: 5, durationSec: 10 }]);
  });

  it('keeps the result of a set that is left without being repeated', () => {
    const driver = startSession(LEGS);
    driver.performReps(5);
    driver.dispatch({ type: 'previous' });

    expect(driver.endSession().stepResults).toMatchObject([{ repCount: 5, durationSec: 10 }]);
  });

  it('stores the time, range and validity of each camera rep', () => {
    const rep = { depth: 0.5, durationMs: 900, isValid: false, invalidReason: 'too-shallow' };
    const driver = startSession(LEGS);
    driver.advanceTime(12);
    driver.dispatch({ type: 'cameraRep', ...rep });

    expect(driver.endSession().stepResults[0].cameraReps).toEqual([{ ...rep, offsetMs: 12_000 }]);
  });

  it('records the mean depth and tempo of a step', () => {
    const driver = startSession(LEGS);
    driver.performReps(2, 1);
    driver.performReps(2, 0.8);

    expect(driver.endSession().stepResults).toMatchObject([
      { meanDepth: 0.9, meanRepDurationMs: 2000 },
    ]);
  });
});

describe('auto-advance', () => {
  it('counts down from 10 s, 20 s after the last rep', () => {
    const driver = startSession(LEGS);
    driver.performReps(3);
    driver.advanceTime(20);

    expect(driver.getView().autoAdvanceSec).toBe(10);
  });

  it('moves on with the actual count', () => {
    const driver = startSession(LEGS);
    driver.performReps(3);
    driver.advanceTime(30);

    expect(driver.getView()).toMatchObject({ phase: 'rest', repCount: 3 });
  });

  it.each([
    { type: 'cancelAutoAdvance' },
    { type: 'cameraRep', depth: 1, durationMs: 900 },
  ] as const)('is cancelled by $type', (action) => {
    const driver = startSession(LEGS);
    driver.advanceTime(29);
    driver.dispatch(action);
    driver.advanceTime(19);

    expect(driver.getView()).toMatchObject({ phase: 'work', autoAdvanceSec: null });
  });

  it('does not apply in timer mode', () => {
    const driver = startSession(LEGS);
    driver.dispatch({ type: 'setTimerMode', isTimerMode: true });
    driver.advanceTime(600);

    expect(driver.getView()).toMatchObject({ phase: 'work', upcomingSetIndex: 0 });
  });

  it.each([
    ['a competition attempt', LEGS_ATTEMPT],
    ['a quick session', { exerciseId: 'squat' }],
    ['an AMRAP', createRequest(LEGS.workout.steps, { format: 'amrap', amrapCapSec: 900 })],
    ['a set with a weight', createRequest([createRepStep(SQUAT, 5, { plannedWeightKg: 60 })])],
  ])('does not apply in %s', (_, request) => {
    const driver = startSession(request);
    driver.advanceTime(600);

    expect(driver.getView()).toMatchObject({
      status: 'running',
      phase: 'work',
      upcomingSetIndex: 0,
    });
  });
});

describe('sets that the camera does not count', () => {
  const request = createRequest([
    createRepStep(SLED_PUSH, 8, { restSec: 60 }),
    createRepStep(SQUAT, 5),
  ]);

  it('counts up past the estimate', () => {
    const driver = startSession(request);
    driver.advanceTime(100);

    expect(driver.getView()).toMatchObject({ phase: 'work', workSec: 100, remainingSec: null });
  });

  it('logs the planned reps and begins the rest with one tap', () => {
    const driver = startSession(request);
    driver.logSets(1);

    expect(driver.getView()).toMatchObject({ phase: 'rest', repCount: 8 });
  });

  it('counts an open set until a tap ends it', () => {
    const driver = startSession(createRequest([createOpenSet(SQUAT)]));
    driver.performReps(40);
    driver.dispatch({ type: 'skip' });

    expect(driver.endSession().stepResults).toMatchObject([{ repCount: 40, isSkipped: false }]);
  });

  it('runs planned reps as a rep step once the exercise is counted', () => {
    const storedStep = createTimedStep(SQUAT, 30, { plannedRepCount: 5 });
    const driver = startSession(createRequest([storedStep]));
    driver.performReps(5);

    expect(driver.getView().status).toBe('finished');
  });

  it('replays a log of the first release, in which their time ran out', () => {
    const driver = startSession(request, { isSelfPaced: undefined });
    driver.advanceTime(30);
    driver.dispatch({ type: 'confirmSet', set: { repCount: 8, weightKg: 100 } });
    driver.advanceTime(60);
    driver.performReps(2);

    expect(driver.endSession()).toMatchObject({
      tonnageKg: 800,
      stepResults: [{ repCount: 8 }, { repCount: 2 }],
    });
  });
});

describe('a competition attempt', () => {
  it.each([
    { type: 'swapExercise', setIds: [0], exercise: LUNGE, history: {} },
    { type: 'removeSets', setIds: [0] },
    { type: 'selectSet', setId: 1 },
    { type: 'logSet', setId: 0 },
    { type: 'setCameraOff', isCameraOff: true },
  ])('ignores $type', (action) => {
    const driver = startSession(LEGS_ATTEMPT);
    const view = driver.getView();
    driver.dispatch(action);

    expect(driver.getView()).toEqual(view);
  });

  it('runs an uncounted step for its full time', () => {
    const driver = startSession({
      ...createRequest([createRepStep(SLED_PUSH, 8)]),
      attempt: ATTEMPT,
    });
    driver.dispatch({ type: 'skip' });
    driver.advanceTime(60);

    expect(driver.endSession().stepResults).toMatchObject([{ durationSec: 30, isSkipped: false }]);
  });

  it('takes the sport of the competition and ignores the level scale', () => {
    const driver = startSession({ ...LEGS_ATTEMPT, levelScale: 0.5 });
    driver.performReps(1);

    expect(driver.endSession()).toMatchObject({
      sport: 'hiit',
      levelScale: 1,
      stepResults: [{ targetReps: 5 }],
    });
  });

  it('cannot go back', () => {
    const driver = startSession(LEGS_ATTEMPT);
    driver.performReps(5);
    driver.dispatch({ type: 'previous' });

    expect(driver.getView().phase).toBe('rest');
  });
});
