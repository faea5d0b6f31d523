export interface LimitsTables {
  /** The approximate size of the user's synced records. The row is created by their next push. */
  storageUsage: { userId: string; usedBytes: number };
}
