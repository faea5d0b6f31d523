import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasEnded } from '@fitness/domain/session-engine';

import { colors } from '@/ui/tokens';
import { CameraSession } from './camera-session';
import { useCoach } from './coach/use-coach';
import { FreeTrainingSession } from './free/free-training-session';
import type { SessionRunner } from './session-runner';
import { SessionSheet, type SheetRequest } from './sheets/session-sheet';
import { SetTableSession } from './table/set-table-session';
import { useSessionLifecycle } from './use-session-lifecycle';
import { PausedView } from './views/paused-view';

export function ActiveSession({ runner }: { runner: SessionRunner }) {
  const view = useSessionLifecycle(runner);
  const coach = useCoach(runner);
  // A sheet belongs to the session and not to a view, so it stays open when a set or a rest ends.
  const [sheet, setSheet] = useState<SheetRequest | null>(null);
  if (hasEnded(view)) return <View style={styles.screen} />;

  const props = { runner, openSheet: setSheet };
  const isPaused = view.status === 'paused';

  function renderSession() {
    if (view.isRecognizing) return <FreeTrainingSession {...props} view={view} />;
    if (view.phase === 'idle' || view.isSetTable)
      return !isPaused && <SetTableSession {...props} view={view} />;
    return <CameraSession {...props} view={view} coach={coach} isSheetOpen={sheet !== null} />;
  }

  return (
    <View style={styles.screen}>
      {renderSession()}
      {isPaused && <PausedView {...props} view={view} />}
      {sheet && (
        <SessionSheet {...props} view={view} request={sheet} onClose={() => setSheet(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
