import ListX from 'lucide-react-native/icons/list-x';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';

import type { SkippedEntry } from '@fitness/domain/import-files';

import { SkippedEntriesSheet } from '@/features/workouts/files/skipped-entries-sheet';
import { formatCount } from '@/ui/format';
import { ListRow } from '@/ui/list-row';
import { colors } from '@/ui/tokens';

const APPEARANCES = {
  skipped: { icon: ListX, noun: 'row', sheetTitle: 'Skipped' },
  adjusted: { icon: PencilLine, noun: 'value', sheetTitle: 'Adjusted' },
};

export function EntryListRow({
  kind,
  entries,
}: {
  kind: keyof typeof APPEARANCES;
  entries: SkippedEntry[];
}) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { icon, noun, sheetTitle } = APPEARANCES[kind];
  return (
    <>
      <ListRow
        icon={icon}
        iconColor={colors.warning}
        title={`${formatCount(entries.length, noun)} ${kind}`}
        subtitle="See the lines and the reasons"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SkippedEntriesSheet
          title={sheetTitle}
          entries={entries}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
