import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Coordinates } from '@fitness/domain/common';
import type { MarkerKind } from '@fitness/domain/map';

import { IconTile } from '@/ui/icon-tile';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useLocationName } from './location-preview';
import { MARKER_APPEARANCES } from './marker-appearance';
import { useProximityText } from './use-user-location';

interface MarkerSummaryProps {
  kind: MarkerKind;
  coordinates: Coordinates;
  title: string;
  /** A badge. */
  children?: ReactNode;
}

/** The first row of a marker's sheet: what it is and where. */
export function MarkerSummary({ kind, coordinates, title, children }: MarkerSummaryProps) {
  const { icon, color } = MARKER_APPEARANCES[kind];
  const locationName = useLocationName(coordinates);
  const proximityText = useProximityText(coordinates);
  return (
    <Row style={styles.row}>
      <IconTile icon={icon} color={color} size={44} />
      <Column gap={0} style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption">{[locationName, proximityText].filter(Boolean).join(' · ')}</Text>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  // Yoga ignores the `flexBasis` of a row's only flexible child.
  text: { flex: 1, minWidth: 170 },
});
