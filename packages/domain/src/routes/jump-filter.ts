import { computeDistanceM } from '../common/geometry';
import type { LocationFix, OutdoorSport } from './location-fix';

/** Above the pace of the 800 m record, and above an alpine descent (115 km/h). */
const MAX_SPEED_MPS: Record<OutdoorSport, number> = { running: 8.5, cycling: 32 };

/** How far two correct fixes can be apart beyond the movement between them. It also admits sprints. */
const POSITION_TOLERANCE_M = 30;

/** This many fixes that agree with each other override the position before them. */
const CONFIRMATION_FIX_COUNT = 5;

interface JumpFilterResult {
  fixes: LocationFix[];
  /** True when `fixes` must not be joined to the fixes before them. */
  isRelocation: boolean;
}

/**
 * Creates a filter that withholds each fix that `sport` cannot reach in the time since the last
 * accepted one. A gap that it can cover, such as a tunnel, passes. If the withheld fixes confirm
 * each other, the earlier position was the wrong one and they are released as a relocation.
 */
export function createJumpFilter(sport: OutdoorSport): (fix: LocationFix) => JumpFilterResult {
  let acceptedFix: LocationFix | undefined;
  let withheldFixes: LocationFix[] = [];
  let hasMoved = false;

  function isReachable(from: LocationFix, to: LocationFix): boolean {
    const intervalSec = (to.timestampMs - from.timestampMs) / 1000;
    return computeDistanceM(from, to) <= POSITION_TOLERANCE_M + MAX_SPEED_MPS[sport] * intervalSec;
  }

  function acceptFix(previousFix: LocationFix | undefined, fix: LocationFix): JumpFilterResult {
    const isRepeat = previousFix?.lat === fix.lat && previousFix.lng === fix.lng;
    hasMoved ||= previousFix !== undefined && !isRepeat;
    // Some receivers repeat their last position in a tunnel, so the gap began at its first report.
    if (!isRepeat || !hasMoved) acceptedFix = fix;
    withheldFixes = [];
    return { fixes: [fix], isRelocation: false };
  }

  function withholdFix(fix: LocationFix): JumpFilterResult {
    const previousFix = withheldFixes.at(-1);
    const fixes = previousFix && isReachable(previousFix, fix) ? [...withheldFixes, fix] : [fix];
    if (fixes.length < CONFIRMATION_FIX_COUNT) {
      withheldFixes = fixes;
      return { fixes: [], isRelocation: false };
    }
    acceptedFix = fix;
    withheldFixes = [];
    return { fixes, isRelocation: true };
  }

  return (fix) => {
    if (!acceptedFix) return acceptFix(undefined, fix);
    // Any position becomes reachable with time, so a fix belongs to whichever is nearer.
    const withheldFix = withheldFixes.at(-1);
    const isNearerToWithheld =
      withheldFix && computeDistanceM(withheldFix, fix) < computeDistanceM(acceptedFix, fix);
    return isReachable(acceptedFix, fix) && !isNearerToWithheld
      ? acceptFix(acceptedFix, fix)
      : withholdFix(fix);
  };
}
