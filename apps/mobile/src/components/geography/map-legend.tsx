import { StyleSheet, View } from 'react-native';

import {
  computeScaleBar,
  getAttribution,
  type MapCamera,
  type MapStyle,
} from '@fitness/domain/map';

import { useProfile } from '@/data/hooks';
import { formatNumber } from '@/ui/format';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, spacing, withOpacity } from '@/ui/tokens';

/** The scale, and the credit that the map data's licence requires, at the bottom of its parent. */
export function MapLegend({ mapStyle, camera }: { mapStyle: MapStyle; camera: MapCamera }) {
  const { length, unitName, widthPx } = computeScaleBar(camera, useProfile().distanceUnit);
  const attribution = getAttribution(mapStyle);
  return (
    <Row justify="space-between" style={styles.legend}>
      <Row aria-hidden gap={6} style={styles.chip}>
        <View style={[styles.scaleBar, { width: widthPx }]} />
        <Text variant="caption" allowFontScaling={false} style={styles.text}>
          {formatNumber(length)} {unitName}
        </Text>
      </Row>
      {attribution !== '' && (
        <Text
          variant="caption"
          allowFontScaling={false}
          style={[styles.chip, styles.text, styles.attribution]}
        >
          {attribution}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: 6,
    pointerEvents: 'none',
  },
  chip: {
    paddingHorizontal: 6,
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: withOpacity(colors.background, 0.7),
  },
  text: { fontSize: 10, lineHeight: 16 },
  attribution: { flexShrink: 1 },
  scaleBar: { height: 5, borderWidth: 1, borderTopWidth: 0, borderColor: colors.textMuted },
});
