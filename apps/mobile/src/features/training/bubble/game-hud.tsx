import { getRemainingSec, type Round } from '@fitness/domain/bubble';
import type { FramingStatus } from '@fitness/pose/counting';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet } from 'react-native';

import { HeartRateChip } from '@/components/heart-rate';
import { FRAMING_TEXTS, HudControls, HudFrame, Instruction, useHudLayout } from '@/components/hud';
import { formatClock } from '@/ui/format';
import { Column, Row } from '@/ui/stack';
import { createDisplayStyle, Text } from '@/ui/text';
import { colors, radii, sizes, spacing } from '@/ui/tokens';
import { useBestScore } from './round-storage';

interface ReadoutProps {
  label: string;
  value: string;
  fontSize: number;
  color: string;
  align: 'flex-start' | 'flex-end';
}

function Readout({ label, value, fontSize, color, align }: ReadoutProps) {
  return (
    <Column accessible role="group" aria-label={`${label}: ${value}`} gap={0} align={align}>
      <Text variant="label" color={colors.text}>
        {label}
      </Text>
      <Text
        allowFontScaling={false}
        color={color}
        style={[createDisplayStyle(fontSize), { marginTop: -fontSize * 0.1 }]}
      >
        {value}
      </Text>
    </Column>
  );
}

function BestScorePill({ round }: { round: Round }) {
  const { isLandscape } = useHudLayout();
  const bestScore = useBestScore(round.gameMode);
  const isBeaten = bestScore !== null && round.score > bestScore;
  const label = bestScore === null ? 'First round' : `Best ${bestScore}`;
  return (
    <Row
      gap={spacing.sm}
      justify="center"
      isFlexible={!isLandscape}
      style={[styles.pill, isBeaten && styles.beatenPill]}
    >
      <Trophy size={18} color={isBeaten ? colors.textOnColor : colors.record} />
      <Text
        variant="heading"
        color={isBeaten ? colors.textOnColor : colors.text}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.pillLabel}
      >
        {isBeaten ? 'New best' : label}
      </Text>
    </Row>
  );
}

interface GameHudProps {
  round: Round;
  framing: FramingStatus | null;
  onPause: () => void;
  onEnd: () => void;
}

export function GameHud({ round, framing, onPause, onEnd }: GameHudProps) {
  const { isCompact } = useHudLayout();
  return (
    <HudFrame>
      <Row align="flex-start" justify="space-between">
        <Readout
          label="Score"
          value={String(round.score)}
          fontSize={isCompact ? 84 : 120}
          color={colors.text}
          align="flex-start"
        />
        <Column gap={spacing.xs} align="flex-end">
          <Readout
            label="Time"
            value={formatClock(getRemainingSec(round))}
            fontSize={isCompact ? 52 : 68}
            color={colors.game}
            align="flex-end"
          />
          <HeartRateChip />
        </Column>
      </Row>
      <Column isFlexible justify="center">
        {framing !== null && framing !== 'ok' && (
          <Instruction text={FRAMING_TEXTS[framing]} color={colors.warning} />
        )}
      </Column>
      <Row gap={10} justify="space-between">
        <BestScorePill round={round} />
        <HudControls onTogglePause={onPause} onEnd={onEnd} />
      </Row>
    </HudFrame>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    minWidth: 132,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  beatenPill: { backgroundColor: colors.record },
  pillLabel: { flexShrink: 1 },
});
