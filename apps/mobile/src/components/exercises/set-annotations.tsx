import StickyNote from 'lucide-react-native/icons/sticky-note';
import { StyleSheet } from 'react-native';

import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';

/** The distinct notes of steps or step results. */
export function SetNotes({ sets }: { sets: readonly { note?: string }[] }) {
  const notes = new Set(sets.flatMap((set) => set.note?.trim() || []));
  return [...notes].map((note) => (
    <Row key={note} gap={spacing.sm} align="flex-start">
      <StickyNote size={15} color={colors.textMuted} style={styles.noteIcon} />
      <Text variant="caption" color={colors.text} style={styles.note}>
        {note}
      </Text>
    </Row>
  ));
}

/** The number of a working set, or "W" for a warm-up set, whose `setNumber` is null. */
export function SetNumber({ setNumber }: { setNumber: number | null }) {
  const color = setNumber === null ? colors.warning : colors.text;
  return (
    <Text variant="bodyStrong" color={color} isCentered style={styles.number}>
      {setNumber ?? 'W'}
    </Text>
  );
}

const styles = StyleSheet.create({
  noteIcon: { marginTop: 2 },
  note: { flex: 1 },
  number: { minWidth: 20 },
});
