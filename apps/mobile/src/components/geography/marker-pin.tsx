import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { MarkerKind } from '@fitness/domain/map';

import { colors, radii, withOpacity } from '@/ui/tokens';
import { MARKER_APPEARANCES } from './marker-appearance';

const PIN_WIDTH = 44;
const PIN_HEIGHT = 48;
const PIN_PATH = 'M22 46.5C19.5 41 4.5 34 4.5 19.5a17.5 17.5 0 0 1 35 0C39.5 34 24.5 41 22 46.5Z';

/** A teardrop whose tip is at the bottom center. */
export function MarkerPin({ kind }: { kind: MarkerKind }) {
  const { icon: IconComponent, color } = MARKER_APPEARANCES[kind];
  return (
    <View style={styles.pin}>
      <Svg width={PIN_WIDTH} height={PIN_HEIGHT} style={StyleSheet.absoluteFill}>
        <Path
          d={PIN_PATH}
          fill={color}
          stroke={colors.background}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
      <View>
        <IconComponent size={18} color={colors.textOnColor} strokeWidth={2.25} />
      </View>
    </View>
  );
}

/** Puts a pin's tip on the center of its parent. */
export function CenteredPin({ kind }: { kind: MarkerKind }) {
  return (
    <View style={styles.centeredPin}>
      <MarkerPin kind={kind} />
    </View>
  );
}

export function PositionDot() {
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { width: PIN_WIDTH, height: PIN_HEIGHT, alignItems: 'center', paddingTop: 11 },
  centeredPin: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    marginLeft: -PIN_WIDTH / 2,
    marginTop: -PIN_HEIGHT,
    pointerEvents: 'none',
  },
  halo: { padding: 7, borderRadius: radii.pill, backgroundColor: withOpacity(colors.rest, 0.24) },
  dot: {
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.text,
    backgroundColor: colors.rest,
  },
});
