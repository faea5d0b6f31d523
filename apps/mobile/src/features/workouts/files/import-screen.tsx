import FileDown from 'lucide-react-native/icons/file-down';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { NavigationHeader } from '@/ui/header';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';
import { ImportPreviewScreen } from './import-preview-screen';
import { useFileImport } from './use-file-import';

const EXAMPLE_FILE =
  'name: Leg day\nexercises:\n  - Squat 3x10 @ 20 kg\n  - Rest 60 s\n  - Plank 45 s';

function ProgressBar({ fraction }: { fraction: number }) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Reading the file"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.progress, { width: `${percent}%` }]} />
    </View>
  );
}

export function ImportScreen() {
  const { state, chooseFile, cancelReading } = useFileImport();
  const header = <NavigationHeader title="Import" />;

  if (state.status === 'ready') {
    return (
      <ImportPreviewScreen
        fileName={state.fileName}
        preview={state.preview}
        onChooseFile={chooseFile}
      />
    );
  }
  if (state.status === 'reading') {
    return (
      <Screen header={header} footer={<Button label="Cancel" onPress={cancelReading} />}>
        <EmptyState icon={FileSearch} title="Reading your file" message={state.fileName}>
          <ProgressBar fraction={state.fraction} />
        </EmptyState>
      </Screen>
    );
  }

  const buttonLabel = state.status === 'failed' ? 'Choose another file' : 'Choose a file';
  return (
    <Screen
      header={header}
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
          title="Bring your workouts"
          message="Choose a .yml file from another training app, or a .zip of them, up to 10 MB. You see a preview first."
        />
      )}
      <Card style={{ gap: spacing.sm }}>
        <Text variant="label">A file can be this simple</Text>
        <Text selectable color={colors.accent} variant="bodyStrong">
          {EXAMPLE_FILE}
        </Text>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
  progress: { minWidth: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.accent },
});
