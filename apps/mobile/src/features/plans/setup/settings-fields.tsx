import {
  getDayCountRange,
  listOfferedMinutes,
  listSettingsProblems,
  type PlanEquipment,
  planEquipmentSchema,
  type PlanSettings,
} from '@fitness/domain/plans';
import { fitnessLevelSchema } from '@fitness/domain/profile';

import { FITNESS_LEVEL_LABELS } from '@/features/account';
import { Chip } from '@/ui/chip';
import { FieldError } from '@/ui/field-error';
import { SectionHeader } from '@/ui/section-header';
import { SegmentedControl } from '@/ui/segmented-control';
import { Row } from '@/ui/stack';
import { spacing } from '@/ui/tokens';
import { RotationField } from './rotation-field';
import { WeekdayField } from './weekday-field';

const EQUIPMENT_LABELS: Record<PlanEquipment, string> = {
  dumbbell: 'Dumbbells',
  band: 'Band',
  'pull-up-bar': 'Pull-up bar',
  gym: 'Full gym',
};

const LEVEL_OPTIONS = fitnessLevelSchema.options.map((value) => ({
  value,
  label: FITNESS_LEVEL_LABELS[value],
}));

function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

interface SettingsFieldsProps {
  settings: PlanSettings;
  showsProblems: boolean;
  onChange: (changes: Partial<PlanSettings>) => void;
}

export function SettingsFields({ settings, showsProblems, onChange }: SettingsFieldsProps) {
  const { goal, weekdays, minutes, equipment, level, workoutIds } = settings;
  const problems = showsProblems ? listSettingsProblems(settings) : [];
  const { min, max } = getDayCountRange(goal);

  return (
    <>
      <SectionHeader title="Training days" detail={`${weekdays.length} a week`} />
      <WeekdayField
        weekdays={weekdays}
        onToggle={(weekday) => onChange({ weekdays: toggleItem(weekdays, weekday) })}
      />
      {problems.includes('day_count') && <FieldError message={`Choose ${min} to ${max} days.`} />}
      {problems.includes('consecutive_runs') && (
        <FieldError message="Leave a rest day between runs." />
      )}

      {goal === 'rotation' ? (
        <>
          <SectionHeader title="Workouts" detail="They repeat in this order" />
          <RotationField
            workoutIds={workoutIds}
            onChange={(ids) => onChange({ workoutIds: ids })}
          />
          {problems.includes('empty_rotation') && (
            <FieldError message="Add at least one workout." />
          )}
        </>
      ) : (
        <>
          <SectionHeader title="Time for a workout" />
          <SegmentedControl
            label="Time for a workout"
            options={listOfferedMinutes(goal).map((value) => ({
              value: String(value),
              label: `${value} min`,
            }))}
            value={String(minutes)}
            onChange={(value) => onChange({ minutes: Number(value) })}
          />
          <SectionHeader title="Your level" />
          <SegmentedControl
            label="Your level"
            options={LEVEL_OPTIONS}
            value={level}
            onChange={(value) => onChange({ level: value })}
          />
        </>
      )}

      {goal !== 'rotation' && goal !== 'first-5k' && (
        <>
          <SectionHeader title="Equipment" />
          <Row style={{ flexWrap: 'wrap', rowGap: 0, columnGap: spacing.sm }}>
            <Chip
              label="None"
              isSelected={equipment.length === 0}
              onPress={() => onChange({ equipment: [] })}
            />
            {planEquipmentSchema.options.map((item) => (
              <Chip
                key={item}
                label={EQUIPMENT_LABELS[item]}
                isSelected={equipment.includes(item)}
                onPress={() => onChange({ equipment: toggleItem(equipment, item) })}
              />
            ))}
          </Row>
          {problems.includes('bar_required') && (
            <FieldError message="This goal needs a pull-up bar." />
          )}
        </>
      )}
    </>
  );
}
