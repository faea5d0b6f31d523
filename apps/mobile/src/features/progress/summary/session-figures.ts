import type { WeightUnit } from '@fitness/domain/common';
import type { Profile } from '@fitness/domain/profile';
import { computeSpeedMps } from '@fitness/domain/routes';
import {
  computeRepCount,
  computeSessionRounds,
  isSetDone,
  type Session,
} from '@fitness/domain/sessions';
import { estimateEnergyKcal } from '@fitness/domain/statistics';

import { getRateQuantity, SPORT_TEXTS } from '@/features/training';
import {
  formatClock,
  formatCount,
  formatNumber,
  getDistanceQuantity,
  getRepQuantity,
  getShortTonnageQuantity,
  getTonnageQuantity,
  type Quantity,
} from '@/ui/format';

export interface Figure {
  label: string;
  value: string;
  unit?: string;
  /** Replaces the label, the value and the unit where the figure is the headline. */
  headline?: { label: string } & Partial<Quantity>;
  /** Set if a higher value than last time is progress. */
  measure?: (session: Session) => number;
}

const countReps = (session: Session) => computeRepCount(session.stepResults);

function listScoreFigures(session: Session): Figure[] {
  if (session.score === null) return [];
  const scoreFigure = { label: 'Score', ...getRepQuantity(session.score), measure: countReps };
  const { roundCount, extraRepCount } = computeSessionRounds(session);
  if (session.workoutFormat !== 'amrap' || roundCount === 0) return [scoreFigure];
  const unit = extraRepCount > 0 ? `+ ${formatCount(extraRepCount, 'rep')}` : undefined;
  return [
    { label: 'Rounds', value: formatNumber(roundCount), unit, measure: countReps },
    scoreFigure,
  ];
}

function listWorkoutFigures(session: Session, weightUnit: WeightUnit): Figure[] {
  const { tonnageKg, score, stepResults } = session;
  const repCount = countReps(session);
  const figures = listScoreFigures(session);
  if (tonnageKg > 0) {
    figures.push({
      label: 'Tonnage',
      ...getTonnageQuantity(tonnageKg, weightUnit),
      headline: { label: 'You moved', ...getShortTonnageQuantity(tonnageKg, weightUnit) },
      measure: (other) => other.tonnageKg,
    });
  }
  // The score of a Tabata or an AMRAP is its rep count.
  if (repCount > 0 && score === null) {
    figures.push({
      label: 'Reps',
      value: formatNumber(repCount),
      headline: { label: 'You did', ...getRepQuantity(repCount) },
      measure: countReps,
    });
  }
  const setsFigure = {
    label: session.workoutFormat === 'tabata' ? 'Rounds' : 'Sets',
    value: formatNumber(stepResults.filter(isSetDone).length),
  };
  return [...figures.slice(0, 1), getTimeFigure(session), setsFigure, ...figures.slice(1)];
}

function getTimeFigure({ activeSec }: Session): Figure {
  return { label: 'Time', value: formatClock(activeSec) };
}

function listOutdoorFigures(session: Session, { distanceUnit }: Profile): Figure[] {
  const { distanceM, activeSec } = session;
  if (!distanceM) return [getTimeFigure(session)];
  const sport = session.sport === 'cycling' ? 'cycling' : 'running';
  const rate = getRateQuantity(sport, computeSpeedMps(distanceM, activeSec * 1000), distanceUnit);
  return [
    { label: 'Distance', ...getDistanceQuantity(distanceM, distanceUnit) },
    getTimeFigure(session),
    { label: SPORT_TEXTS[sport].averageRateLabel, ...rate },
  ];
}

function listResultFigures(session: Session, profile: Profile): Figure[] {
  switch (session.kind) {
    case 'workout':
      return listWorkoutFigures(session, profile.weightUnit);
    case 'outdoor':
      return listOutdoorFigures(session, profile);
    case 'bubble':
      return [
        { label: 'Bubbles popped', value: formatNumber(session.score ?? 0) },
        getTimeFigure(session),
      ];
  }
}

/** Lists the figures of a session by importance. The first one is its headline. */
export function listSessionFigures(session: Session, profile: Profile): [Figure, ...Figure[]] {
  const [headline = getTimeFigure(session), ...figures] = listResultFigures(session, profile);
  const energyKcal = estimateEnergyKcal(session, profile.bodyWeightKg);
  if (energyKcal !== null)
    figures.push({ label: 'Est. energy', value: formatNumber(energyKcal), unit: 'kcal' });
  if (session.hrAvg !== null)
    figures.push({ label: 'Avg HR', value: String(session.hrAvg), unit: 'bpm' });
  return [headline, ...figures];
}
