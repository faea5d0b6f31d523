import { ROUND_DURATION_MS } from '@fitness/domain/bubble';
import { type GameMode, gameModeSchema } from '@fitness/domain/sessions';
import Play from 'lucide-react-native/icons/play';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useHudLayout } from '@/components/hud';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { TouchableCard } from '@/ui/card';
import { NavigationHeader } from '@/ui/header';
import { Screen } from '@/ui/screen';
import { Column, Row } from '@/ui/stack';
import { createDisplayStyle, Text } from '@/ui/text';
import { Title, TITLE_SIZES } from '@/ui/title';
import { colors, spacing, withOpacity } from '@/ui/tokens';
import { GAME_MODE_TEXTS } from './game-appearance';
import { GameModePicture } from './game-mode-picture';
import { useBestScore } from './round-storage';

interface GameModeCardProps {
  gameMode: GameMode;
  isSelected: boolean;
  onSelect: () => void;
}

function GameModeCard({ gameMode, isSelected, onSelect }: GameModeCardProps) {
  const { isLandscape, isCompact } = useHudLayout();
  const { title, description } = GAME_MODE_TEXTS[gameMode];
  const bestScore = useBestScore(gameMode);
  const bestText = bestScore === null ? 'No score yet' : `Best ${bestScore}`;
  return (
    <TouchableCard
      role="radio"
      label={`${title}. ${description} ${bestText}`}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selectedCard, isLandscape && styles.landscapeCard]}
    >
      <Row gap={spacing.lg}>
        <Column gap={spacing.xs} align="flex-start" isFlexible>
          <Title role="none" size={isCompact ? TITLE_SIZES.small : TITLE_SIZES.large}>
            {title}
          </Title>
          <Text color={colors.textMuted} style={styles.description}>
            {description}
          </Text>
          <Badge
            label={bestText}
            icon={Trophy}
            color={bestScore === null ? colors.textMuted : colors.record}
          />
        </Column>
        <GameModePicture gameMode={gameMode} size={isCompact ? 76 : 116} />
      </Row>
    </TouchableCard>
  );
}

export function GameModeChoice({ onPlay }: { onPlay: (gameMode: GameMode) => void }) {
  const { isLandscape, isCompact } = useHudLayout();
  const [selectedMode, setSelectedMode] = useState<GameMode>('hands');
  return (
    <Screen
      header={<NavigationHeader title={isCompact ? 'Bubble game' : undefined} />}
      footer={
        <Button label="Play" icon={Play} variant="accent" onPress={() => onPlay(selectedMode)} />
      }
    >
      <Column gap={spacing.xs} style={!isCompact && styles.introduction}>
        {!isCompact && (
          <Text role="heading" variant="title" style={createDisplayStyle(56)}>
            Bubble game
          </Text>
        )}
        <Text color={colors.textMuted}>
          Pop as many bubbles as you can in {ROUND_DURATION_MS / 1000} seconds. Each one is a point.
        </Text>
      </Column>
      <Column
        role="radiogroup"
        aria-label="Game"
        style={[styles.modes, isLandscape && styles.landscapeModes]}
      >
        {gameModeSchema.options.map((gameMode) => (
          <GameModeCard
            key={gameMode}
            gameMode={gameMode}
            isSelected={gameMode === selectedMode}
            onSelect={() => setSelectedMode(gameMode)}
          />
        ))}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { marginBottom: spacing.sm },
  modes: { flexGrow: 1 },
  landscapeModes: { flexDirection: 'row' },
  card: {
    flexGrow: 1,
    maxHeight: 320,
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selectedCard: { borderColor: colors.game, backgroundColor: withOpacity(colors.game, 0.1) },
  landscapeCard: { flexBasis: 0 },
  description: { marginBottom: spacing.sm },
});
