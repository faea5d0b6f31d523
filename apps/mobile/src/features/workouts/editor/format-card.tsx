import { StyleSheet, View } from 'react-native';

import {
  AMRAP_CAP_SEC_RANGE,
  computePyramidLevels,
  EMOM_INTERVAL_SEC_RANGE,
  EMOM_ROUND_COUNT_RANGE,
  isScalableStep,
  PYRAMID_INCREMENT_RANGE,
  PYRAMID_REPS_RANGE,
  pyramidSettingsSchema,
  scaleRepCount,
  STARTER_WORKOUTS,
  type Step,
  TABATA_REST_SEC_RANGE,
  TABATA_ROUND_COUNT_RANGE,
  TABATA_WORK_SEC_RANGE,
  type WorkoutDefinition,
  type WorkoutFormat,
} from '@fitness/domain/workouts';

import { WorkoutChart } from '@/features/workouts/workout-chart';
import { Card } from '@/ui/card';
import { formatClock } from '@/ui/format';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import type { EditorControl, EditorValues } from './editor-form';
import { PREVIEW_HEIGHT, PyramidChart } from './pyramid-chart';
import { RangeStepper } from './range-stepper';

const FORMAT_DESCRIPTIONS: Record<WorkoutFormat, string> = {
  standard: 'Exercises in order, each with sets, reps and rest.',
  tabata: 'Short bursts against the clock. Rounds cycle through your exercises.',
  amrap: 'As many rounds of your exercises as you can before time is up.',
  pyramid: 'Reps climb to a peak and come back down.',
  emom: 'Each round starts on the clock. What is left of it is your rest.',
};

interface FormatFieldsProps {
  control: EditorControl;
  values: EditorValues;
  steps: readonly Step[];
}

interface FormatCardProps extends FormatFieldsProps {
  previewDefinition: WorkoutDefinition | null;
}

function describeSeconds(durationSec: number): string {
  return durationSec > 0 ? `seconds (${formatClock(durationSec)})` : 'seconds';
}

function describeRoundRule(steps: readonly Step[]): string {
  return `Use at least ${steps.length} rounds, one for each exercise.`;
}

/** The live picture of the expanded workout, and the settings of its format. */
export function FormatCard({ previewDefinition, ...fieldsProps }: FormatCardProps) {
  const { values } = fieldsProps;
  return (
    <Card>
      <Preview values={values} previewDefinition={previewDefinition} />
      {values.format === 'tabata' && <TabataFields {...fieldsProps} />}
      {values.format === 'amrap' && <AmrapFields {...fieldsProps} />}
      {values.format === 'pyramid' && <PyramidFields {...fieldsProps} />}
      {values.format === 'emom' && <EmomFields {...fieldsProps} />}
    </Card>
  );
}

/** Every variant has the same height, so that the fields below stay in place while they change. */
function Preview({ values, previewDefinition }: Omit<FormatCardProps, 'control' | 'steps'>) {
  if (values.format === 'pyramid' && pyramidSettingsSchema.safeParse(values.pyramid).success) {
    return <PyramidChart pyramid={values.pyramid} />;
  }
  if (previewDefinition !== null)
    return <WorkoutChart definition={previewDefinition} height={PREVIEW_HEIGHT} />;
  const example = STARTER_WORKOUTS.find(({ format }) => format === values.format);
  return (
    <Column gap={spacing.sm} justify="center" style={styles.placeholder}>
      <View style={styles.example}>
        {example && <WorkoutChart definition={example} height={40} />}
      </View>
      <Text variant="caption" isCentered>
        {FORMAT_DESCRIPTIONS[values.format]}
      </Text>
    </Column>
  );
}

function TabataFields({ control, steps }: FormatFieldsProps) {
  return (
    <Column gap={spacing.sm}>
      <RangeStepper
        control={control}
        name="tabata.workSec"
        label="Work"
        caption="seconds"
        unit="seconds"
        range={TABATA_WORK_SEC_RANGE}
        increment={5}
      />
      <RangeStepper
        control={control}
        name="tabata.restSec"
        label="Rest"
        caption="seconds"
        unit="seconds"
        range={TABATA_REST_SEC_RANGE}
        increment={5}
      />
      <RangeStepper
        control={control}
        name="tabata.roundCount"
        label="Rounds"
        unit="rounds"
        range={TABATA_ROUND_COUNT_RANGE}
        ruleMessage={describeRoundRule(steps)}
      />
    </Column>
  );
}

function AmrapFields({ control, values: { amrapCapSec } }: FormatFieldsProps) {
  return (
    <RangeStepper
      control={control}
      name="amrapCapSec"
      label="Time cap"
      unit="seconds"
      range={AMRAP_CAP_SEC_RANGE}
      increment={60}
      caption={describeSeconds(amrapCapSec)}
    />
  );
}

function EmomFields({ control, values: { emom }, steps }: FormatFieldsProps) {
  return (
    <Column gap={spacing.sm}>
      <RangeStepper
        control={control}
        name="emom.intervalSec"
        label="Every"
        caption={describeSeconds(emom.intervalSec)}
        unit="seconds"
        range={EMOM_INTERVAL_SEC_RANGE}
        increment={10}
      />
      <RangeStepper
        control={control}
        name="emom.roundCount"
        label="Rounds"
        caption="one exercise each"
        unit="rounds"
        range={EMOM_ROUND_COUNT_RANGE}
        ruleMessage={describeRoundRule(steps)}
      />
    </Column>
  );
}

/** The pyramid's levels at the workout's level scale, if that changes them. */
function AdaptedLevels({ values, steps }: Omit<FormatFieldsProps, 'control'>) {
  const pyramid = pyramidSettingsSchema.safeParse(values.pyramid).data;
  if (pyramid === undefined || values.levelScale === 1 || !steps.some(isScalableStep)) return null;
  const levels = computePyramidLevels(pyramid).map((repCount) =>
    scaleRepCount(repCount, values.levelScale),
  );
  return (
    <Text aria-live="polite" variant="captionStrong" color={colors.accent}>
      {`Adapted to your level: ${levels.join(', ')}`}
    </Text>
  );
}

function PyramidFields({ control, values, steps }: FormatFieldsProps) {
  return (
    <Column gap={spacing.sm}>
      <RangeStepper
        control={control}
        name="pyramid.startReps"
        label="Start reps"
        unit="reps"
        range={PYRAMID_REPS_RANGE}
      />
      <RangeStepper
        control={control}
        name="pyramid.peakReps"
        label="Peak reps"
        unit="reps"
        range={PYRAMID_REPS_RANGE}
        ruleMessage={`The peak must be above the start of ${values.pyramid.startReps}.`}
      />
      <RangeStepper
        control={control}
        name="pyramid.repIncrement"
        label="Step size"
        unit="reps"
        range={PYRAMID_INCREMENT_RANGE}
      />
      <AdaptedLevels values={values} steps={steps} />
    </Column>
  );
}

const styles = StyleSheet.create({
  placeholder: { minHeight: PREVIEW_HEIGHT },
  example: { opacity: 0.3 },
});
