import { format } from 'date-fns/format';
import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import {
  convertFromMetres,
  convertToMetres,
  type DistanceUnit,
  roundToDecimals,
} from '@fitness/domain/common';
import {
  EVENT_DESCRIPTION_MAX_LENGTH,
  EVENT_DISTANCE_KM_RANGE,
  EVENT_TITLE_LENGTH_RANGE,
  type EventInput,
  parseCalendarDate,
  toCalendarDate,
} from '@fitness/domain/events';

import { LocationPicker } from '@/components/geography';
import { useProfile } from '@/data/hooks';
import { Card } from '@/ui/card';
import { Chip, ChipRow } from '@/ui/chip';
import { DateTimeField } from '@/ui/date-time-field';
import { formatNumber } from '@/ui/format';
import { NumberField } from '@/ui/number-field';
import { Column } from '@/ui/stack';
import { TextField } from '@/ui/text-field';
import { spacing } from '@/ui/tokens';
import { useToday } from './event-queries';
import { PAST_START_MESSAGE } from './event-text';

export const DEFAULT_START_TIME = '09:00';

const DISTANCE_PRESETS = [
  { label: '5K', distanceKm: 5 },
  { label: '10K', distanceKm: 10 },
  { label: 'Half marathon', distanceKm: 21.0975 },
  { label: 'Marathon', distanceKm: 42.195 },
];

interface FieldProps {
  control: Control<EventInput>;
}

function convertFromKilometres(distanceKm: number, unit: DistanceUnit): number {
  return roundToDecimals(convertFromMetres(convertToMetres(distanceKm, 'km'), unit), 3);
}

/** Adds the scheme that people omit. Returns null for blank text. */
function completeUrl(text: string): string | null {
  const address = text.trim();
  if (address === '') return null;
  return address.includes('://') ? address : `https://${address}`;
}

export function TitleField({ control }: FieldProps) {
  const { field, fieldState } = useController({ control, name: 'title' });
  const { min, max } = EVENT_TITLE_LENGTH_RANGE;
  return (
    <TextField
      label="Title"
      placeholder="Riverside 10K"
      maxLength={max}
      value={field.value}
      error={fieldState.error && `Use ${min} to ${max} characters.`}
      onChangeText={field.onChange}
    />
  );
}

export function StartField({ control }: FieldProps) {
  const { field: date, fieldState } = useController({ control, name: 'date' });
  const { field: startTime } = useController({ control, name: 'startTime' });
  const today = useToday();
  return (
    <Card>
      <DateTimeField
        label="Start"
        hasTime
        value={parseCalendarDate(`${date.value}T${startTime.value ?? DEFAULT_START_TIME}`)}
        minimumDate={parseCalendarDate(today)}
        error={fieldState.error && PAST_START_MESSAGE}
        onChange={(start) => {
          // The date holds the error of both, and validates again when it changes.
          startTime.onChange(format(start, 'HH:mm'));
          date.onChange(toCalendarDate(start));
        }}
      />
    </Card>
  );
}

export function DistanceField({ control }: FieldProps) {
  const { field, fieldState } = useController({ control, name: 'distanceKm' });
  const { distanceUnit: unit } = useProfile();
  const { min, max } = EVENT_DISTANCE_KM_RANGE;
  const maxText = formatNumber(Math.floor(convertFromKilometres(max, unit)));
  return (
    <Column gap={spacing.xs}>
      <NumberField
        label="Distance"
        unit={unit}
        value={Number.isNaN(field.value) ? null : convertFromKilometres(field.value, unit)}
        error={fieldState.error && `Enter a distance from ${min} to ${maxText} ${unit}.`}
        onChange={(distance) =>
          field.onChange(convertFromMetres(convertToMetres(distance ?? NaN, unit), 'km'))
        }
      />
      <ChipRow>
        {DISTANCE_PRESETS.map(({ label, distanceKm }) => (
          <Chip
            key={label}
            label={label}
            isSelected={field.value === distanceKm}
            onPress={() => field.onChange(distanceKm)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}

export function LocationField({ control }: FieldProps) {
  const { field: lat, fieldState } = useController({ control, name: 'lat' });
  const { field: lng } = useController({ control, name: 'lng' });
  const hasValue = Number.isFinite(lat.value) && Number.isFinite(lng.value);
  return (
    <LocationPicker
      label="Place"
      kind="event"
      value={hasValue ? { lat: lat.value, lng: lng.value } : null}
      errorMessage={fieldState.error && 'Choose where the run starts.'}
      onChange={(coordinates) => {
        lat.onChange(coordinates?.lat);
        lng.onChange(coordinates?.lng);
      }}
    />
  );
}

export function RegistrationUrlField({ control }: FieldProps) {
  const { field, fieldState } = useController({ control, name: 'registrationUrl' });
  const [text, setText] = useState(field.value ?? '');
  return (
    <TextField
      label="Registration link (optional)"
      placeholder="example.com/register"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      value={text}
      error={fieldState.error && 'Enter a web address like example.com/register.'}
      onChangeText={(newText) => {
        setText(newText);
        field.onChange(completeUrl(newText));
      }}
    />
  );
}

export function DescriptionField({ control }: FieldProps) {
  const { field, fieldState } = useController({ control, name: 'description' });
  return (
    <TextField
      label="Details (optional)"
      placeholder="Meeting point, course, pace"
      multiline
      maxLength={EVENT_DESCRIPTION_MAX_LENGTH}
      value={field.value}
      error={fieldState.error && 'Some characters cannot be saved.'}
      onChangeText={field.onChange}
    />
  );
}
