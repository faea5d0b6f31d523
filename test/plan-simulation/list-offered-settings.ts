import {
  hasConsecutiveWeekdays,
  listOfferedMinutes,
  listSettingsProblems,
  type PlanEquipment,
  planGoalSchema,
  type PlanSettings,
} from '@fitness/domain/plans';
import { fitnessLevelSchema } from '@fitness/domain/profile';

import { groupBy } from './group-by';

function listSubsets<Item>(items: readonly Item[]): Item[][] {
  return items.reduce<Item[][]>(
    (subsets, item) => [...subsets, ...subsets.map((subset) => [...subset, item])],
    [[]],
  );
}

const EQUIPMENT_CHOICES: PlanEquipment[][] = [
  ...listSubsets<PlanEquipment>(['dumbbell', 'band', 'pull-up-bar']),
  ['gym'],
];

/** The workouts depend only on the number of days, and on whether two of them are consecutive. */
const WEEKDAY_GROUPS = groupBy(
  listSubsets([0, 1, 2, 3, 4, 5, 6]),
  (weekdays) => `${weekdays.length}/${hasConsecutiveWeekdays(weekdays)}`,
);

/** Lists every offered combination of a generated plan. `getRandom` picks each one's weekdays. */
export function listOfferedSettings(getRandom: () => number): PlanSettings[] {
  const offeredSettings: PlanSettings[] = [];
  for (const goal of planGoalSchema.options)
    for (const level of fitnessLevelSchema.options)
      for (const minutes of listOfferedMinutes(goal))
        for (const equipment of EQUIPMENT_CHOICES)
          for (const group of WEEKDAY_GROUPS) {
            const weekdays = group[Math.floor(getRandom() * group.length)]!;
            offeredSettings.push({ goal, level, minutes, equipment, weekdays, workoutIds: [] });
          }
  return offeredSettings.filter((settings) => listSettingsProblems(settings).length === 0);
}
