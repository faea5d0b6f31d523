import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useCallback, useState } from 'react';

import { getWeek, shiftPeriod } from '@fitness/domain/statistics';

import { SyncNotices } from '@/components/sync';
import { useAccount } from '@/data/account/account-context';
import { useLocalQuery, useProfile, useSetting } from '@/data/hooks';
import type { Setting } from '@/data/store/settings';
import { useIsHistoryDownloading } from '@/data/sync/sync-hooks';
import { LatestAnalysis } from '@/features/progress/analysis/latest-analysis';
import { NoSessionsState } from '@/features/progress/history/no-sessions-state';
import { SessionRow } from '@/features/progress/history/session-row';
import { RecordRow } from '@/features/progress/records/record-row';
import { TitleHeader } from '@/ui/header';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { SegmentedControl } from '@/ui/segmented-control';
import { Skeleton } from '@/ui/skeleton';
import { useNow } from '@/utilities/use-now';
import { chooseDefaultMeasureId, createMeasures, type MeasureId } from './measures';
import { MuscleSetsCard } from './muscle-sets-card';
import { readWeekStatistics } from './read-week-statistics';
import { StatsPreview } from './stats-preview';
import { TrendCard } from './trend-card';
import { WeekCard } from './week-card';
import { WeekSwitcher } from './week-switcher';
import { ZonesCard } from './zones-card';

const MEASURE_IDS: MeasureId[] = ['reps', 'tonnage', 'minutes', 'distance'];
const MEASURE_SETTING: Setting<MeasureId | null> = { key: 'stats.measure', defaultValue: null };

export function StatsScreen() {
  const { sync } = useAccount();
  const profile = useProfile();
  const { firstWeekday } = profile;
  const isHistoryDownloading = useIsHistoryDownloading();
  const now = useNow();
  const [weekOffset, setWeekOffset] = useState(0);
  const [chosenMeasureId, setChosenMeasureId] = useSetting(MEASURE_SETTING);
  const statistics = useLocalQuery(
    ['sessions'],
    useCallback(
      (store) =>
        readWeekStatistics(store, shiftPeriod(getWeek(now, firstWeekday), weekOffset), now),
      [now, firstWeekday, weekOffset],
    ),
  );
  const { hasSessions, firstSessionStart, totals, weeklyTotals, sessions, records } = statistics;

  if (!hasSessions) {
    return (
      <Screen header={<TitleHeader title="Stats" />} onRefresh={sync.syncNow}>
        <SyncNotices />
        {isHistoryDownloading ? <Skeleton /> : <NoSessionsState preview={<StatsPreview />} />}
      </Screen>
    );
  }

  const measures = createMeasures(profile);
  const measureId = chosenMeasureId ?? chooseDefaultMeasureId(weeklyTotals);
  const header = (
    <TitleHeader title="Stats">
      <WeekSwitcher
        week={totals.period}
        hasPrevious={firstSessionStart !== null && firstSessionStart < totals.period.start}
        hasNext={weekOffset < 0}
        onShift={(weekCount) => setWeekOffset(weekOffset + weekCount)}
      />
    </TitleHeader>
  );
  return (
    <Screen header={header} onRefresh={sync.syncNow}>
      <SyncNotices />
      <SegmentedControl
        label="Measure"
        options={MEASURE_IDS.map((value) => ({ value, label: measures[value].label }))}
        value={measureId}
        onChange={setChosenMeasureId}
      />
      <WeekCard statistics={statistics} measure={measures[measureId]} weekOffset={weekOffset} />
      <TrendCard weeklyTotals={weeklyTotals} measure={measures[measureId]} />
      <MuscleSetsCard setCounts={statistics.muscleSetCounts} />
      <ZonesCard hrZoneSec={totals.hrZoneSec} />
      <LatestAnalysis />

      <SectionHeader
        title="Sessions"
        detail="Full history"
        onPress={() => router.push('/history')}
      />
      <ListGroup>
        {sessions.map((session) => (
          <SessionRow key={session.id} session={session} />
        ))}
        {sessions.length === 0 && (
          <ListRow
            title="Nothing in this week"
            subtitle="Earlier sessions are in your full history"
          />
        )}
      </ListGroup>

      {records.length > 0 && (
        <>
          <SectionHeader
            title="Personal records"
            detail="See all"
            onPress={() => router.push('/records')}
          />
          <ListGroup>
            {records.map((record) => (
              <RecordRow key={`${record.metric}/${record.subject}`} record={record} />
            ))}
          </ListGroup>
        </>
      )}
      <ListGroup>
        <ListRow
          icon={Dumbbell}
          title="Exercises"
          subtitle="How to, history and records"
          onPress={() => router.push('/exercises')}
        />
      </ListGroup>
    </Screen>
  );
}
