import { StyleSheet } from 'react-native';

import { getAttribution, type MapStyle } from '@fitness/domain/map';

import { Text } from '@/ui/text';
import { colors, radii, withOpacity } from '@/ui/tokens';

/** The credit that the map data's licence requires, in the bottom right corner of its parent. */
export function Attribution({ mapStyle }: { mapStyle: MapStyle }) {
  return (
    <Text variant="caption" allowFontScaling={false} style={styles.attribution}>
      {getAttribution(mapStyle)}
    </Text>
  );
}

const styles = StyleSheet.create({
  attribution: {
    position: 'absolute',
    right: 12,
    bottom: 6,
    paddingHorizontal: 6,
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: withOpacity(colors.background, 0.7),
    fontSize: 10,
    lineHeight: 16,
    pointerEvents: 'none',
  },
});
