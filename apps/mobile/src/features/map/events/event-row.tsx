import { format } from 'date-fns/format';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { parseCalendarDate, type RunningEvent } from '@fitness/domain/events';

import { useProximityText } from '@/components/geography';
import { useProfile } from '@/data/hooks';
import { TouchableCard } from '@/ui/card';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, spacing, withOpacity } from '@/ui/tokens';
import { getStatusLabel } from './event-badge';
import { useToday } from './event-queries';
import { describeCourse, describeStart, describeStartTime } from './event-text';

function DateTile({ date, color }: { date: Date; color: string }) {
  return (
    <Column gap={0} style={[styles.tile, { backgroundColor: withOpacity(color, 0.14) }]}>
      <Text variant="label" color={color} allowFontScaling={false}>
        {format(date, 'MMM')}
      </Text>
      <Text variant="numberSmall" allowFontScaling={false}>
        {format(date, 'd')}
      </Text>
    </Column>
  );
}

export function EventRow({ event }: { event: RunningEvent }) {
  const { distanceUnit } = useProfile();
  const proximityText = useProximityText(event);
  const date = parseCalendarDate(event.date);
  const course = describeCourse(event.distanceKm, distanceUnit);
  const status = getStatusLabel(event);
  const dayName = event.date === useToday() ? 'Today' : format(date, 'EEE');
  const weekdayAndTime = [dayName, describeStartTime(event)].filter(Boolean).join(' ');

  return (
    <TouchableCard
      label={[event.title, describeStart(event), course, status, proximityText]
        .filter(Boolean)
        .join(', ')}
      style={styles.card}
      onPress={() => router.push(`/events/${event.id}`)}
    >
      <DateTile date={date} color={event.isCancelled ? colors.textMuted : colors.running} />
      <Column gap={0} isFlexible>
        <Text variant="bodyStrong" numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="caption">
          {course} · {weekdayAndTime}
        </Text>
        {(status ?? proximityText) && (
          <Text variant="caption">
            <Text variant="captionStrong" color={event.isCancelled ? colors.error : colors.accent}>
              {status}
            </Text>
            {status && proximityText && ' · '}
            {proximityText}
          </Text>
        )}
      </Column>
      <ChevronRight size={18} color={colors.textMuted} />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  tile: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.medium,
  },
});
