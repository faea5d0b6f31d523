export interface AccountTables {
  /** Lets a phone distinguish a deleted account from one that a restored backup lacks. */
  deletedAccounts: { userIdHash: string };
}
