import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/text';
import { colors, radii, spacing, withOpacity } from '@/ui/tokens';

/** The findings, and the last paragraph, which is the advice, in a tinted box. */
export function AnalysisText({ text }: { text: string }) {
  const [findings, advice] = text.split('\n');
  return (
    <>
      <Text>{findings}</Text>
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
