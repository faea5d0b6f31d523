import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { getShownSet, isMeasuredByTime } from '@fitness/domain/session-engine';

import { useHudLayout } from '@/components/hud';
import { useProfile } from '@/data/hooks';
import { SessionControls } from '@/features/training/session/views/session-controls';
import type { SessionViewProps, SheetOpener } from '@/features/training/session/views/view-props';
import { describeSet } from '@/features/training/weights/describe-set';
import { Button } from '@/ui/button';
import type { Icon } from '@/ui/icon';
import { useIsNarrowWindow } from '@/ui/use-is-narrow-window';
import { TimerBar } from './timer-bar';

type TableControlsProps = SessionViewProps & SheetOpener;

interface MainAction {
  label: string;
  /** Replaces `label` in a narrow window. */
  shortLabel?: string;
  icon: Icon;
  onPress: () => void;
}

function useMainAction({ runner, view, openSheet }: TableControlsProps): MainAction {
  const { weightUnit } = useProfile();
  if (view.phase === 'idle') {
    return view.sets.length === 0
      ? { label: 'Add exercises', icon: Plus, onPress: () => openSheet({ kind: 'add-exercises' }) }
      : { label: 'Finish workout', icon: Check, onPress: () => runner.dispatch({ type: 'end' }) };
  }
  if (view.isTimerWaiting) {
    return {
      label: 'Start timer',
      icon: Play,
      onPress: () => runner.dispatch({ type: 'startTimer' }),
    };
  }
  const setId = view.upcomingSet.id;
  const logSet = () => runner.dispatch({ type: 'logSet', setId });
  if (isMeasuredByTime(runner.plan, view.upcomingStep))
    return { label: 'Finish set', icon: Check, onPress: logSet };
  const set = getShownSet(view.upcomingSet);
  return set.repCount === 0
    ? { label: 'Enter reps', icon: Plus, onPress: () => openSheet({ kind: 'set', setId }) }
    : {
        label: `Log ${describeSet(set, weightUnit)}`,
        shortLabel: 'Log set',
        icon: Check,
        onPress: logSet,
      };
}

/** The rest bar, the one main action, Pause and End. */
export function TableControls(props: TableControlsProps) {
  const { runner, view } = props;
  const { label, shortLabel = label, icon, onPress } = useMainAction(props);
  const { isLandscape } = useHudLayout();
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={[styles.controls, isLandscape && styles.landscape]}>
      {view.phase !== 'idle' && (
        <TimerBar runner={runner} view={view} style={isLandscape && styles.landscapeBar} />
      )}
      <View style={isLandscape && styles.landscapeButtons}>
        <SessionControls runner={runner}>
          <Button
            label={isNarrow ? shortLabel : label}
            accessibilityLabel={label}
            onPress={onPress}
            icon={isNarrow ? undefined : icon}
            variant="accent"
            isFlexible
          />
        </SessionControls>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 10 },
  landscape: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  landscapeBar: { flexGrow: 1 },
  landscapeButtons: { width: '52%', flexShrink: 1 },
});
