import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { Button, IconButton } from '@/ui/button';
import type { Icon } from '@/ui/icon';
import { Row } from '@/ui/stack';
import { sizes } from '@/ui/tokens';
import { useIsNarrowWindow } from '@/ui/use-is-narrow-window';

/** 'rest' is for the bright background of a rest. */
type HudTone = 'dark' | 'rest';

interface HudButtonProps {
  label: string;
  icon?: Icon;
  tone?: HudTone;
  onPress: () => void;
}

/** The button at the left of `HudControls`. */
export function HudButton({ tone, icon, ...props }: HudButtonProps) {
  const isNarrow = useIsNarrowWindow();
  return (
    <Button
      {...props}
      isFlexible
      icon={isNarrow ? undefined : icon}
      variant={tone === 'rest' ? 'tinted' : 'secondary'}
    />
  );
}

interface HudControlsProps {
  isPaused?: boolean;
  tone?: HudTone;
  /** Omit it where the clock cannot be paused. */
  onTogglePause?: () => void;
  onEnd: () => void;
  /** An optional `HudButton`. */
  children?: ReactNode;
}

export function HudControls({ isPaused, tone, onTogglePause, onEnd, children }: HudControlsProps) {
  return (
    <Row gap={10} justify="flex-end">
      {children}
      {onTogglePause && (
        <IconButton
          label={isPaused ? 'Resume' : 'Pause'}
          icon={isPaused ? Play : Pause}
          size={sizes.button}
          variant={tone === 'rest' ? 'dark' : 'light'}
          onPress={onTogglePause}
        />
      )}
      <Button label="End" variant={tone === 'rest' ? 'tinted' : 'secondary'} onPress={onEnd} />
    </Row>
  );
}
