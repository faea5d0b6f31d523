export interface AccountTables {
  /** Lets a phone tell a deleted account from one that a restored backup lacks. */
  deletedAccounts: { userIdHash: string };
}
