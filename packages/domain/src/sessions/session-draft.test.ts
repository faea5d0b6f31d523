import { describe, expect, it } from 'vitest';

import { buildSession, buildStepResult } from '../../../../test/factories';
import { createExerciseReference } from '../exercises/exercise-reference';
import { splitRecordedSession } from './recorded-session';
import { sessionSchema } from './session';
import {
  applySessionDraft,
  confirmSet,
  createEmptySessionDraft,
  createManualSession,
  createSessionDraft,
  createSessionDraftSchema,
} from './session-draft';
import { changeSetExercise, createEmptySetDraft, repeatLastSet } from './set-draft';
import { computeSessionRounds, setStepResults } from './update-session';

const LUNGE = createExerciseReference('lunge');
const LATER_START = '2026-03-09T08:00:00.000Z';

const editSession = (session, changes) =>
  applySessionDraft(session, { ...createSessionDraft(session), ...changes });
const editSets = (session, changeSets) =>
  editSession(session, { sets: changeSets(createSessionDraft(session).sets) });
const editParts = (session, ...parts) => editSets(session, ([set]) => [{ ...set, parts }]);
const editRepCount = (session, repCount) => editParts(session, { repCount, weightKg: null });

function buildAmrap(repCounts) {
  const stepResults = repCounts.map((repCount, index) =>
    buildStepResult({ exerciseId: index % 2 ? 'lunge' : 'squat', targetReps: 5, repCount }),
  );
  return setStepResults(buildSession({ workoutFormat: 'amrap', roundStepCount: 2 }), stepResults);
}

function logLunges() {
  return createManualSession(crypto.randomUUID(), 'bodyweight', {
    ...createEmptySessionDraft('bodyweight', LATER_START),
    activeSec: 600,
    sets: [{ ...createEmptySetDraft(LUNGE), parts: [{ repCount: 8, weightKg: 10 }] }],
  });
}

describe('editing a session', () => {
  it('changes nothing for an unchanged draft', () => {
    const session = buildSession();

    expect(editSession(session, {})).toEqual(session);
  });

  it('corrects one weight of a set and keeps the other', () => {
    const weightEntries = [
      { repCount: 10, weightKg: 20, scannedCode: '20kg' },
      { repCount: 8, weightKg: 25, scannedCode: null },
    ];
    const session = buildSession({
      stepResults: [buildStepResult({ repCount: 18, weightEntries })],
    });

    const edited = editSets(session, ([set]) => [
      { ...set, parts: [set.parts[0], { repCount: 8, weightKg: 30 }] },
    ]);

    expect(edited.stepResults[0].weightEntries).toEqual([
      weightEntries[0],
      { repCount: 8, weightKg: 30, scannedCode: null },
    ]);
  });

  it('updates the tonnage', () => {
    expect(editParts(buildSession(), { repCount: 7, weightKg: 20 }).tonnageKg).toBe(140);
  });

  it('counts no assistance as tonnage', () => {
    const session = buildSession({
      stepResults: [buildStepResult({ exerciseId: 'assisted-pull-up' })],
    });

    expect(editParts(session, { repCount: 7, weightKg: 20 }).tonnageKg).toBe(0);
  });

  it('marks added reps as manual', () => {
    expect(editRepCount(buildSession(), 12).stepResults).toMatchObject([
      { repCount: 12, cameraRepCount: 10, manualRepCount: 2 },
    ]);
  });

  it('does not restore camera reps that an earlier edit removed', () => {
    expect(editRepCount(editRepCount(buildSession(), 7), 10).stepResults).toMatchObject([
      { cameraRepCount: 7, manualRepCount: 3 },
    ]);
  });

  it('moves the end with the start', () => {
    expect(editSession(buildSession(), { startedAt: LATER_START }).endedAt).toBe(
      '2026-03-09T08:02:00.000Z',
    );
  });

  it('removes a note that is blank', () => {
    expect(editSession(buildSession({ note: 'Tired' }), { note: ' ' })).not.toHaveProperty('note');
  });

  it('logs an unconfirmed set', () => {
    const unconfirmedSet = { repCount: 5, weightKg: 100 };
    const stepResults = [buildStepResult({ repCount: 0, unconfirmedSet })];

    const session = confirmSet(buildSession({ stepResults }), 0);

    expect(session.tonnageKg).toBe(500);
    expect(session.stepResults[0]).not.toHaveProperty('unconfirmedSet');
  });

  it('completes the round of an AMRAP', () => {
    const session = editSets(buildAmrap([5, 4]), ([first, second]) => [
      first,
      { ...second, parts: [{ repCount: 5, weightKg: null }] },
    ]);

    expect(session).toMatchObject({ score: 10, roundCount: 1 });
  });

  it('keeps the later rounds of an AMRAP when a set is removed', () => {
    const session = editSets(buildAmrap([5, 5, 5, 5, 5]), (sets) => sets.slice(0, -1));

    expect(computeSessionRounds(session)).toEqual({ roundCount: 2, extraRepCount: 0 });
  });

  it('rejects a start in the future', () => {
    const draft = { ...createSessionDraft(buildSession()), startedAt: LATER_START };

    const { error } = createSessionDraftSchema(Date.parse(LATER_START) - 1).safeParse(draft);

    expect(error?.issues).toMatchObject([{ path: ['startedAt'] }]);
  });
});

