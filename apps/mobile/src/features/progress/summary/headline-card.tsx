import Bubbles from 'lucide-react-native/icons/bubbles';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import type { Session } from '@fitness/domain/sessions';
import { computePercentChange, countSessionMuscleSets } from '@fitness/domain/statistics';

import { MuscleMap } from '@/components/exercises';
import { useProfile } from '@/data/hooks';
import { Card } from '@/ui/card';
import { formatNumber } from '@/ui/format';
import { Metric } from '@/ui/metric';
import { SPORT_APPEARANCES } from '@/ui/sport-appearance';
import { Column, Row } from '@/ui/stack';
import { createDisplayStyle, Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import { useIsNarrowWindow } from '@/ui/use-is-narrow-window';
import { type Figure, listSessionFigures } from './session-figures';

const FIGURES_PER_ROW = 3;

function getAppearance({ kind, sport }: Session) {
  if (kind === 'bubble') return { icon: Bubbles, color: colors.game };
  const { icon, color } = SPORT_APPEARANCES[sport];
  return { icon, color: kind === 'outdoor' ? color : colors.accent };
}

/** Fills every row: four figures make two rows of two, and a fifth or seventh is left out. */
function arrangeInRows(figures: readonly Figure[]): Figure[][] {
  if (figures.length <= FIGURES_PER_ROW) return figures.length > 0 ? [[...figures]] : [];
  const rowLength = figures.length < 2 * FIGURES_PER_ROW ? 2 : FIGURES_PER_ROW;
  return [figures.slice(0, rowLength), figures.slice(rowLength, 2 * rowLength)];
}

function describeChange({ measure }: Figure, session: Session, lastSession: Session | null) {
  const percent =
    measure && lastSession ? computePercentChange(measure(session), measure(lastSession)) : null;
  if (percent === null) return null;
  if (percent === 0) return 'Level with last time';
  return `${percent > 0 ? '+' : '−'}${formatNumber(Math.abs(percent))}% on last time`;
}

function Backlight({ color }: { color: string }) {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx="80%" cy="30%" rx="65%" ry="80%" fx="80%" fy="30%">
            <Stop offset={0} stopColor={color} stopOpacity={0.17} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

interface HeadlineCardProps {
  session: Session;
  /** The previous session of the same workout. */
  lastSession: Session | null;
}

/** The main figure of a session beside its muscles or its sport, above the other figures. */
export function HeadlineCard({ session, lastSession }: HeadlineCardProps) {
  const isNarrow = useIsNarrowWindow();
  const [mainFigure, ...otherFigures] = listSessionFigures(session, useProfile());
  const { label, value, unit } = { ...mainFigure, ...mainFigure.headline };
  const { icon: SportIcon, color } = getAppearance(session);
  const setCounts = countSessionMuscleSets(session);
  const changeText = describeChange(mainFigure, session, lastSession);
  const fontSize = Math.min(76, (isNarrow ? 270 : 330) / value.length);

  return (
    <Card style={styles.card}>
      <Backlight color={color} />
      <Row gap={spacing.xs}>
        <Column gap={0} isFlexible>
          <View
            accessible
            role="group"
            aria-label={`${mainFigure.label}: ${mainFigure.value} ${mainFigure.unit ?? ''}`.trim()}
          >
            <Text variant="label">{label}</Text>
            <View style={styles.value}>
              <Text allowFontScaling={false} color={color} style={createDisplayStyle(fontSize)}>
                {value}
              </Text>
              {unit !== undefined && (
                <Text variant="numberSmall" color={color}>
                  {unit}
                </Text>
              )}
            </View>
          </View>
          {changeText !== null && <Text variant="captionStrong">{changeText}</Text>}
        </Column>
        {Object.keys(setCounts).length > 0 ? (
          <MuscleMap setCounts={setCounts} height={isNarrow ? 116 : 156} />
        ) : (
          <View aria-hidden style={styles.icon}>
            <SportIcon size={72} color={color} strokeWidth={1.5} />
          </View>
        )}
      </Row>
      {arrangeInRows(otherFigures).map((figures, rowIndex) => (
        <Row key={rowIndex} gap={spacing.sm} align="flex-start">
          {figures.map((figure) => (
            <Column key={figure.label} isFlexible>
              <Metric
                label={figure.label}
                value={figure.value}
                unit={figure.unit}
                size={isNarrow || figure.value.length > 5 ? 'numberSmall' : 'number'}
              />
            </Column>
          ))}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  icon: { padding: spacing.md },
});
