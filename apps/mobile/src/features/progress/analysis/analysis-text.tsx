import { StyleSheet, View } from 'react-native';

import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, spacing, withOpacity } from '@/ui/tokens';

/** A paragraph for each finding, and the last line, which is the advice, in a tinted box. */
export function AnalysisText({ text }: { text: string }) {
  const findings = text.split('\n');
  const advice = findings.length > 1 ? findings.pop() : undefined;
  return (
    <>
      <Column gap={spacing.sm}>
        {findings.map((finding) => (
          <Text key={finding}>{finding}</Text>
        ))}
      </Column>
      {advice !== undefined && (
        <View style={styles.advice}>
          <Text variant="bodyStrong" color={colors.analysis}>
            {advice}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  advice: {
    padding: spacing.md,
    borderRadius: radii.medium,
    backgroundColor: withOpacity(colors.analysis, 0.12),
  },
});