describe('a session that is logged by hand', () => {
  it('is a valid record with manual reps', () => {
    expect(sessionSchema.parse(logLunges())).toMatchObject({
      source: 'manual',
      tonnageKg: 80,
      stepResults: [{ exerciseId: 'lunge', cameraRepCount: 0, manualRepCount: 8 }],
    });
  });

  it('can be a run', () => {
    const draft = createEmptySessionDraft('running', LATER_START);

    expect(
      createManualSession('id', 'running', { ...draft, activeSec: 1500, distanceM: 5000 }),
    ).toMatchObject({ kind: 'outdoor', distanceM: 5000, endedAt: '2026-03-09T08:25:00.000Z' });
  });
});

describe('splitRecordedSession', () => {
  it('returns a session that was never edited as it is', () => {
    const session = buildSession();

    expect(splitRecordedSession(session)).toEqual({
      recordedSession: session,
      addedStepResults: [],
    });
  });

  it('keeps the recorded times through two edits', () => {
    const session = buildSession();
    const { startedAt, endedAt, activeSec } = session;
    const edited = editSession(editSession(session, { startedAt: LATER_START }), { activeSec: 5 });

    expect(splitRecordedSession(edited).recordedSession).toMatchObject({
      startedAt,
      endedAt,
      activeSec,
    });
  });

  it('keeps the recorded exercise', () => {
    const edited = editSets(buildSession(), ([set]) => [changeSetExercise(set, LUNGE)]);

    expect(splitRecordedSession(edited).recordedSession.stepResults).toMatchObject([
      { exerciseId: 'squat', cameraRepCount: 10 },
    ]);
  });

  it('lowers the camera reps and drops the last ones', () => {
    const cameraReps = [1, 2, 3].map((second) => ({ offsetMs: second * 1000, depth: 1 }));
    const session = buildSession({ stepResults: [buildStepResult({ repCount: 3, cameraReps })] });

    expect(
      splitRecordedSession(editRepCount(session, 2)).recordedSession.stepResults,
    ).toMatchObject([{ repCount: 2, cameraRepCount: 2, cameraReps: cameraReps.slice(0, 2) }]);
  });

  it('separates the reps that an edit added to a set', () => {
    expect(splitRecordedSession(editRepCount(buildSession(), 12))).toMatchObject({
      recordedSession: { stepResults: [{ repCount: 10, manualRepCount: 0 }] },
      addedStepResults: [{ repCount: 2, cameraRepCount: 0, manualRepCount: 2 }],
    });
  });

  it('separates an added set', () => {
    const edited = editSets(buildSession(), (sets) => repeatLastSet(sets, 'squat'));

    expect(splitRecordedSession(edited)).toMatchObject({
      recordedSession: { stepResults: [{ cameraRepCount: 10 }] },
      addedStepResults: [{ cameraRepCount: 0, manualRepCount: 10 }],
    });
  });

  it('keeps a removed set at its index, skipped and without reps', () => {
    const edited = editSets(buildAmrap([5, 4]), (sets) => sets.slice(1));

    expect(splitRecordedSession(edited).recordedSession.stepResults).toMatchObject([
      { exerciseId: 'squat', repCount: 0, isSkipped: true },
      { exerciseId: 'lunge', repCount: 4 },
    ]);
  });

  it('has no recorded step for a session that is logged by hand', () => {
    expect(splitRecordedSession(logLunges())).toMatchObject({
      recordedSession: { stepResults: [] },
      addedStepResults: [{ manualRepCount: 8 }],
    });
  });
});

describe('editing the details of a set', () => {
  function editSet(stepResultFields, changes) {
    const session = buildSession({ stepResults: [buildStepResult(stepResultFields)] });
    const draft = createSessionDraft(session);
    const sets = [{ ...draft.sets[0], ...changes }];
    return applySessionDraft(session, { ...draft, sets }).stepResults[0];
  }

  it('removes a blank note', () => {
    expect(editSet({ note: 'Slow' }, { note: ' ' })).not.toHaveProperty('note');
  });

  it('keeps the RPE when the reps change', () => {
    expect(editSet({ rpe: 8 }, { parts: [{ repCount: 4, weightKg: null }] }).rpe).toBe(8);
  });

  it('gives a carry a weight without reps', () => {
    const carry = { exerciseId: 'farmers-carry', repCount: 0, durationSec: 30 };

    expect(editSet(carry, { parts: [{ repCount: 0, weightKg: 32 }] }).weightEntries).toMatchObject([
      { weightKg: 32, repCount: 0 },
    ]);
  });
});
