import type { ComponentProps } from 'react';

import { HudControls } from '@/components/hud';
import type { SessionRunner } from '@/features/training/session/session-runner';

type SessionControlsProps = { runner: SessionRunner } & Pick<
  ComponentProps<typeof HudControls>,
  'tone' | 'children'
>;

export function SessionControls({ runner, ...props }: SessionControlsProps) {
  return (
    <HudControls
      {...props}
      onTogglePause={() => runner.dispatch({ type: 'pause' })}
      onEnd={() => runner.dispatch({ type: 'end' })}
    />
  );
}
