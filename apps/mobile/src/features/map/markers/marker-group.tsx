import X from 'lucide-react-native/icons/x';
import { FlatList, StyleSheet } from 'react-native';

import type { Marker } from '@fitness/domain/map';

import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import { MarkerRow } from './marker-row';
import { getMarkerKey } from './marker-text';

interface MarkerGroupProps {
  markers: readonly Marker[];
  onSelect: (marker: Marker) => void;
  onClose: () => void;
}

/** Lists markers that no zoom separates. It is a card, so that the map stays usable. */
export function MarkerGroup({ markers, onSelect, onClose }: MarkerGroupProps) {
  return (
    <Card style={styles.card}>
      <Row justify="space-between" style={styles.header}>
        <Text role="heading" variant="heading">
          {markers.length} at this place
        </Text>
        <IconButton label="Close" icon={X} onPress={onClose} />
      </Row>
      <FlatList
        data={markers}
        keyExtractor={getMarkerKey}
        indicatorStyle="white"
        renderItem={({ item }) => <MarkerRow marker={item} onSelect={onSelect} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { maxHeight: 290, gap: 0, padding: spacing.xs, borderWidth: 1, borderColor: colors.border },
  header: { padding: spacing.sm, paddingLeft: spacing.md, paddingBottom: 0 },
});
