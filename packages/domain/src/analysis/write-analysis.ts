import { roundToDecimals } from '../common/numbers';
import { convertFromMetres } from '../common/units';
import type { AnalysisRequest } from './endpoints';
import { formatAmount, getWeeklyTotals, joinPhrases } from './finding';
import {
  findLowerHeartRate,
  findNeglectedMuscleGroups,
  findReadinessForNextLevel,
} from './patterns';
import { findTrend } from './trend';

function describeCurrentWeek(request: AnalysisRequest): string {
  const { sessionCount, repCount, distanceM, activeMinutes } = getWeeklyTotals(request, 0);
  if (sessionCount === 0) return 'You have no session yet this week.';
  const { distanceUnit } = request;
  const distance = roundToDecimals(convertFromMetres(distanceM, distanceUnit), 1);
  const phrases = [
    formatAmount(sessionCount, 'session'),
    ...(repCount > 0 ? [formatAmount(repCount, 'rep')] : []),
    ...(distance > 0 ? [formatAmount(distance, distanceUnit, distanceUnit)] : []),
    ...(activeMinutes > 0 ? [formatAmount(activeMinutes, 'active minute')] : []),
  ];
  return `This week so far: ${joinPhrases(phrases, 'and')}.`;
}

/** Writes a few sentences from fixed templates. The last one is the one thing to do next. */
export function writeAnalysisText(request: AnalysisRequest): string {
  const findings = [
    findTrend(request),
    findLowerHeartRate(request),
    findNeglectedMuscleGroups(request),
    findReadinessForNextLevel(request),
  ].filter((finding) => finding !== null);
  const { advice } = findings.reduce((best, finding) =>
    finding.priority > best.priority ? finding : best,
  );
  return `${describeCurrentWeek(request)} ${findings.map(({ sentence }) => sentence).join(' ')}\nNext: ${advice}.`;
}
