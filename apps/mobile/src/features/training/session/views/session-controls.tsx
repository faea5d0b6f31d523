import type { ComponentProps } from 'react';

import { canPause } from '@fitness/domain/session-engine';

import { HudControls } from '@/components/hud';
import type { SessionRunner } from '@/features/training/session/session-runner';
import { useEndSession } from '@/features/training/session/use-end-session';

type SessionControlsProps = { runner: SessionRunner } & Pick<
  ComponentProps<typeof HudControls>,
  'tone' | 'children'
>;

export function SessionControls({ runner, ...props }: SessionControlsProps) {
  const endSession = useEndSession(runner);
  const pauseSession = () => runner.dispatch({ type: 'pause' });
  return (
    <HudControls
      {...props}
      onTogglePause={canPause(runner.plan) ? pauseSession : undefined}
      onEnd={endSession}
    />
  );
}
