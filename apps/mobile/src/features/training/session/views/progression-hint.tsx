import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import Repeat from 'lucide-react-native/icons/repeat';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { WeightUnit } from '@fitness/domain/common';
import { getExerciseKey } from '@fitness/domain/exercises';
import type { SessionHistory, SessionSet } from '@fitness/domain/session-engine';
import type { WeightProgression } from '@fitness/domain/weights';

import { useProfile } from '@/data/hooks';
import { formatDayAndMonth, formatWeight } from '@/ui/format';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, sizes } from '@/ui/tokens';

const DAYS_PER_WEEK = 7;

function describeDay(date: Date): string {
  const dayCount = differenceInCalendarDays(new Date(), date);
  if (dayCount <= 1) return dayCount <= 0 ? 'earlier today' : 'yesterday';
  return `on ${dayCount < DAYS_PER_WEEK ? format(date, 'EEEE') : formatDayAndMonth(date)}`;
}

function describeProgression({ kind, sets, startedAt }: WeightProgression, unit: WeightUnit) {
  const day = describeDay(new Date(startedAt));
  const changesKg = sets.map((set) => (set.weightKg ?? 0) - (set.previousWeightKg ?? 0));
  const changeKg = changesKg.find((value) => value !== 0);
  if (kind === 'repeat' || changeKg === undefined) {
    return { headline: 'Same weight.', reason: `It is what you lifted ${day}.` };
  }
  const change = formatWeight(Math.abs(changeKg), unit);
  const repCounts = [...new Set(sets.map((set) => set.repCount))];
  const work = repCounts.length === 1 ? `all ${sets.length} × ${repCounts[0]}` : 'every set';
  return {
    headline: changeKg > 0 ? `Up ${change}.` : `${change} less assistance.`,
    reason: `You made ${work} ${day}.`,
  };
}

interface ProgressionHintProps {
  history: SessionHistory;
  set: SessionSet;
  style?: StyleProp<ViewStyle>;
}

/** Says why `set` has a weight other than the planned one. It renders nothing otherwise. */
export function ProgressionHint({ history, set, style }: ProgressionHintProps) {
  const { weightUnit } = useProfile();
  const progression = history[getExerciseKey(set.step)]?.progression;
  if (!progression || !set.isLoadSuggested) return null;
  const isAdvance = progression.kind === 'advance';
  if (!isAdvance && (set.load?.weightKg ?? null) === set.step.plannedWeightKg) return null;

  const { headline, reason } = describeProgression(progression, weightUnit);
  const Icon = isAdvance ? TrendingUp : Repeat;
  return (
    <Row gap={10} style={style}>
      <Icon size={sizes.icon} color={isAdvance ? colors.accent : colors.textMuted} />
      <Text variant="caption" style={styles.text}>
        <Text variant="captionStrong">{headline}</Text> {reason}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
