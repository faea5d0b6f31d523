import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';

import { MetronomeToggle, PauseOverlay, VoiceToggle } from '@/components/hud';
import { describePosition } from '@/features/training/session/session-text';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { formatClock } from '@/ui/format';
import { ListGroup } from '@/ui/list-row';
import { Row } from '@/ui/stack';
import { CountCorrection } from './count-correction';
import type { SessionViewProps } from './view-props';

export function PausedView({ runner, view }: SessionViewProps) {
  function resumeAfter(type: 'previous' | 'skip'): void {
    runner.dispatch({ type });
    runner.dispatch({ type: 'resume' });
  }

  return (
    <PauseOverlay
      caption={`${describePosition(runner.plan, view.stepIndex)} · ${formatClock(view.activeSec)}`}
      onResume={() => runner.dispatch({ type: 'resume' })}
      onEnd={() => runner.dispatch({ type: 'end' })}
    >
      <Card>
        <CountCorrection runner={runner} view={view} />
        {runner.plan.workout !== null && (
          <Row gap={10}>
            <Button
              label="Previous"
              icon={SkipBack}
              isCompact
              isFlexible
              isDisabled={!view.canGoBack}
              onPress={() => resumeAfter('previous')}
            />
            <Button
              label="Skip"
              icon={SkipForward}
              isCompact
              isFlexible
              onPress={() => resumeAfter('skip')}
            />
          </Row>
        )}
      </Card>
      <ListGroup>
        <VoiceToggle />
        <MetronomeToggle />
      </ListGroup>
    </PauseOverlay>
  );
}
