import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { sumBy } from '@fitness/domain/common';
import { MARKER_KINDS, type MarkerCluster } from '@fitness/domain/map';

import { MARKER_APPEARANCES } from '@/components/geography';
import { formatCompactNumber } from '@/ui/format';
import { createDisplayStyle, Text } from '@/ui/text';
import { colors, radii, withOpacity } from '@/ui/tokens';

const CLUSTER_SIZE = 48;
const RING_RADIUS = 19.5;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_GAP = 3;

const { icon: PresenceIcon, color: presenceColor } = MARKER_APPEARANCES.presenceCell;

/** A glow instead of a pin, because a training spot is an area. */
export function PresenceGlow() {
  return (
    <View style={styles.outerGlow}>
      <View style={styles.innerGlow}>
        <View style={styles.core}>
          <PresenceIcon size={15} color={colors.textOnColor} strokeWidth={2.75} />
        </View>
      </View>
    </View>
  );
}

/** The count inside a ring that shows the share of each kind. */
export function ClusterRing({ cluster }: { cluster: MarkerCluster }) {
  const kinds = MARKER_KINDS.filter((kind) => cluster.countByKind[kind] > 0);
  const gap = kinds.length > 1 ? RING_GAP : 0;
  // Each kind gets twice the gap on top of its share, so that a small share stays visible.
  const sharedLength = RING_LENGTH - 2 * gap * kinds.length;
  const arcs = kinds.map((kind) => ({
    kind,
    length: 2 * gap + (sharedLength * cluster.countByKind[kind]) / cluster.markerCount,
  }));
  const center = { cx: CLUSTER_SIZE / 2, cy: CLUSTER_SIZE / 2 };
  const countText = formatCompactNumber(cluster.markerCount);

  return (
    <View style={styles.cluster}>
      <Svg width={CLUSTER_SIZE} height={CLUSTER_SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...center} r={CLUSTER_SIZE / 2} fill={colors.background} />
        {arcs.map(({ kind, length }, index) => (
          <Circle
            key={kind}
            {...center}
            r={RING_RADIUS}
            fill="none"
            stroke={MARKER_APPEARANCES[kind].color}
            strokeWidth={4}
            strokeDasharray={[length - gap, RING_LENGTH - length + gap]}
            strokeDashoffset={RING_LENGTH / 4 - sumBy(arcs.slice(0, index), (arc) => arc.length)}
          />
        ))}
      </Svg>
      <Text allowFontScaling={false} style={createDisplayStyle(countText.length > 3 ? 15 : 19)}>
        {countText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  outerGlow: {
    padding: 9,
    borderRadius: radii.pill,
    backgroundColor: withOpacity(presenceColor, 0.12),
  },
  innerGlow: {
    padding: 7,
    borderRadius: radii.pill,
    backgroundColor: withOpacity(presenceColor, 0.22),
  },
  core: { padding: 6, borderRadius: radii.pill, backgroundColor: presenceColor },
  cluster: {
    width: CLUSTER_SIZE,
    height: CLUSTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
