import type { WeightUnit } from '@fitness/domain/common';
import type { ChangeReason, Prescription, RunChange, TrackChange } from '@fitness/domain/plans';

import { formatCount, formatWeight } from '@/ui/format';

const REASON_TEXTS: Record<ChangeReason, string> = {
  met: 'You met every target',
  'met-once': 'Meet this target once more to move up',
  'met-twice': 'You met the target twice',
  short: 'Not every set was complete',
  'short-twice': 'Two sessions in a row were short of the target',
  shallow: 'The reps were short of the full range',
  missed: 'The sets ended well before the target',
  'too-easy': 'You found it too easy',
  'too-hard': 'You found it too hard',
  'weekly-limit': 'Held, so that your week grows gently',
  hardest: 'This is the highest step of the plan',
  'variant-changed': 'You changed to this variant',
  break: 'You took a break',
  test: 'From your test',
};

const RUN_REASON_TEXTS: Record<ChangeReason, string> = {
  ...REASON_TEXTS,
  missed: 'The run ended before its last interval',
  'met-once': 'Finish this run once more to move up',
  'met-twice': 'You finished this run twice',
  hardest: 'You run without a break now. Keep going until you reach 5 km',
};

export interface ChangeDescription {
  title: string;
  detail: string;
  reason: string;
  direction: 'harder' | 'easier' | 'same';
}

export function hasChanged({ before, after }: TrackChange): boolean {
  return (
    before.exercise !== after.exercise ||
    before.target !== after.target ||
    before.weightKg !== after.weightKg
  );
}

/** "8 reps", "25 s" or "8 × 22.5 kg". */
function describePrescription(
  { track }: TrackChange,
  { target, weightKg }: Prescription,
  unit: WeightUnit,
): string {
  if (track.range.unit === 'seconds') return `${target} s`;
  return weightKg === null
    ? formatCount(target, 'rep')
    : `${target} × ${formatWeight(weightKg, unit)}`;
}

/** "7 reps, up from 6" or "5 reps, in place of knee push-up". */
export function describeChange(change: TrackChange, unit: WeightUnit): string {
  const { before, after, reason } = change;
  const afterText = describePrescription(change, after, unit);
  if (reason === 'test') return afterText;
  if (before.exercise !== after.exercise)
    return `${afterText}, in place of ${before.exercise.name.toLowerCase()}`;
  const direction = getDirection(change);
  if (direction === 'same') return `${afterText} again`;
  const beforeText =
    before.weightKg === null ? before.target : describePrescription(change, before, unit);
  return `${afterText}, ${direction === 'harder' ? 'up' : 'down'} from ${beforeText}`;
}

function convertToDirection(difference: number): ChangeDescription['direction'] {
  if (difference === 0) return 'same';
  return difference > 0 ? 'harder' : 'easier';
}

function getDirection({ track, before, after }: TrackChange): ChangeDescription['direction'] {
  return convertToDirection(
    track.exercises.indexOf(after.exercise) - track.exercises.indexOf(before.exercise) ||
      (after.weightKg ?? 0) - (before.weightKg ?? 0) ||
      after.target - before.target,
  );
}

export function describeTrackChange(change: TrackChange, unit: WeightUnit): ChangeDescription {
  return {
    title: change.after.exercise.name,
    detail: describeChange(change, unit),
    reason: REASON_TEXTS[change.reason],
    direction: change.reason === 'test' ? 'same' : getDirection(change),
  };
}

export function describeRunChange({
  beforeMinutes,
  afterMinutes,
  reason,
}: RunChange): ChangeDescription {
  const direction = convertToDirection(afterMinutes - beforeMinutes);
  const suffixes = {
    same: ' again',
    harder: `, up from ${beforeMinutes}`,
    easier: `, down from ${beforeMinutes}`,
  };
  return {
    title: 'Running',
    detail: `${afterMinutes} min${suffixes[direction]}`,
    reason: RUN_REASON_TEXTS[reason],
    direction,
  };
}
