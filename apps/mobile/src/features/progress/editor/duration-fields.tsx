import { useState } from 'react';

import { FieldError } from '@/ui/field-error';
import { NumberField } from '@/ui/number-field';
import { Column, Row } from '@/ui/stack';

type Duration = Record<'minutes' | 'seconds', number | null>;

interface DurationFieldsProps {
  initialSec: number | null;
  error?: string;
  /** Receives NaN if a field holds no number. */
  onChange: (durationSec: number) => void;
}

export function DurationFields({ initialSec, error, onChange }: DurationFieldsProps) {
  const [duration, setDuration] = useState<Duration>({
    minutes: initialSec && Math.floor(initialSec / 60),
    seconds: initialSec && initialSec % 60,
  });

  function changeDuration(changes: Partial<Duration>): void {
    const { minutes, seconds } = { ...duration, ...changes };
    setDuration({ minutes, seconds });
    onChange(Math.round((minutes ?? 0) * 60 + (seconds ?? 0)));
  }

  return (
    <Column gap={6}>
      <Row>
        <Column isFlexible>
          <NumberField
            label="Minutes"
            placeholder="0"
            isInteger
            value={duration.minutes}
            onChange={(minutes) => changeDuration({ minutes })}
          />
        </Column>
        <Column isFlexible>
          <NumberField
            label="Seconds"
            placeholder="0"
            isInteger
            value={duration.seconds}
            onChange={(seconds) => changeDuration({ seconds })}
          />
        </Column>
      </Row>
      <FieldError message={error} />
    </Column>
  );
}
