/** The sums over the finished sessions that started in a period. */
export interface Totals {
  sessionCount: number;
  repCount: number;
  tonnageKg: number;
  activeSec: number;
  distanceM: number;
  /** Weighted by active time. Null when no session has a heart rate. */
  hrAvg: number | null;
  hrZoneSec: number[];
}
