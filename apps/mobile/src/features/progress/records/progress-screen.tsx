import { router, useLocalSearchParams } from 'expo-router';
import Medal from 'lucide-react-native/icons/medal';
import { useCallback } from 'react';

import { useLocalQuery, useProfile } from '@/data/hooks';
import type { LocalStore } from '@/data/store/local-store';
import { Card } from '@/ui/card';
import { ColumnChart } from '@/ui/column-chart';
import { EmptyState } from '@/ui/empty-state';
import { formatCount, formatDayAndMonth, formatPastDate, formatQuantity } from '@/ui/format';
import { NavigationHeader, TitleHeader } from '@/ui/header';
import { ListGroup, ListRow } from '@/ui/list-row';
import { MetricCard, QuantityText } from '@/ui/metric';
import { Screen } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors } from '@/ui/tokens';
import { describePerformance } from './describe-performance';

const listPersonalRecords = (store: LocalStore) => store.performances.listPersonalRecords();

const SESSION_COUNT = 12;

export function ProgressScreen() {
  const { metric = '', subject = '' } = useLocalSearchParams<{
    metric?: string;
    subject?: string;
  }>();
  const profile = useProfile();
  const records = useLocalQuery(['sessions'], listPersonalRecords);
  const performances = useLocalQuery(
    ['sessions'],
    useCallback(
      (store) => store.performances.listRecentPerformances(metric, subject, SESSION_COUNT),
      [metric, subject],
    ),
  );
  const record = records.find(
    (candidate) => candidate.metric === metric && candidate.subject === subject,
  );
  const [latest] = performances;
  const header = <NavigationHeader title="Progress" />;

  if (record === undefined || latest === undefined) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={Medal}
          color={colors.record}
          title="No results yet"
          message="Finish a session with this exercise to see your progress."
        />
      </Screen>
    );
  }

  const recordText = describePerformance(record, profile);
  const latestText = describePerformance(latest, profile);
  const columns = [...performances].reverse().map((performance, index) => ({
    value: performance.value,
    description: `${formatDayAndMonth(new Date(performance.startedAtMs))}: ${formatQuantity(describePerformance(performance, profile))}`,
    axisLabel:
      (performances.length - 1 - index) % 3 === 0
        ? formatDayAndMonth(new Date(performance.startedAtMs))
        : undefined,
    color: performance.sessionId === record.sessionId ? colors.record : colors.accent,
  }));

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
      {performances.length > 1 && (
        <Card>
          <Text variant="label">Last {formatCount(performances.length, 'session')}</Text>
          <ColumnChart label={recordText.metricLabel} columns={columns} height={120} />
        </Card>
      )}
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
