import { type ReactNode, useState } from 'react';

import { convertFromMetres, convertToMetres, roundToDecimals } from '@fitness/domain/common';
import {
  createSessionDraftSchema,
  ENTERED_DISTANCE_M_RANGE,
  type SessionDraft,
} from '@fitness/domain/sessions';
import { NAME_LENGTH_RANGE, NOTE_MAX_LENGTH } from '@fitness/domain/workouts';

import { useProfile } from '@/data/hooks';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { DateTimeField } from '@/ui/date-time-field';
import { FieldError } from '@/ui/field-error';
import { formatDistance } from '@/ui/format';
import { NavigationHeader } from '@/ui/header';
import { NumberField } from '@/ui/number-field';
import { Screen } from '@/ui/screen';
import { TextField } from '@/ui/text-field';
import { DurationFields } from './duration-fields';
import { ExerciseFields } from './exercise-fields';
import { UNSTORABLE_TEXT_ERROR } from './set-table';

interface SessionFormProps {
  title: string;
  draft: SessionDraft;
  /** The stored start. It stays valid even if it is in the future. */
  originalStartedAt?: string;
  /** Shown above the fields. */
  children?: ReactNode;
  onChange: (changes: Partial<SessionDraft>) => void;
  /** Called only if `draft` is valid. */
  onSave: () => void;
}

/** Shows a field for each value that `draft` has. */
export function SessionForm(props: SessionFormProps) {
  const { title, draft, originalStartedAt, children, onChange, onSave } = props;
  const { distanceUnit } = useProfile();
  const [validationTimeMs, setValidationTimeMs] = useState<number | null>(null);
  const { name, startedAt, activeSec, distanceM, sets, note } = draft;

  function listInvalidFields(nowMs: number) {
    const latestStartMs = Math.max(nowMs, originalStartedAt ? Date.parse(originalStartedAt) : 0);
    const { error } = createSessionDraftSchema(latestStartMs).safeParse(draft);
    return error?.issues.map((issue) => issue.path[0]) ?? [];
  }

  function saveIfValid(): void {
    const nowMs = Date.now();
    setValidationTimeMs(nowMs);
    if (listInvalidFields(nowMs).length === 0) onSave();
  }

  const invalidFields = validationTimeMs === null ? [] : listInvalidFields(validationTimeMs);
  const getError = (field: keyof SessionDraft, message: string) =>
    invalidFields.includes(field) ? message : undefined;
  const maxDistanceText = formatDistance(ENTERED_DISTANCE_M_RANGE.max, distanceUnit, 0);

  return (
    <Screen
      header={<NavigationHeader title={title} />}
      footer={
        <>
          {invalidFields.length > 0 && <FieldError message="Check the marked fields" />}
          <Button label="Save" variant="accent" onPress={saveIfValid} />
        </>
      }
    >
      {children}
      {sets && (
        <TextField
          label="Name"
          placeholder="Optional"
          value={name}
          maxLength={NAME_LENGTH_RANGE.max}
          error={getError('name', UNSTORABLE_TEXT_ERROR)}
          onChangeText={(text) => onChange({ name: text })}
        />
      )}
      <Card>
        <DateTimeField
          label="Start"
          value={new Date(startedAt)}
          hasTime
          error={getError('startedAt', 'Choose a time in the past')}
          onChange={(date) => onChange({ startedAt: date.toISOString() })}
        />
      </Card>
      {distanceM !== undefined && (
        <NumberField
          label="Distance"
          unit={distanceUnit}
          value={distanceM && roundToDecimals(convertFromMetres(distanceM, distanceUnit), 4)}
          error={getError('distanceM', `Enter the distance, up to ${maxDistanceText}`)}
          onChange={(distance) =>
            onChange({ distanceM: distance && convertToMetres(distance, distanceUnit) })
          }
        />
      )}
      {activeSec !== undefined && (
        <DurationFields
          initialSec={activeSec}
          error={getError('activeSec', 'Enter how long it took, up to 7 days')}
          onChange={(durationSec) => onChange({ activeSec: durationSec })}
        />
      )}
      {sets && (
        <ExerciseFields
          sets={sets}
          isValidated={validationTimeMs !== null}
          onChange={(newSets) => onChange({ sets: newSets })}
        />
      )}
      <TextField
        label="Note"
        placeholder="How did it go?"
        multiline
        value={note}
        maxLength={NOTE_MAX_LENGTH}
        error={getError('note', UNSTORABLE_TEXT_ERROR)}
        onChangeText={(text) => onChange({ note: text })}
      />
    </Screen>
  );
}
