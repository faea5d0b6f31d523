import { StyleSheet, View } from 'react-native';

import { getWeekday, getWeekStart, listWeekDays } from '@fitness/domain/plans';

import { useProfile } from '@/data/hooks';
import { useToday } from '@/features/plans/plan-hooks';
import { formatWeekday } from '@/features/plans/plan-text';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

interface WeekdayFieldProps {
  weekdays: readonly number[];
  onToggle: (weekday: number) => void;
}

export function WeekdayField({ weekdays, onToggle }: WeekdayFieldProps) {
  const weekStart = getWeekStart(useToday(), useProfile().firstWeekday);
  return (
    <Row gap={0} style={styles.row}>
      {listWeekDays(weekStart).map((day) => {
        const isSelected = weekdays.includes(getWeekday(day));
        const name = formatWeekday(day);
        return (
          <Touchable
            key={day}
            role="checkbox"
            label={name}
            aria-checked={isSelected}
            onPress={() => onToggle(getWeekday(day))}
            style={styles.target}
          >
            <View style={[styles.day, isSelected && styles.selected]}>
              <Text
                variant="captionStrong"
                color={isSelected ? colors.textOnColor : colors.text}
                maxFontSizeMultiplier={1.2}
              >
                {name.slice(0, 2)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.xs },
  target: { flex: 1, paddingHorizontal: 3 },
  day: {
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.medium,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accent },
});
