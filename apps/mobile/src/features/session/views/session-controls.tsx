import type { ComponentProps } from 'react';

import { HudControls } from '../../hud';
import type { SessionRunner } from '../session-runner';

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
