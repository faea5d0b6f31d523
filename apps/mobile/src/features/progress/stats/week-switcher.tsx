import { isSameMonth } from 'date-fns/isSameMonth';
import { isThisYear } from 'date-fns/isThisYear';
import { subDays } from 'date-fns/subDays';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import type { Period } from '@fitness/domain/statistics';

import { IconButton } from '@/ui/button';
import { formatDayAndMonth } from '@/ui/format';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii } from '@/ui/tokens';

/** "4–10 Jan", or "28 Dec – 3 Jan". */
function formatWeek({ start, end }: Period): string {
  const lastDay = subDays(end, 1);
  const firstDayText = isSameMonth(start, lastDay)
    ? `${start.getDate()}–`
    : `${formatDayAndMonth(start)} – `;
  return (
    firstDayText +
    formatDayAndMonth(lastDay) +
    (isThisYear(lastDay) ? '' : ` ’${lastDay.getFullYear() % 100}`)
  );
}

interface WeekSwitcherProps {
  week: Period;
  hasPrevious: boolean;
  hasNext: boolean;
  onShift: (weekCount: number) => void;
}

export function WeekSwitcher({ week, hasPrevious, hasNext, onShift }: WeekSwitcherProps) {
  return (
    <Row gap={0} style={styles.switcher}>
      <IconButton
        label="Previous week"
        isRepeatable
        icon={ChevronLeft}
        isDisabled={!hasPrevious}
        onPress={() => onShift(-1)}
      />
      <Text
        variant="captionStrong"
        aria-live="polite"
        maxFontSizeMultiplier={1.1}
        style={styles.label}
      >
        {formatWeek(week)}
      </Text>
      <IconButton
        label="Next week"
        isRepeatable
        icon={ChevronRight}
        isDisabled={!hasNext}
        onPress={() => onShift(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  switcher: { borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
  label: { marginHorizontal: -6, zIndex: 1, pointerEvents: 'none' },
});
