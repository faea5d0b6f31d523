import { formatCount } from '../common/numbers';
import type { Analysis } from './analysis';
import { findFasterPace, findRisingLift, findStalledLift } from './bests';
import type { AnalysisRequest } from './endpoints';
import {
  type Advice,
  getWeeklyTotals,
  joinPhrases,
  PRIORITIES,
  REPEAT_LAST_SESSION,
} from './finding';
import { formatMeasure, listMeasures, type Measure } from './measures';
import {
  findLowerHeartRate,
  findNeglectedMuscleGroups,
  findReadinessForNextLevel,
} from './patterns';
import { listTrendFindings } from './trend';

const DEFAULT_ADVICE: Advice = {
  text: 'keep the same rhythm',
  nextStep: REPEAT_LAST_SESSION,
  priority: PRIORITIES.none,
};

function describeTotal({ name, value, unit }: Measure): string {
  if (name === 'sessions') return formatCount(value, 'session');
  if (name === 'reps') return formatCount(value, 'rep');
  if (name === 'active time') return formatCount(value, 'active minute');
  return name === 'tonnage' ? `${formatMeasure(value, unit)} lifted` : formatMeasure(value, unit);
}

function describeCurrentWeek(request: AnalysisRequest): string {
  if (getWeeklyTotals(request, 0).sessionCount === 0) return 'You have no session yet this week.';
  const totals = listMeasures(request, 0).filter(({ value }) => value > 0);
  return `This week so far: ${joinPhrases(totals.map(describeTotal), 'and')}.`;
}

/** Writes one sentence a line from fixed templates. The last line is the next step. */
export function writeAnalysis(request: AnalysisRequest): Pick<Analysis, 'text' | 'nextStep'> {
  const findings = [
    ...listTrendFindings(request),
    findRisingLift(request),
    findStalledLift(request),
    findFasterPace(request),
    findLowerHeartRate(request),
    findNeglectedMuscleGroups(request),
    findReadinessForNextLevel(request),
  ].filter((finding) => finding !== null);
  const advice = findings.reduce(
    (best, { advice = best }) => (advice.priority > best.priority ? advice : best),
    DEFAULT_ADVICE,
  );
  const sentences = findings.flatMap((finding) => finding.sentences);
  return {
    text: [describeCurrentWeek(request), ...sentences, `Next: ${advice.text}.`].join('\n'),
    nextStep: advice.nextStep,
  };
}
