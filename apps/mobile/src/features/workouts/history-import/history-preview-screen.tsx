import CopyCheck from 'lucide-react-native/icons/copy-check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useMemo, useState } from 'react';

import type { WeightUnit } from '@fitness/domain/common';
import {
  type DateOrder,
  findNewHistory,
  findOpenQuestions,
  type History,
  type HistoryPreview,
  type ImportChoices,
  summarizeHistory,
} from '@fitness/domain/history-files';
import type { OutdoorSport } from '@fitness/domain/routes';

import { SyncNotices } from '@/components/sync';
import { useLocalQuery } from '@/data/hooks';
import type { LocalStore } from '@/data/store/local-store';
import { useIsHistoryDownloading } from '@/data/sync/sync-hooks';
import { ExerciseMatchesRow } from '@/features/workouts/files/exercise-matches';
import { WeightUnitChoice } from '@/features/workouts/files/weight-unit-choice';
import { Button, IconButton } from '@/ui/button';
import { formatCount, formatNumber } from '@/ui/format';
import { NavigationHeader, TitleHeader } from '@/ui/header';
import { ListGroup } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { colors } from '@/ui/tokens';
import { EntryListRow } from './entry-list-row';
import { HistoryTotalsCard } from './history-totals-card';
import { DateOrderChoice, SportChoice } from './question-cards';

const listSessionIdentities = (store: LocalStore) => store.imports.listSessionIdentities();

interface HistoryPreviewScreenProps {
  fileName: string;
  preview: HistoryPreview;
  onImport: (history: History, choices: ImportChoices) => void;
  onChooseFile: () => void;
  /** Set if the same zip also holds workouts. */
  onReviewWorkouts?: () => void;
}

export function HistoryPreviewScreen({
  fileName,
  preview: { history, exercises },
  onImport,
  onChooseFile,
  onReviewWorkouts,
}: HistoryPreviewScreenProps) {
  const storedSessions = useLocalQuery(['sessions'], listSessionIdentities);
  // A session that is yet to arrive could not be recognised as a duplicate.
  const isHistoryDownloading = useIsHistoryDownloading();
  const [weightUnit, setWeightUnit] = useState<WeightUnit | null>(null);
  const [chosenDateOrder, setDateOrder] = useState<DateOrder | null>(null);
  const [sport, setSport] = useState<OutdoorSport | null>(null);
  const [exercisesByName, setExercisesByName] = useState(
    () => new Map(exercises.map(({ name, exercise }) => [name, exercise])),
  );
  const dateOrder = chosenDateOrder ?? 'dayFirst';

  const { newHistory, summary, questions } = useMemo(() => {
    const newHistory = findNewHistory(history, dateOrder, storedSessions);
    return {
      newHistory,
      summary: summarizeHistory(newHistory, dateOrder),
      questions: findOpenQuestions(newHistory),
    };
  }, [history, dateOrder, storedSessions]);
  const { ambiguousStart } = useMemo(() => findOpenQuestions(history), [history]);
  const { unitlessSet, hasUnstatedSport } = questions;
  const knownCount = history.sessions.length + history.activities.length - summary.sessionCount;
  const hasNewSessions = summary.sessionCount > 0;

  function renderFooter() {
    if (!hasNewSessions) {
      const label = onReviewWorkouts ? 'Next: workouts' : 'Choose another file';
      return <Button label={label} variant="accent" onPress={onReviewWorkouts ?? onChooseFile} />;
    }
    if (unitlessSet && weightUnit === null)
      return <Button label="Choose kg or lb first" isDisabled onPress={onChooseFile} />;
    if (ambiguousStart && chosenDateOrder === null)
      return <Button label="Choose the date first" isDisabled onPress={onChooseFile} />;
    return (
      <Button
        label={`Import ${formatCount(summary.sessionCount, 'session')}`}
        variant="accent"
        isDisabled={isHistoryDownloading}
        onPress={() =>
          onImport(newHistory, {
            weightUnit: weightUnit ?? 'kg',
            dateOrder,
            sport,
            exercisesByName,
          })
        }
      />
    );
  }

  const header = (
    <NavigationHeader title="Import">
      {hasNewSessions && (
        <IconButton label="Choose another file" icon={FolderOpen} onPress={onChooseFile} />
      )}
    </NavigationHeader>
  );
  return (
    <Screen header={header} footer={renderFooter()}>
      <TitleHeader
        overline={fileName}
        title={
          hasNewSessions ? `${formatCount(summary.sessionCount, 'session')} found` : 'Nothing new'
        }
      />
      <SyncNotices />
      {hasNewSessions && <HistoryTotalsCard summary={summary} />}
      {knownCount > 0 && (
        <Notice
          icon={CopyCheck}
          color={colors.rest}
          message={`${formatCount(knownCount, 'session is', 'sessions are')} already in your history and left out.`}
        />
      )}
      {unitlessSet && (
        <WeightUnitChoice
          value={weightUnit}
          onChange={setWeightUnit}
          example={`${formatNumber(unitlessSet.weight, 2)} for ${unitlessSet.exerciseName}`}
        />
      )}
      {ambiguousStart && (
        <DateOrderChoice example={ambiguousStart} value={chosenDateOrder} onChange={setDateOrder} />
      )}
      {hasUnstatedSport && <SportChoice value={sport} onChange={setSport} />}
      <ListGroup>
        {summary.setCount > 0 && (
          <ExerciseMatchesRow
            matches={exercisesByName}
            onChange={(name, exercise) =>
              setExercisesByName(new Map(exercisesByName).set(name, exercise))
            }
          />
        )}
        {history.skippedEntries.length > 0 && (
          <EntryListRow kind="skipped" entries={history.skippedEntries} />
        )}
        {history.adjustedEntries.length > 0 && (
          <EntryListRow kind="adjusted" entries={history.adjustedEntries} />
        )}
      </ListGroup>
    </Screen>
  );
}
