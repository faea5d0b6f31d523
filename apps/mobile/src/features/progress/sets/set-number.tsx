import { StyleSheet } from 'react-native';

import { Text } from '@/ui/text';
import { colors } from '@/ui/tokens';

/** The number of a working set, or "W" for the null of a warm-up set. */
export function SetNumber({ setNumber }: { setNumber: number | null }) {
  return (
    <Text
      variant="bodyStrong"
      color={setNumber === null ? colors.warning : colors.textMuted}
      isCentered
      style={styles.number}
    >
      {setNumber ?? 'W'}
    </Text>
  );
}

const styles = StyleSheet.create({ number: { minWidth: 24 } });
