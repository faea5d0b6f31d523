import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { DatePicker, DatePickerProps } from '@/services/date-picker';
import { Chip } from '@/ui/chip';
import { formatDate, formatTime } from '@/ui/format';
import { colors } from '@/ui/tokens';

function IosDatePicker({ label, mode, value, minimumDate, onChange }: DatePickerProps) {
  return (
    <DateTimePicker
      aria-label={label}
      display="compact"
      themeVariant="dark"
      accentColor={colors.accent}
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

function AndroidDatePicker({ label, mode, value, minimumDate, onChange }: DatePickerProps) {
  const valueText = mode === 'date' ? formatDate(value) : formatTime(value);
  const openDialog = () =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      onValueChange: (_event, date) => onChange(date),
    });
  return (
    <Chip label={valueText} accessibilityLabel={`${label}, ${valueText}`} onPress={openDialog} />
  );
}

export function createNativeDatePicker(): DatePicker {
  return Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
}
