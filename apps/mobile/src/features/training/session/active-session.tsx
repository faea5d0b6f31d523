import Check from 'lucide-react-native/icons/check';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasEnded } from '@fitness/domain/session-engine';

import { useCancellationText } from '@/features/training/attempt-hooks';
import { EmptyState } from '@/ui/empty-state';
import { useShowToast } from '@/ui/toast';
import { colors } from '@/ui/tokens';
import { CameraSession } from './camera-session';
import { useCoach } from './coach/use-coach';
import { FreeTrainingSession } from './free/free-training-session';
import type { SessionRunner } from './session-runner';
import { SessionSheet, type SheetRequest } from './sheets/session-sheet';
import { SetTableSession } from './table/set-table-session';
import { useSessionLifecycle } from './use-session-lifecycle';
import { PausedView } from './views/paused-view';

interface ActiveSessionProps {
  runner: SessionRunner;
  /** Called once the session has ended and the user is entering nothing for a set. */
  onEnd: () => void;
}

export function ActiveSession({ runner, onEnd }: ActiveSessionProps) {
  const view = useSessionLifecycle(runner);
  const coach = useCoach(runner);
  const showToast = useShowToast();
  useCancellationText(runner.plan.competitionId, (text) => {
    showToast(text, 'error');
    coach.offerCue({ text, kind: 'instruction' });
  });
  // A sheet belongs to the session and not to a view, so it stays open when a set or a rest ends.
  const [sheet, setSheet] = useState<SheetRequest | null>(null);
  const isEnteringSet = sheet?.kind === 'set' || sheet?.kind === 'weight';
  const isOver = hasEnded(view) && !(view.status === 'finished' && isEnteringSet);
  const handleEnd = useEffectEvent(onEnd);
  useEffect(() => {
    if (isOver) handleEnd();
  }, [isOver]);
  if (isOver) return <View style={styles.screen} />;

  const props = { runner, openSheet: setSheet };
  const isPaused = view.status === 'paused';

  function renderSession() {
    if (hasEnded(view))
      return (
        <EmptyState icon={Check} title="Workout complete" message="Save this set to finish." />
      );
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
