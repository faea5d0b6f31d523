import { type Control, useController, type UseFormReturn, useWatch } from 'react-hook-form';

import { getExercise, isCameraCounted } from '@fitness/domain/exercises';
import {
  BPM_RANGE,
  changeTargetType,
  REST_SEC_RANGE,
  type Step,
  TARGET_REPS_RANGE,
  TARGET_SEC_RANGE,
  WEIGHT_KG_RANGE,
  type WorkoutFormat,
} from '@fitness/domain/workouts';

import { useProfile } from '@/data/hooks';
import { formatNumber } from '@/ui/format';
import { Notice } from '@/ui/notice';
import { NumberField } from '@/ui/number-field';
import { SegmentedControl } from '@/ui/segmented-control';
import { describeWeightRange, WeightField } from '@/ui/weight-field';
import { describeRangeError, RangeStepper } from './range-stepper';

const TARGET_TYPES = [
  { value: 'reps', label: 'Reps' },
  { value: 'seconds', label: 'Seconds' },
] as const;

interface StepFieldsProps {
  form: UseFormReturn<Step>;
  format: WorkoutFormat;
}

export function StepFields({ form, format }: StepFieldsProps) {
  const { control } = form;
  const step = useWatch({ control, compute: (values: Step) => values });
  const { hasReps, beatsPerRep } = getExercise(step);
  const isTabata = format === 'tabata';
  const isTimed = step.targetSec !== null;
  const hasLevelReps = format === 'pyramid' && (step.targetReps ?? step.plannedRepCount) !== null;
  return (
    <>
      {isTabata && <Notice message="The Tabata clock sets the work and the rest." />}
      {!isTabata && isCameraCounted(step) && (
        <SegmentedControl
          label="Target"
          options={TARGET_TYPES}
          value={isTimed ? 'seconds' : 'reps'}
          isOnSurface
          onChange={(targetType) =>
            form.reset(changeTargetType(step, targetType), { keepDefaultValues: true })
          }
        />
      )}
      {hasLevelReps && <Notice message="Each level of the pyramid sets the reps." />}
      {!isTabata &&
        !hasLevelReps &&
        (isTimed ? (
          <RangeStepper
            key="targetSec"
            control={control}
            name="targetSec"
            label="Time"
            caption="seconds"
            unit="seconds"
            range={TARGET_SEC_RANGE}
            increment={5}
          />
        ) : (
          <RangeStepper
            key="targetReps"
            control={control}
            name="targetReps"
            label="Target reps"
            unit="reps"
            range={TARGET_REPS_RANGE}
          />
        ))}
      <RangeStepper
        control={control}
        name="bpm"
        label="Metronome"
        unit="BPM"
        range={BPM_RANGE}
        increment={5}
        caption={
          hasReps && step.bpm > 0
            ? `BPM · ${formatNumber((beatsPerRep * 60) / step.bpm, 1)} s a rep`
            : 'BPM'
        }
      />
      {!isTabata && (
        <RangeStepper
          control={control}
          name="restSec"
          label="Rest after"
          caption="seconds"
          unit="seconds"
          range={REST_SEC_RANGE}
          increment={5}
        />
      )}
      {hasReps && isTimed && <PlannedRepsField control={control} />}
      <PlannedWeightField control={control} />
    </>
  );
}

function PlannedRepsField({ control }: { control: Control<Step> }) {
  const { field, fieldState } = useController({ control, name: 'plannedRepCount' });
  return (
    <NumberField
      label="Planned reps (optional)"
      hint="You confirm them with one tap after the step."
      isInteger
      isOnSurface
      value={field.value}
      error={fieldState.error && describeRangeError(TARGET_REPS_RANGE, 'reps')}
      onChange={field.onChange}
    />
  );
}

function PlannedWeightField({ control }: { control: Control<Step> }) {
  const { field, fieldState } = useController({ control, name: 'plannedWeightKg' });
  const { weightUnit } = useProfile();
  return (
    <WeightField
      label="Planned weight (optional)"
      hint={
        field.value === null
          ? undefined
          : 'A step with a weight keeps its reps at every fitness level.'
      }
      isOnSurface
      unit={weightUnit}
      weightKg={field.value}
      error={fieldState.error && `Enter ${describeWeightRange(WEIGHT_KG_RANGE, weightUnit)}.`}
      onChange={field.onChange}
    />
  );
}
