import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';

import { ONE_REP_MAX_REP_LIMIT } from '@fitness/domain/statistics';

import { useProfile } from '@/data/hooks';
import { describePerformance } from '@/features/progress/records/describe-performance';
import { ProgressChart } from '@/features/progress/records/progress-chart';
import { formatPastDate } from '@/ui/format';
import { ListGroup, ListRow } from '@/ui/list-row';
import { QuantityText } from '@/ui/metric';
import { Text } from '@/ui/text';
import { colors } from '@/ui/tokens';
import type { ExercisePage } from './read-exercise-page';

/** The records of an exercise, each of which opens its session, and a chart for each. */
export function ExerciseProgress({ progress }: Pick<ExercisePage, 'progress'>) {
  const profile = useProfile();
  return (
    <>
      <ListGroup>
        {progress.map(({ record }) => {
          const { metricLabel, value, unit } = describePerformance(record, profile);
          const dateText = formatPastDate(new Date(record.startedAtMs));
          return (
            <ListRow
              key={record.metric}
              icon={Trophy}
              iconColor={colors.record}
              title={metricLabel}
              subtitle={dateText}
              accessibilityLabel={`${metricLabel}: ${value} ${unit}, ${dateText}`}
              trailing={<QuantityText value={value} unit={unit} size="numberSmall" />}
              onPress={() => router.push(`/summary/${record.sessionId}`)}
            />
          );
        })}
      </ListGroup>
      {progress.map(({ record, performances }) => (
        <ProgressChart key={record.metric} record={record} performances={performances} />
      ))}
      <Text variant="caption">
        Warm-ups set no record.
        {progress.some(({ record }) => record.metric === 'oneRepMaxKg') &&
          ` The one-rep max is estimated by Epley’s formula, from up to ${ONE_REP_MAX_REP_LIMIT} reps of a set.`}
      </Text>
    </>
  );
}
