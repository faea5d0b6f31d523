import type { ApiUser } from '../server/api-user';

export interface SeedContext {
  now: Date;
  /** Sets the server's clock, so that the API accepts data from past days. */
  setClock: (time: Date) => void;
  demoUser: ApiUser;
  /** The first of `athletes`, and a friend of `demoUser`. */
  organiser: ApiUser;
  athletes: ApiUser[];
}
