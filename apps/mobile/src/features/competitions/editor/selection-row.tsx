import X from 'lucide-react-native/icons/x';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/ui/button';
import { FieldError } from '@/ui/field-error';
import { ListRow } from '@/ui/list-row';
import { Row } from '@/ui/stack';
import { spacing } from '@/ui/tokens';

interface SelectionRowProps extends ComponentProps<typeof ListRow> {
  error: string | undefined;
  /** Omit it while nothing is selected. */
  onClear?: () => void;
}

/** A row that opens a picker, with a button that clears the selection. */
export function SelectionRow({ error, onClear, ...rowProps }: SelectionRowProps) {
  return (
    <View>
      <Row gap={0}>
        <View style={styles.row}>
          <ListRow {...rowProps} trailing={onClear && <View />} />
        </View>
        {onClear && (
          <IconButton
            label={`Remove ${rowProps.title}`}
            icon={X}
            variant="plain"
            onPress={onClear}
            style={styles.clear}
          />
        )}
      </Row>
      {error !== undefined && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1 },
  clear: { marginRight: spacing.xs },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
