import type { GameFraming, Round } from '@fitness/domain/bubble';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/stack';
import { createDisplayStyle, Text } from '../../ui/text';
import { colors, spacing } from '../../ui/tokens';
import { FRAMING_TEXTS, HudFrame, Instruction, useAutoStart, useHudLayout } from '../hud';
import { GAME_MODE_TEXTS } from './game-appearance';
import { GameModePicture } from './game-mode-picture';

interface GetReadyViewProps {
  round: Round;
  framing: GameFraming | null;
  onStart: () => void;
  onClose: () => void;
}

export function GetReadyView({ round, framing, onStart, onClose }: GetReadyViewProps) {
  const { isLandscape, isCompact } = useHudLayout();
  const { title, placement } = GAME_MODE_TEXTS[round.gameMode];
  useAutoStart(framing === 'ok', onStart);

  return (
    <HudFrame style={isLandscape && styles.landscape}>
      <Column isFlexible>
        <Row align="flex-start" gap={spacing.sm}>
          <Column gap={0} isFlexible>
            <Text role="heading" variant="title" style={createDisplayStyle(isCompact ? 44 : 56)}>
              Get ready
            </Text>
            <Text variant="heading">
              {round.competitionId === null ? 'Bubble game' : 'Competition attempt'}
            </Text>
          </Column>
          <IconButton label="Close" icon={X} onPress={onClose} />
        </Row>
        <Column isFlexible justify="center">
          {framing === null && (
            <Text variant="heading" isCentered>
              Starting the camera…
            </Text>
          )}
          {framing === 'ok' && (
            <Instruction text="In position" detail="Hold it there to start" color={colors.accent} />
          )}
          {framing !== null && framing !== 'ok' && (
            <Instruction
              text={FRAMING_TEXTS[framing]}
              detail="Starts when you are in position"
              color={colors.warning}
            />
          )}
        </Column>
      </Column>
      <Column isFlexible={isLandscape} justify="flex-end">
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
      </Column>
    </HudFrame>
  );
}

const styles = StyleSheet.create({
  landscape: { flexDirection: 'row', gap: spacing.xxl },
});
