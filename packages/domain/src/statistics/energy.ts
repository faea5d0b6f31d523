import { hasActivity } from '../sessions/activity';
import type { Session } from '../sessions/session';

/** Running costs about the same for each kilometre at any pace. */
const RUNNING_KCAL_PER_KG_KM = 1;

/**
 * Metabolic equivalents in kcal per kg and hour, from the 2011 Compendium of Physical Activities:
 * resistance training with its rests, vigorous circuits, a moderate video game, jogging and cycling.
 */
const METS = { strength: 3.5, hiit: 8, bubble: 3.8, running: 7, cycling: 7.5 };
const CYCLING_METS_BY_SPEED = [
  { minKmPerHour: 32, met: 15.8 },
  { minKmPerHour: 26, met: 12 },
  { minKmPerHour: 22.5, met: 10 },
  { minKmPerHour: 19, met: 8 },
  { minKmPerHour: 16, met: 6.8 },
  { minKmPerHour: 0, met: 4 },
];

function computeKcalPerKg({ kind, sport, activeSec, distanceM }: Session): number {
  const hours = activeSec / 3600;
  const distanceKm = (distanceM ?? 0) / 1000;
  if (kind === 'bubble') return METS.bubble * hours;
  if (sport === 'bodyweight') return METS.strength * hours;
  if (sport === 'hiit' || distanceKm === 0) return METS[sport] * hours;
  if (sport === 'running') return RUNNING_KCAL_PER_KG_KM * distanceKm;
  const band = CYCLING_METS_BY_SPEED.find(({ minKmPerHour }) => distanceKm >= minKmPerHour * hours);
  return (band?.met ?? METS.cycling) * hours;
}

/** Estimates the energy of a session. Returns null without a body weight, or below 1 kcal. */
export function estimateEnergyKcal(session: Session, bodyWeightKg: number | null): number | null {
  if (bodyWeightKg === null || !hasActivity(session)) return null;
  return Math.round(computeKcalPerKg(session) * bodyWeightKg) || null;
}
