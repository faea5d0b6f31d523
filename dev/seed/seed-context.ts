import type { DemoUser } from './demo-user';

export interface SeedContext {
  now: Date;
  /** Sets the server's clock, so that the API accepts data from past days. */
  setClock: (time: Date) => void;
  demoUser: DemoUser;
  /** The first of `athletes`, and a friend of `demoUser`. */
  organiser: DemoUser;
  athletes: DemoUser[];
}
