import StickyNote from 'lucide-react-native/icons/sticky-note';
import { StyleSheet } from 'react-native';

import type { Step } from '@fitness/domain/workouts';

import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import { listNotes, type SetsDescription } from './describe-sets';
import { joinDetails } from './describe-workout';

interface SetsLineProps {
  description: SetsDescription;
  /** Further parts at the end of the line. */
  details?: readonly (string | false)[];
}

/** "3 × 10 → 13 · 90 s rest", with the adapted target highlighted. */
export function SetsLine({ description, details = [] }: SetsLineProps) {
  const { target, adaptedTarget, weight, rest } = description;
  const otherText = joinDetails([weight, rest, ...details]);
  return (
    <Text variant="caption">
      {target}
      {adaptedTarget !== null && (
        <Text variant="captionStrong" color={colors.accent}>{` → ${adaptedTarget}`}</Text>
      )}
      {target !== null && otherText !== '' && ' · '}
      {otherText}
    </Text>
  );
}

export function SetNotes({ sets }: { sets: readonly Step[] }) {
  return listNotes(sets).map((note) => (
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
  return (
    <Text variant="bodyStrong" color={setNumber === null ? colors.warning : colors.text} isCentered>
      {setNumber ?? 'W'}
    </Text>
  );
}

const styles = StyleSheet.create({
  noteIcon: { marginTop: 2 },
  note: { flex: 1 },
});
