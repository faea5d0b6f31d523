import type { Round } from '@fitness/domain/bubble';
import type { FramingStatus } from '@fitness/pose/counting';
import Play from 'lucide-react-native/icons/play';

import { FramingPrompt, GetReadyFrame, useAutoStart, useHudLayout } from '@/components/hud';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { GAME_MODE_TEXTS } from './game-appearance';
import { GameModePicture } from './game-mode-picture';

interface GetReadyViewProps {
  round: Round;
  framing: FramingStatus | null;
  onStart: () => void;
  onClose: () => void;
}

export function GetReadyView({ round, framing, onStart, onClose }: GetReadyViewProps) {
  const { isCompact } = useHudLayout();
  const { title, placement } = GAME_MODE_TEXTS[round.gameMode];
  useAutoStart(framing === 'ok', onStart);

  return (
    <GetReadyFrame
      subtitle={round.competitionId === null ? 'Bubble game' : 'Competition attempt'}
      status={<FramingPrompt framing={framing} />}
      onClose={onClose}
    >
      <Card>
        <Row gap={spacing.lg}>
          <GameModePicture gameMode={round.gameMode} size={isCompact ? 64 : 84} />
          <Column gap={2} isFlexible>
            <Text variant="titleSmall">{title}</Text>
            <Text variant="caption">{placement}</Text>
          </Column>
        </Row>
      </Card>
      <Button
        label="Start"
        icon={Play}
        variant="accent"
        isDisabled={framing === null}
        onPress={onStart}
      />
    </GetReadyFrame>
  );
}
