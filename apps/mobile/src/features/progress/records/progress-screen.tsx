import { router, useLocalSearchParams } from 'expo-router';
import Medal from 'lucide-react-native/icons/medal';
import { useCallback } from 'react';

import { useLocalQuery, useProfile } from '@/data/hooks';
import { EmptyState } from '@/ui/empty-state';
import { formatPastDate, formatQuantity } from '@/ui/format';
import { NavigationHeader, TitleHeader } from '@/ui/header';
import { ListGroup, ListRow } from '@/ui/list-row';
import { MetricCard, QuantityText } from '@/ui/metric';
import { Screen } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { Row } from '@/ui/stack';
import { colors } from '@/ui/tokens';
import { describePerformance } from './describe-performance';
import { ProgressChart } from './progress-chart';
import { RecordsPreview } from './records-preview';

const SESSION_COUNT = 12;

/** The progress of a sport or a game. An exercise has a page of its own. */
export function ProgressScreen() {
  const { metric = '', subject = '' } = useLocalSearchParams<{
    metric?: string;
    subject?: string;
  }>();
  const profile = useProfile();
  const record = useLocalQuery(
    ['sessions'],
    useCallback((store) => store.performances.listSubjectRecords(subject), [subject]),
  ).find((candidate) => candidate.metric === metric);
  const performances = useLocalQuery(
    ['sessions'],
    useCallback(
      (store) => store.performances.listRecentPerformances(metric, subject, SESSION_COUNT),
      [metric, subject],
    ),
  );
  const [latest] = performances;
  const header = <NavigationHeader title="Progress" />;

  if (record === undefined || latest === undefined) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={Medal}
          color={colors.record}
          preview={<RecordsPreview />}
          title="No results yet"
          message="Finish a session to see your progress."
        />
      </Screen>
    );
  }

  const recordText = describePerformance(record, profile);
  const latestText = describePerformance(latest, profile);

  return (
    <Screen header={header}>
      <TitleHeader overline={recordText.metricLabel} title={recordText.label} />
      <Row align="stretch">
        <MetricCard
          label="Record"
          value={recordText.value}
          unit={recordText.unit}
          color={colors.record}
        />
        <MetricCard label="Latest" value={latestText.value} unit={latestText.unit} />
      </Row>
      <ProgressChart performances={performances} record={record} />
      <SectionHeader title="Sessions" />
      <ListGroup>
        {performances.map((performance) => {
          const text = describePerformance(performance, profile);
          const dateText = formatPastDate(new Date(performance.startedAtMs));
          return (
            <ListRow
              key={performance.sessionId}
              title={dateText}
              accessibilityLabel={`${dateText}: ${formatQuantity(text)}`}
              trailing={<QuantityText value={text.value} unit={text.unit} size="numberSmall" />}
              onPress={() => router.push(`/summary/${performance.sessionId}`)}
            />
          );
        })}
      </ListGroup>
    </Screen>
  );
}
