const REPEAT_INTERVAL_MS = 15_000;
/** Two people at one pace swap the lead with each rep, which must not fill the time with speech. */
const LEAD_CHANGE_INTERVAL_MS = 7000;

/** "2 ahead", "3 behind", "Level". */
export function describeRaceGap(repGap: number): string {
  if (repGap === 0) return 'Level';
  return `${Math.abs(repGap)} ${repGap > 0 ? 'ahead' : 'behind'}`;
}

/** Creates a function that returns the gap's text when it is due: regularly, and sooner for a new leader. */
export function createGapAnnouncer(): (repGap: number, elapsedMs: number) => string | null {
  let last = { repGap: 0, elapsedMs: 0 };
  return (repGap, elapsedMs) => {
    const hasLeadChanged = repGap * last.repGap < 0;
    const intervalMs = hasLeadChanged ? LEAD_CHANGE_INTERVAL_MS : REPEAT_INTERVAL_MS;
    if (elapsedMs - last.elapsedMs < intervalMs) return null;
    last = { repGap, elapsedMs };
    return describeRaceGap(repGap);
  };
}
