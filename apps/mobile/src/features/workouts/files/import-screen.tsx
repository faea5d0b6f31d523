import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FileDown from 'lucide-react-native/icons/file-down';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Watch from 'lucide-react-native/icons/watch';

import { EarlierImports } from '@/features/workouts/history-import/earlier-imports';
import { HistoryImportFlow } from '@/features/workouts/history-import/history-import-flow';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { NavigationHeader } from '@/ui/header';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import { ImportPreviewScreen } from './import-preview-screen';
import { ImportProgressScreen } from './import-progress-screen';
import { useFileImport } from './use-file-import';

const EXAMPLE_FILE =
  'name: Leg day\nexercises:\n  - Squat 3x10 @ 20 kg\n  - Rest 60 s\n  - Plank 45 s';

const HISTORY_SOURCES = [
  {
    icon: Dumbbell,
    title: 'Strong, Hevy or FitNotes',
    subtitle: 'The CSV export from their settings',
  },
  {
    icon: Watch,
    title: 'A watch or running app',
    subtitle: 'GPX, TCX or FIT, with route and heart rate',
  },
];

export function ImportScreen() {
  const { state, chooseFile, cancelReading, dismissHistory } = useFileImport();

  if (state.status === 'ready' && state.history) {
    return (
      <HistoryImportFlow
        fileName={state.fileName}
        preview={state.history}
        onChooseFile={chooseFile}
        onReviewWorkouts={state.workouts ? dismissHistory : undefined}
      />
    );
  }
  if (state.status === 'ready' && state.workouts) {
    return (
      <ImportPreviewScreen
        fileName={state.fileName}
        preview={state.workouts}
        onChooseFile={chooseFile}
      />
    );
  }
  if (state.status === 'reading') {
    return (
      <ImportProgressScreen
        icon={FileSearch}
        title="Reading your file"
        fileName={state.fileName}
        fraction={state.fraction}
        onCancel={cancelReading}
      />
    );
  }

  const buttonLabel = state.status === 'failed' ? 'Choose another file' : 'Choose a file';
  return (
    <Screen
      header={<NavigationHeader title="Import" />}
      footer={
        <Button label={buttonLabel} icon={FolderOpen} variant="accent" onPress={chooseFile} />
      }
    >
      {state.status === 'failed' ? (
        <EmptyState
          icon={FileX}
          color={colors.error}
          title="Nothing was imported"
          message={state.message}
        />
      ) : (
        <EmptyState
          icon={FileDown}
          isCompact
          title="Bring your workouts"
          message="Choose a .yml plan, your training history, or a .zip of them, up to 10 MB. You see a preview first."
        />
      )}
      <EarlierImports />
      <SectionHeader title="Your history" />
      <ListGroup>
        {HISTORY_SOURCES.map((source) => (
          <ListRow key={source.title} {...source} />
        ))}
      </ListGroup>
      <Card style={{ gap: spacing.sm }}>
        <Text variant="label">A plan can be this simple</Text>
        <Text selectable color={colors.accent} variant="bodyStrong">
          {EXAMPLE_FILE}
        </Text>
      </Card>
    </Screen>
  );
}
