import { beforeEach, describe, expect, test } from 'vitest';

import { buildRecording, buildSession, buildStepResult } from '../../factories';
import { importSessions, readText, STRONG_HEADER, STRONG_LOG } from '../../support/history-files';
import { createSessionEdit, createSetEdit, getStore, setUpPhones } from './set-up-phones';

const {
  phones,
  addPhone,
  changeConcurrently,
  expectOnBothPhones,
  saveOnBothPhones,
  syncBothPhones,
} = await setUpPhones();

describe('a session that both phones edit', () => {
  const saveSession = () =>
    saveOnBothPhones('sessions', buildSession({ stepResults: [buildStepResult()] }));

  test("keeps one phone's sets and the other's duration", async () => {
    const session = await saveSession();

    await changeConcurrently(
      createSetEdit(session, 5, 100),
      createSessionEdit(session, { activeSec: 77 }),
    );

    expectOnBothPhones('sessions', [{ stepResults: [{ repCount: 5 }], activeSec: 77 }]);
  });

  test('has the tonnage of the sets that win', async () => {
    const session = await saveSession();

    await changeConcurrently(createSetEdit(session, 5, 100), createSetEdit(session, 8, null));

    expectOnBothPhones('sessions', [{ stepResults: [{ repCount: 8 }], tonnageKg: 0 }]);
  });
});

describe.each(['before', 'after'])('an import that is undone %s an edit', (order) => {
  beforeEach(async () => {
    const session = await saveOnBothPhones('sessions', buildSession({ source: 'imported' }));
    await saveOnBothPhones('recordings', buildRecording({ id: session.id }));
    const undoImport = (store) => store.remove('sessions', session.id);
    const editSession = createSessionEdit(session, { note: 'Edited' });

    if (order === 'before') await changeConcurrently(undoImport, editSession);
    else await changeConcurrently(editSession, undoImport);
  });

  test.each(['sessions', 'recordings'])('leaves no %s', (table) => {
    expectOnBothPhones(table, []);
  });
});

describe('a file that both phones import', () => {
  function importLog(store, log = STRONG_LOG) {
    const sessions = importSessions(readText(log));
    for (const session of sessions) store.save('sessions', session);
    return sessions;
  }
  const listSessions = (phone) => getStore(phone).sessions.listRecentSessions(10);

  test('gives one copy of each session', async () => {
    await changeConcurrently(importLog, importLog);

    expectOnBothPhones('sessions', [{}, {}, {}]);
  });

  test.each([
    { phone: 'first', editorIndex: 0 },
    { phone: 'second', editorIndex: 1 },
  ])("keeps the $phone phone's edit", async ({ editorIndex }) => {
    const changes = [importLog, importLog];
    changes[editorIndex] = (store) => createSessionEdit(importLog(store)[0], { name: 'PR' })(store);

    await changeConcurrently(...changes);

    for (const phone of [phones.first, phones.second])
      expect(listSessions(phone).map(({ workoutName }) => workoutName)).toEqual([
        'Push',
        'Legs',
        'PR',
      ]);
  });

  test('stays if the other phone has undone its own import', async () => {
    const sessions = importLog(getStore(phones.first));
    await phones.first.sync();

    await changeConcurrently((store) => {
      for (const { id } of sessions) store.remove('sessions', id);
    }, importLog);

    expectOnBothPhones('sessions', [{}, {}, {}]);
  });

  test('keeps two sessions of one day', async () => {
    const rows = ['2025-03-13,Push,1h,Dip,1,0,10,0,0,,,', '2025-03-13,Abs,1h,Crunch,1,0,20,0,0,,,'];
    const importDay = (store) => importLog(store, [STRONG_HEADER, ...rows].join('\n'));

    await changeConcurrently(importDay, importDay);

    expectOnBothPhones('sessions', [{}, {}]);
  });

  test('stays if the other phone imported it anew while this one held a rejected edit', async () => {
    const sessions = importLog(getStore(phones.first));
    await syncBothPhones();
    const undoAndImport = (store) => {
      for (const { id } of sessions) store.remove('sessions', id);
      importLog(store);
    };

    await changeConcurrently(undoAndImport, (store) => {
      createSessionEdit(sessions[0], { note: 'Edited' })(store);
      const [write] = store.outbox.listPendingWrites(1);
      store.outbox.rejectWrite({ ...write, errorCode: 'storage_limit_reached', message: 'full' });
    });
    await syncBothPhones();

    expect(listSessions(phones.first)).toHaveLength(3);
  });

  describe('and edit', () => {
    const createEditedImport = (row, changes) => (store) =>
      createSessionEdit(importLog(store, `${STRONG_HEADER}\n${row}`)[0], changes)(store);
    const PUSH_ROW = '2025-03-13,Push,1h,Dip,1,0,10,0,0,,,';
    const listNotes = (phone) => listSessions(phone).map(({ note }) => note);

    test('keeps both edits of one session', async () => {
      await changeConcurrently(
        createEditedImport(PUSH_ROW, { note: 'First' }),
        createEditedImport(PUSH_ROW, { note: 'Second' }),
      );
      await syncBothPhones();

      expect(listNotes(phones.first).sort()).toEqual(['First', 'Second']);
    });

    test('keeps both edits if a third phone imported it first', async () => {
      const thirdPhone = await addPhone(phones.first.getAccount().user.email);
      importLog(getStore(thirdPhone), `${STRONG_HEADER}\n${PUSH_ROW}`);
      await thirdPhone.sync();

      createEditedImport(PUSH_ROW, { note: 'First' })(getStore(phones.first));
      createEditedImport(PUSH_ROW, { note: 'Second' })(getStore(phones.second));
      await syncBothPhones();
      await syncBothPhones();

      expect(listNotes(phones.first).sort()).toEqual(['First', 'Second']);
    });

    test('does not replace another session of that day', async () => {
      await changeConcurrently(
        (store) => importLog(store, `${STRONG_HEADER}\n${PUSH_ROW}`),
        createEditedImport('2025-03-13,Abs,1h,Crunch,1,0,20,0,0,,,', { note: 'Edited' }),
      );

      expect(listSessions(phones.first)).toHaveLength(2);
    });

    test('keeps corrected sets', async () => {
      const importPush = (store) => importLog(store, `${STRONG_HEADER}\n${PUSH_ROW}`);

      await changeConcurrently(importPush, (store) =>
        createSetEdit(importPush(store)[0], 5, 20)(store),
      );

      expectOnBothPhones('sessions', [{ stepResults: [{ repCount: 5 }] }]);
    });
  });
});

test('two imported sessions of one name and day both stay if their sets differ', async () => {
  const createImport = (row) => (store) =>
    store.save('sessions', importSessions(readText(`${STRONG_HEADER}\n${row}`))[0]);

  await changeConcurrently(
    createImport('2025-03-13,Workout,1h,Dip,1,0,10,0,0,,,'),
    createImport('2025-03-13,Workout,1h,Crunch,1,0,20,0,0,,,'),
  );

  expectOnBothPhones('sessions', [{}, {}]);
});
