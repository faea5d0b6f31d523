import { StyleSheet } from 'react-native';

import type { Marker } from '@fitness/domain/map';

import { formatProximity, MARKER_APPEARANCES } from '@/components/geography';
import { useProfile } from '@/data/hooks';
import { TouchableCard } from '@/ui/card';
import { IconTile } from '@/ui/icon-tile';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { useNow } from '@/utilities/use-now';
import { getMarkerLabel, getMarkerSubtitle, getMarkerTitle } from './marker-text';

interface MarkerRowProps {
  marker: Marker;
  distanceM?: number;
  onSelect: (marker: Marker) => void;
}

export function MarkerRow({ marker, distanceM, onSelect }: MarkerRowProps) {
  const { distanceUnit } = useProfile();
  const { icon, color } = MARKER_APPEARANCES[marker.kind];
  const subtitle = getMarkerSubtitle(marker, distanceUnit, useNow());
  const distance = distanceM === undefined ? null : formatProximity(distanceM, distanceUnit);
  return (
    <TouchableCard
      label={[getMarkerLabel(marker), subtitle, distance].filter(Boolean).join(', ')}
      style={styles.card}
      onPress={() => onSelect(marker)}
    >
      <IconTile icon={icon} color={color} size={48} />
      <Column gap={0} isFlexible>
        <Text variant="bodyStrong" numberOfLines={2}>
          {getMarkerTitle(marker)}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {subtitle}
        </Text>
      </Column>
      {distance && <Text variant="captionStrong">{distance}</Text>}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingRight: spacing.lg,
  },
});
