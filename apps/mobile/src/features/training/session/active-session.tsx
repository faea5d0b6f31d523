import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasEnded } from '@fitness/domain/session-engine';

import { colors } from '@/ui/tokens';
import { CameraSession } from './camera-session';
import { useCoach } from './coach/use-coach';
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
  return (
    <View style={styles.screen}>
      {view.phase === 'idle' || view.isSetTable ? (
        !isPaused && <SetTableSession {...props} view={view} />
      ) : (
        <CameraSession {...props} view={view} coach={coach} isSheetOpen={sheet !== null} />
      )}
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
