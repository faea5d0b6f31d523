import {
  applySessionDraft,
  createSessionDraft,
  type Session,
  type SessionDraft,
} from '@fitness/domain/sessions';
import type { SyncRecord, SyncTable } from '@fitness/domain/sync';
import { afterAll, beforeEach, expect, inject } from 'vitest';

import type { LocalStore } from '@/data/store/local-store';
import type { SimulatedPhone } from '../sync-simulation/simulated-phone';
import { startEnvironment } from '../sync-simulation/start-environment';
import { createThrowawayDatabase } from '../throwaway-database';

type StoreChange = (store: LocalStore) => unknown;

export const getStore = (phone: SimulatedPhone) => phone.getAccount().store;

/** Starts a server, and gives each test of the calling file two phones of a new user. */
export async function setUpPhones() {
  const database = await createThrowawayDatabase(inject('templateDatabaseName'));
  const environment = await startEnvironment(database.url);
  afterAll(environment.close);

  const phones = {} as Record<'first' | 'second', SimulatedPhone>;
  beforeEach(async () => {
    const email = `athlete-${environment.phones.length}@example.test`;
    phones.first = await environment.addPhone(email);
    phones.second = await environment.addPhone(email);
  });

  async function syncBothPhones(): Promise<void> {
    for (const phone of [phones.first, phones.second, phones.first]) await phone.sync();
  }

  return {
    phones,
    addPhone: environment.addPhone,
    syncBothPhones,

    async saveOnBothPhones<Table extends SyncTable>(table: Table, record: SyncRecord<Table>) {
      getStore(phones.first).save(table, record);
      await syncBothPhones();
      return record;
    },

    /** Each change is made without knowledge of the other, and the server receives them in order. */
    async changeConcurrently(changeFirstStore: StoreChange, changeSecondStore: StoreChange) {
      changeFirstStore(getStore(phones.first));
      await phones.first.sync();
      changeSecondStore(getStore(phones.second));
      await syncBothPhones();
    },

    expectOnBothPhones(table: SyncTable, expectedRecords: object[]): void {
      expect(getStore(phones.first).list(table)).toMatchObject(expectedRecords);
      expect(getStore(phones.second).list(table)).toMatchObject(expectedRecords);
    },
  };
}

export function createSessionEdit(session: Session, changes: Partial<SessionDraft>): StoreChange {
  const edited = applySessionDraft(session, { ...createSessionDraft(session), ...changes });
  return (store) => store.saveEdit('sessions', session, edited);
}

export function createSetEdit(session: Session, repCount: number, weightKg: number | null) {
  const sets = createSessionDraft(session).sets?.map((set) => ({
    ...set,
    parts: [{ repCount, weightKg }],
  }));
  return createSessionEdit(session, { sets });
}
