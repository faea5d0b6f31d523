import FileDown from 'lucide-react-native/icons/file-down';
import Hand from 'lucide-react-native/icons/hand';

import type { EntryResult } from '@fitness/domain/competitions';

import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors } from '@/ui/tokens';

const ICON_SIZE = 13;

const MARKS = [
  { field: 'hasManualReps', icon: Hand, legend: 'Includes reps counted by hand' },
  { field: 'hasImportedActivity', icon: FileDown, legend: 'Includes imported sessions' },
] as const;

export function EntryMarks({ entry }: { entry: EntryResult }) {
  return MARKS.filter(({ field }) => entry[field]).map(({ field, icon: MarkIcon }) => (
    <MarkIcon key={field} size={ICON_SIZE} color={colors.textMuted} />
  ));
}

/** Explains each mark that one of `entries` has. */
export function EntryMarksLegend({ entries }: { entries: readonly EntryResult[] }) {
  return MARKS.filter(({ field }) => entries.some((entry) => entry[field])).map(
    ({ field, icon: MarkIcon, legend }) => (
      <Row key={field} gap={6} justify="center">
        <MarkIcon size={ICON_SIZE} color={colors.textMuted} />
        <Text variant="caption" style={{ flexShrink: 1 }}>
          {legend}
        </Text>
      </Row>
    ),
  );
}
