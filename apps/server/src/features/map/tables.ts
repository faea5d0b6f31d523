import type { MarkerAggregate } from '@fitness/domain/map';

export interface MapTables {
  /** The public markers on grids of `360 / 2^gridLevel` degrees. A job rebuilds it. */
  markerAggregates: MarkerAggregate & { gridLevel: number };
}
