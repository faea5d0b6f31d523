import {
  createImportedSessions,
  type History,
  type ImportChoices,
  type ImportContext,
  type ImportedSession,
} from '@fitness/domain/history-files';
import type { Progress } from '@fitness/domain/import-files';
import type { Session } from '@fitness/domain/sessions';

import type { LocalStore } from '@/data/store/local-store';

/** A transaction ends after the session that brings it to this many sets. */
const SETS_PER_TRANSACTION = 80;
const DELETIONS_PER_TRANSACTION = 20;

/** Stores whole sessions in short transactions, so an interruption leaves no part of one. */
export function* storeHistory(
  store: LocalStore,
  history: History,
  choices: ImportChoices,
  context: ImportContext,
): Progress<Session[]> {
  const sessionCount = history.sessions.length + history.activities.length;
  const sessions: Session[] = [];
  let batch: ImportedSession[] = [];
  let setCount = 0;
  for (const imported of createImportedSessions(history, choices, context)) {
    batch.push(imported);
    sessions.push(imported.session);
    setCount += imported.session.stepResults.length + 1;
    if (
      setCount < SETS_PER_TRANSACTION &&
      imported.recording === null &&
      sessions.length < sessionCount
    )
      continue;
    store.runTransaction(() => {
      for (const { session, recording } of batch) {
        store.save('sessions', session);
        if (recording) store.save('recordings', recording);
      }
    });
    [batch, setCount] = [[], 0];
    yield sessions.length / sessionCount;
  }
  return sessions;
}

export function* deleteImport(store: LocalStore, importId: string): Progress<void> {
  const sessionIds = store.imports.listImportedSessionIds(importId);
  for (let index = 0; index < sessionIds.length; index += DELETIONS_PER_TRANSACTION) {
    store.runTransaction(() => {
      for (const sessionId of sessionIds.slice(index, index + DELETIONS_PER_TRANSACTION)) {
        store.remove('sessions', sessionId);
        if (store.get('recordings', sessionId)) store.remove('recordings', sessionId);
      }
    });
    yield index / sessionIds.length;
  }
}
