import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';

import { canEditSets, isAttempt } from '@fitness/domain/session-engine';

import { MetronomeToggle, PauseOverlay, VoiceToggle } from '@/components/hud';
import { describePosition } from '@/features/training/session/session-text';
import { hasSeveralSteps } from '@/features/training/session/set-groups';
import { useEndSession } from '@/features/training/session/use-end-session';
import { useVariantActions } from '@/features/training/variants/variant-controls';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { formatClock } from '@/ui/format';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Row } from '@/ui/stack';
import { useIsNarrowWindow } from '@/ui/use-is-narrow-window';
import { CameraSwitchRow } from './camera-toggle';
import { CountCorrection } from './count-correction';
import { RestAlertRow } from './rest-alert-row';
import type { SessionViewProps, SetViewProps, SheetOpener } from './view-props';

function SetControls({ runner, view }: SetViewProps) {
  const isNarrow = useIsNarrowWindow();

  function resumeAfter(type: 'previous' | 'skip'): void {
    runner.dispatch({ type });
    runner.dispatch({ type: 'resume' });
  }

  return (
    <Card>
      <CountCorrection runner={runner} view={view} />
      {hasSeveralSteps(runner.plan, view) && (
        <Row gap={10}>
          <Button
            label="Previous"
            icon={isNarrow ? undefined : SkipBack}
            isCompact
            isFlexible
            isDisabled={!view.canGoBack}
            onPress={() => resumeAfter('previous')}
          />
          <Button
            label="Skip"
            icon={isNarrow ? undefined : SkipForward}
            isCompact
            isFlexible
            isDisabled={!view.canSkip}
            onPress={() => resumeAfter('skip')}
          />
        </Row>
      )}
    </Card>
  );
}

export function PausedView({ runner, view, openSheet }: SessionViewProps & SheetOpener) {
  const { plan } = runner;
  const endSession = useEndSession(runner);
  const listVariantActions = useVariantActions(runner);
  const setView = view.phase === 'idle' || view.isSetTable ? null : view;

  return (
    <PauseOverlay
      caption={`${describePosition(plan, view)} · ${formatClock(view.activeSec)}`}
      onResume={() => runner.dispatch({ type: 'resume' })}
      onEnd={endSession}
    >
      {setView && <SetControls runner={runner} view={setView} />}
      <ListGroup>
        {setView &&
          listVariantActions(setView.upcomingStep).map(({ label, icon, onPress }) => (
            <ListRow key={label} title={label} icon={icon} trailing={false} onPress={onPress} />
          ))}
        {setView && canEditSets(plan) && (
          <ListRow
            title="Exercises and notes"
            icon={ListOrdered}
            onPress={() => openSheet({ kind: 'overview' })}
          />
        )}
        {setView && !canEditSets(plan) && !isAttempt(plan) && (
          <ListRow
            title="Swap exercise"
            icon={ArrowLeftRight}
            onPress={() => openSheet({ kind: 'swap', setId: setView.upcomingSet.id })}
          />
        )}
        {!isAttempt(plan) && <CameraSwitchRow runner={runner} view={view} />}
        {setView && <VoiceToggle />}
        {setView && <MetronomeToggle />}
      </ListGroup>
      {view.sets.some((set) => set.step.restSec > 0) && <RestAlertRow />}
    </PauseOverlay>
  );
}
