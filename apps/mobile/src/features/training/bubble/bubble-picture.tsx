import type { Bubble } from '@fitness/domain/bubble';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { colors } from '@/ui/tokens';
import { BUBBLE_APPEARANCES } from './game-appearance';

/** The halo's radius divided by the bubble's. */
const HALO_RATIO = 1.35;

/** A glossy bubble with the icon of the limb that pops it. Its halo overflows `diameter`. */
export function BubblePicture({ kind, diameter }: { kind: Bubble['kind']; diameter: number }) {
  const { icon: LimbIcon, color } = BUBBLE_APPEARANCES[kind];
  const id = useId();
  const canvasSide = diameter * HALO_RATIO;

  return (
    <View aria-hidden style={[styles.bubble, { width: diameter, height: diameter }]}>
      <Svg
        width={canvasSide}
        height={canvasSide}
        viewBox={`${-HALO_RATIO} ${-HALO_RATIO} ${2 * HALO_RATIO} ${2 * HALO_RATIO}`}
        style={styles.canvas}
      >
        <Defs>
          <RadialGradient id={`${id}-halo`}>
            <Stop offset={0.6} stopColor={color} stopOpacity={0} />
            <Stop offset={1 / HALO_RATIO} stopColor={color} stopOpacity={0.28} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
          <RadialGradient id={`${id}-body`} cx="35%" cy="30%" r="80%" fx="35%" fy="30%">
            <Stop offset={0} stopColor={color} stopOpacity={0.15} />
            <Stop offset={1} stopColor={color} stopOpacity={0.55} />
          </RadialGradient>
          <RadialGradient id={`${id}-highlight`}>
            <Stop offset={0.2} stopColor={colors.text} stopOpacity={0.75} />
            <Stop offset={1} stopColor={colors.text} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={HALO_RATIO} fill={`url(#${id}-halo)`} />
        {/* The dark base keeps the icon legible in front of a bright wall. */}
        <Circle r={1} fill={colors.background} fillOpacity={0.25} />
        <Circle r={1} fill={`url(#${id}-body)`} stroke={color} strokeWidth={0.05} />
        <Circle cx={-0.42} cy={-0.5} r={0.34} fill={`url(#${id}-highlight)`} />
      </Svg>
      <View>
        <LimbIcon size={diameter * 0.4} color={colors.text} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { alignItems: 'center', justifyContent: 'center' },
  canvas: { position: 'absolute' },
});
