import Check from 'lucide-react-native/icons/check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import { StyleSheet, View } from 'react-native';

import { type DayNumber, listWeekDays } from '@fitness/domain/plans';

import { formatWeekday } from '@/features/plans/plan-text';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, withOpacity } from '@/ui/tokens';

export function WeekdayLetters({ weekStart }: { weekStart: DayNumber }) {
  return (
    <Row gap={0} aria-hidden>
      {listWeekDays(weekStart).map((day) => (
        <Text key={day} variant="label" isCentered style={styles.cell}>
          {formatWeekday(day)[0]}
        </Text>
      ))}
    </Row>
  );
}

interface WeekStripProps {
  weekStart: DayNumber;
  today: DayNumber;
  doneDays: readonly DayNumber[];
  plannedDays: readonly DayNumber[];
  isRunning?: boolean;
}

function describeWeekDays({ weekStart, doneDays, plannedDays }: WeekStripProps): string {
  const listNames = (days: readonly DayNumber[]) =>
    listWeekDays(weekStart)
      .filter((day) => days.includes(day))
      .map(formatWeekday)
      .join(', ') || 'none';
  return `Done: ${listNames(doneDays)}. Planned: ${listNames(plannedDays)}`;
}

/** The days of one week: done, planned or free. */
export function WeekStrip(props: WeekStripProps) {
  const { weekStart, today, doneDays, plannedDays, isRunning } = props;
  const PlannedIcon = isRunning ? Footprints : Dumbbell;
  return (
    <Row gap={0} accessible role="img" aria-label={describeWeekDays(props)}>
      {listWeekDays(weekStart).map((day) => {
        const isPlanned = plannedDays.includes(day);
        const isDone = !isPlanned && doneDays.includes(day);
        const isToday = day === today;
        return (
          <View key={day} style={styles.cell}>
            <View
              style={[
                styles.day,
                isDone && styles.done,
                isPlanned && styles.planned,
                isToday && styles.today,
              ]}
            >
              {isDone && <Check size={18} color={colors.textOnColor} strokeWidth={2.75} />}
              {isPlanned && (
                <PlannedIcon size={16} color={isToday ? colors.text : colors.textMuted} />
              )}
              {!isDone && !isPlanned && <View style={styles.dot} />}
            </View>
          </View>
        );
      })}
    </Row>
  );
}

const OUTLINE_COLOR = withOpacity(colors.textMuted, 0.55);

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center' },
  day: {
    width: '86%',
    maxWidth: 42,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  done: { backgroundColor: colors.accent },
  planned: { borderWidth: 1, borderStyle: 'dashed', borderColor: OUTLINE_COLOR },
  today: { borderWidth: 2, borderStyle: 'solid', borderColor: colors.text },
  dot: { width: 4, height: 4, borderRadius: radii.pill, backgroundColor: OUTLINE_COLOR },
});
