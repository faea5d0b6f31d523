import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  type Report,
  REPORT_NOTE_MAX_LENGTH,
  type ReportReason,
  reportReasonSchema,
} from '@fitness/domain/reports';

import { FieldError } from '@/ui/field-error';
import { ListGroup } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { colors, radii, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam or advertising',
  offensive: 'Offensive or abusive',
  unsafe: 'Unsafe or harmful',
  other: 'Something else',
};

export function ReportFields({ control }: { control: Control<Report> }) {
  const reason = useController({ control, name: 'reason' });
  const note = useController({ control, name: 'note' });
  return (
    <>
      <View role="radiogroup" aria-label="Reason">
        <ListGroup isOnSurface>
          {reportReasonSchema.options.map((option) => {
            const isSelected = option === reason.field.value;
            return (
              <Touchable
                key={option}
                label={REASON_LABELS[option]}
                role="radio"
                aria-checked={isSelected}
                style={styles.option}
                onPress={() => reason.field.onChange(option)}
              >
                <View style={[styles.radio, isSelected && styles.selectedRadio]} />
                <Text variant="bodyStrong" style={styles.optionLabel}>
                  {REASON_LABELS[option]}
                </Text>
              </Touchable>
            );
          })}
        </ListGroup>
      </View>
      <FieldError message={reason.fieldState.error && 'Choose a reason.'} />
      <TextField
        label="Details (optional)"
        multiline
        isOnSurface
        maxLength={REPORT_NOTE_MAX_LENGTH}
        value={note.field.value}
        error={note.fieldState.error && `Use up to ${REPORT_NOTE_MAX_LENGTH} characters.`}
        onChangeText={note.field.onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  optionLabel: { flex: 1 },
  radio: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  selectedRadio: { borderWidth: 7, borderColor: colors.accent },
});
