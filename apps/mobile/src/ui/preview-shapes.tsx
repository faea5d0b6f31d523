import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { Column, Row } from './stack';
import { colors, radii, spacing } from './tokens';

export const PREVIEW_TILE_SIZE = 44;

/** Stands for a line of text in the `preview` of an `EmptyState`. */
export function PreviewLine({ width, color }: { width: DimensionValue; color?: string }) {
  return <View style={[styles.line, { width, backgroundColor: color ?? colors.surfaceRaised }]} />;
}

/** Stands for a list row with a title and a subtitle. */
export function PreviewRow({ leading, trailing }: { leading: ReactNode; trailing?: ReactNode }) {
  return (
    <Row>
      {leading}
      <Column gap={spacing.sm} isFlexible>
        <PreviewLine width="70%" color={colors.border} />
        <PreviewLine width="45%" />
      </Column>
      {trailing}
    </Row>
  );
}

interface PreviewColumnsProps {
  /** The height of each column, as a fraction of `height`. */
  fractions: readonly number[];
  height: number;
  color: string;
}

/** Stands for a column chart, and takes the remaining width of its row. */
export function PreviewColumns({ fractions, height, color }: PreviewColumnsProps) {
  return (
    <Row gap={6} align="flex-end" isFlexible>
      {fractions.map((fraction, index) => (
        <View
          key={index}
          style={[
            styles.column,
            fraction > 0 && { height: fraction * height, backgroundColor: color },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { height: 8, borderRadius: radii.pill },
  column: { flex: 1, minHeight: 5, borderRadius: 6, backgroundColor: colors.surfaceRaised },
});
