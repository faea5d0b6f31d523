import { findChosenPath, findPlanPath, hasReachedGoal } from '@fitness/domain/plans';

import { useProfile } from '@/data/hooks';
import type { ActivePlan } from '@/features/plans';
import { GoalReachedCard } from './goal-reached-card';
import { VariantPathCard } from './variant-path-card';

/** The way to the plan's goal or to a basic exercise, if the user is on one. */
export function GoalProgressCard({ activePlan }: { activePlan: ActivePlan | null }) {
  const { variantChoices } = useProfile();
  if (activePlan && hasReachedGoal(activePlan.context, activePlan.progress, activePlan.sessions))
    return <GoalReachedCard goal={activePlan.plan.goal} />;
  const path =
    activePlan && activePlan.context.tracks.length > 0
      ? findPlanPath(activePlan.context, activePlan.progress)
      : findChosenPath(variantChoices);
  return path && <VariantPathCard path={path} />;
}
