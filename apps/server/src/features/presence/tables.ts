import type { PresenceTally } from '@fitness/domain/presence';

export interface PresenceTallyRow extends PresenceTally {
  lat: number;
  lng: number;
  pointCount: number;
}

export interface PresenceTables {
  /** Who has contributed on a day, as an HMAC of mailbox and day. It holds no cell. */
  presenceContributors: { day: string; contributorHash: string };
  presenceTallies: PresenceTallyRow;
}
