import type { Generated } from 'kysely';

export interface AuthTables {
  users: {
    id: Generated<string>;
    email: string;
    friendCode: string;
    /** The revision of the user's latest synced write. */
    syncRevision: Generated<number>;
    createdAt: Generated<Date>;
  };
  signInCodes: { emailHash: string; codeHash: string; attemptCount: number; expiresAt: Date };
  /** One row per sign-in. `generation` counts its refresh token's rotations. */
  refreshTokenFamilies: {
    id: Generated<string>;
    userId: string;
    generation: Generated<number>;
    expiresAt: Date;
  };
}
