import type { User } from '@fitness/domain/auth';

import type { Database } from '../../database/connection';

const USER_COLUMNS = ['id', 'email', 'friendCode'] as const;
const FAMILY_COLUMNS = ['id', 'generation', 'userId'] as const;

export interface TokenGeneration {
  id: string;
  generation: number;
}

export function findUserByEmail(database: Database, email: string): Promise<User | undefined> {
  return database
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('email', '=', email)
    .executeTakeFirst();
}

export function insertUserUnlessTaken(
  database: Database,
  user: { email: string; friendCode: string; createdAt: Date },
): Promise<User | undefined> {
  return database
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.doNothing())
    .returning(USER_COLUMNS)
    .executeTakeFirst();
}

export async function replaceSignInCode(
  database: Database,
  code: { emailHash: string; codeHash: string; expiresAt: Date },
): Promise<void> {
  const row = { ...code, attemptCount: 0 };
  await database
    .insertInto('signInCodes')
    .values(row)
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(row))
    .execute();
}

/** Returns whether an attempt was left. It is one statement, so the limit holds in parallel. */
export async function countCodeAttempt(
  database: Database,
  emailHash: string,
  maxAttemptCount: number,
  now: Date,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('signInCodes')
    .set((expression) => ({ attemptCount: expression('attemptCount', '+', 1) }))
    .where('emailHash', '=', emailHash)
    .where('attemptCount', '<', maxAttemptCount)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Returns whether the code existed. */
export async function deleteSignInCode(
  database: Database,
  emailHash: string,
  codeHash: string,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('signInCodes')
    .where('emailHash', '=', emailHash)
    .where('codeHash', '=', codeHash)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export function insertTokenFamily(database: Database, userId: string, expiresAt: Date) {
  return database
    .insertInto('refreshTokenFamilies')
    .values({ userId, expiresAt })
    .returning(FAMILY_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Sets the family to the generation after `presented`, unless it has expired or is beyond that. */
export function rotateTokenFamily(
  database: Database,
  presented: TokenGeneration,
  { now, expiresAt }: { now: Date; expiresAt: Date },
) {
  const nextGeneration = presented.generation + 1;
  return database
    .updateTable('refreshTokenFamilies')
    .set({ generation: nextGeneration, expiresAt })
    .where('id', '=', presented.id)
    .where('generation', '<=', nextGeneration)
    .where('expiresAt', '>', now)
    .returning(FAMILY_COLUMNS)
    .executeTakeFirst();
}

export async function deleteTokenFamily(database: Database, familyId: string): Promise<void> {
  await database.deleteFrom('refreshTokenFamilies').where('id', '=', familyId).execute();
}

export async function deleteExpiredCredentials(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
  await database.deleteFrom('refreshTokenFamilies').where('expiresAt', '<=', now).execute();
}
