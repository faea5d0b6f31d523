import { format } from 'date-fns/format';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { getMonthRange, getMonthWeeks, parseCalendarDate } from '@fitness/domain/events';

import { useProfile } from '@/data/hooks';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { formatLongDate } from '@/ui/format';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, sizes, spacing, withOpacity } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

export interface DayMark {
  /** What a screen reader adds to the date. */
  description: string;
  color: string;
}

interface DayProps {
  date: string;
  today: string;
  mark: DayMark | undefined;
  isMuted: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function Day({ date, today, mark, isMuted, isSelected, onPress }: DayProps) {
  const day = parseCalendarDate(date);
  const textColor = mark?.color ?? (isMuted ? colors.textMuted : colors.text);
  return (
    <Touchable
      label={[formatLongDate(day), mark?.description].filter(Boolean).join(', ')}
      role="checkbox"
      aria-checked={isSelected}
      style={styles.cell}
      onPress={onPress}
    >
      <View
        style={[
          styles.disc,
          mark && { backgroundColor: withOpacity(mark.color, 0.16) },
          date === today && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <Text
          variant={mark || isSelected ? 'bodyStrong' : 'body'}
          color={isSelected ? colors.textOnColor : textColor}
          maxFontSizeMultiplier={1.2}
        >
          {day.getDate()}
        </Text>
        {mark && (
          <View
            style={[styles.dot, { backgroundColor: isSelected ? colors.textOnColor : mark.color }]}
          />
        )}
      </View>
    </Touchable>
  );
}

interface MonthCalendarProps {
  /** The month's first date. */
  month: string;
  today: string;
  marksByDate: ReadonlyMap<string, DayMark>;
  /** The side of today on which nothing can be marked. */
  mutedDays: 'past' | 'future';
  selectedDate: string | null;
  onMonthChange: (month: string) => void;
  /** Receives null when the selected day is pressed again. */
  onSelect: (date: string | null) => void;
}

export function MonthCalendar(props: MonthCalendarProps) {
  const { month, today, marksByDate, mutedDays, selectedDate, onMonthChange, onSelect } = props;
  const weeks = getMonthWeeks(month, useProfile().firstWeekday);
  const { lastDate } = getMonthRange(month);
  const moveMonth = (offset: number) => onMonthChange(getMonthRange(month, offset).firstDate);

  return (
    <Card style={styles.card}>
      <Row gap={spacing.sm} style={styles.header}>
        <Text role="heading" variant="numberSmall" style={styles.title}>
          {format(parseCalendarDate(month), 'MMMM yyyy')}
        </Text>
        <IconButton
          label="Previous month"
          isRepeatable
          icon={ChevronLeft}
          onPress={() => moveMonth(-1)}
        />
        <IconButton
          label="Next month"
          isRepeatable
          icon={ChevronRight}
          onPress={() => moveMonth(1)}
        />
      </Row>
      <Row gap={0} aria-hidden style={styles.weekdays}>
        {weeks[0]?.map((date) => (
          <Text key={date} variant="label" isCentered style={styles.weekday}>
            {format(parseCalendarDate(date), 'EEEEE')}
          </Text>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]} gap={0}>
          {week.map((date) =>
            date < month || date > lastDate ? (
              <View key={date} style={styles.cell} />
            ) : (
              <Day
                key={date}
                date={date}
                today={today}
                mark={marksByDate.get(date)}
                isMuted={mutedDays === 'past' ? date < today : date > today}
                isSelected={date === selectedDate}
                onPress={() => onSelect(date === selectedDate ? null : date)}
              />
            ),
          )}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.sm },
  header: { padding: spacing.xs, paddingLeft: spacing.md },
  title: { flex: 1, textTransform: 'uppercase' },
  weekday: { flex: 1 },
  weekdays: { paddingVertical: spacing.sm },
  cell: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  today: { borderWidth: 2, borderColor: colors.text },
  selected: { backgroundColor: colors.text },
  dot: { position: 'absolute', bottom: 3, width: 4, height: 4, borderRadius: radii.pill },
});
