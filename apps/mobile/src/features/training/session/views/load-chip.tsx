import Weight from 'lucide-react-native/icons/weight';
import { StyleSheet } from 'react-native';

import type { Load } from '@fitness/domain/weights';

import { useProfile } from '@/data/hooks';
import { formatWeight } from '@/ui/format';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';

export function LoadChip({ load }: { load: Load }) {
  const weightText = formatWeight(load.weightKg, useProfile().weightUnit);
  return (
    <Row accessible role="group" aria-label={`Load: ${weightText}`} gap={6} style={styles.chip}>
      <Weight size={16} color={colors.text} />
      <Text variant="bodyStrong">{weightText}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
});
