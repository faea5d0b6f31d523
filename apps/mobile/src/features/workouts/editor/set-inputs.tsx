import {
  getMainSet,
  selectSets,
  type SetSelector,
  type DraftExercise,
  type Step,
} from '@fitness/domain/workouts';

import { describeAdaptedReps, type TargetContext } from '@/features/workouts/describe-sets';
import { getTargetField, listOtherFields, REPS_FIELD, type SetField } from './set-fields';
import { OpenTarget, ValueInput } from './value-input';

interface SetInputsProps {
  exercise: DraftExercise;
  selector: SetSelector;
  /** Starts the accessible name of each input, such as "Set 2". Tiles have headings instead. */
  setName?: string;
  context: TargetContext;
  onUpdate: (updateSet: (step: Step) => Step) => void;
  onShowOptions: () => void;
}

/** The inputs for the target, weight and rest of the selected sets. They fill a row. */
export function SetInputs({
  exercise,
  selector,
  setName,
  context,
  onUpdate,
  onShowOptions,
}: SetInputsProps) {
  const sets = selectSets(exercise, selector);
  const mainSet = getMainSet({ sets });
  const targetField = getTargetField(mainSet, context);
  const getLabels = ({ name, heading }: Pick<SetField, 'name' | 'heading'>) =>
    setName === undefined ? { label: name, heading } : { label: `${setName}: ${name}` };

  function renderInput(field: SetField) {
    const values = sets.map(field.getValue);
    return (
      <ValueInput
        key={field.name}
        {...getLabels(field)}
        kind={field.kind}
        values={field === targetField ? values.filter((value) => value !== null) : values}
        adaptedText={
          field === REPS_FIELD && sets.every(field.isValid)
            ? describeAdaptedReps(sets, context.levelScale)
            : null
        }
        isInvalid={!sets.every(field.isValid)}
        onChange={(value) => onUpdate((step) => field.setValue(step, value))}
      />
    );
  }

  return (
    <>
      {targetField !== null && renderInput(targetField)}
      {mainSet.isOpen && context.format !== 'tabata' && (
        <OpenTarget
          {...getLabels({ name: 'Open target', heading: 'Reps' })}
          onPress={onShowOptions}
        />
      )}
      {listOtherFields(mainSet, context).map(renderInput)}
    </>
  );
}
