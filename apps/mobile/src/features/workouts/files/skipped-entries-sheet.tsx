import type { SkippedEntry } from '@fitness/domain/import-files';

import { Card } from '@/ui/card';
import { ScreenList } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';

export function SkippedEntriesSheet({
  title = 'Skipped',
  entries,
  onClose,
}: {
  title?: string;
  entries: SkippedEntry[];
  onClose: () => void;
}) {
  return (
    <Sheet title={title} isFullHeight isExpandable onClose={onClose}>
      <ScreenList
        data={entries}
        renderItem={({ item: { file, lineNumber, reason } }) => (
          <Card style={{ gap: spacing.xs, backgroundColor: colors.surfaceRaised }}>
            <Text variant="captionStrong" color={colors.warning}>
              {lineNumber === null ? file : `${file} · line ${lineNumber}`}
            </Text>
            <Text>{reason}</Text>
          </Card>
        )}
      />
    </Sheet>
  );
}
