import { StyleSheet } from 'react-native';

import { parseCalendarDate, type RunningEvent } from '@fitness/domain/events';

import { useProfile } from '@/data/hooks';
import { Card } from '@/ui/card';
import { formatDayAndMonth, formatNumber } from '@/ui/format';
import { Metric } from '@/ui/metric';
import { colors } from '@/ui/tokens';
import { useIsNarrowWindow } from '@/ui/use-is-narrow-window';
import { describeStartTime, getCourseQuantity } from './event-text';

/** The distance, the start and the number of runners, side by side. */
export function EventFacts({ event, isOnSurface }: { event: RunningEvent; isOnSurface?: boolean }) {
  const { distanceUnit } = useProfile();
  const size = useIsNarrowWindow() ? 'numberSmall' : 'number';
  const start = describeStartTime(event) ?? formatDayAndMonth(parseCalendarDate(event.date));
  return (
    <Card style={[styles.card, isOnSurface && styles.raisedCard]}>
      <Metric size={size} label="Distance" {...getCourseQuantity(event.distanceKm, distanceUnit)} />
      <Metric size={size} label="Start" value={start} />
      <Metric size={size} label="Runners" value={formatNumber(event.participantCount)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  raisedCard: { backgroundColor: colors.surfaceRaised },
});
