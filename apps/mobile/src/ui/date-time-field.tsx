import { useServices } from '@/services/services-context';
import { FieldError } from './field-error';
import { Column, Row } from './stack';
import { Text } from './text';
import { spacing } from './tokens';

interface DateTimeFieldProps {
  label: string;
  value: Date;
  hasTime?: boolean;
  minimumDate?: Date;
  error?: string;
  onChange: (value: Date) => void;
}

/** A labelled row with the platform's pickers, named "<label> date" and "<label> time". */
export function DateTimeField({
  label,
  value,
  hasTime,
  minimumDate,
  error,
  onChange,
}: DateTimeFieldProps) {
  const { DatePicker } = useServices();
  return (
    <Column gap={spacing.xs}>
      <Row justify="space-between" gap={spacing.xs} style={{ flexWrap: 'wrap' }}>
        <Text variant="bodyStrong">{label}</Text>
        <Row gap={6}>
          <DatePicker
            label={`${label} date`}
            mode="date"
            value={value}
            minimumDate={minimumDate}
            onChange={onChange}
          />
          {hasTime && (
            <DatePicker label={`${label} time`} mode="time" value={value} onChange={onChange} />
          )}
        </Row>
      </Row>
      <FieldError message={error} />
    </Column>
  );
}
