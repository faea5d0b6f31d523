import { beforeAll, describe, expect, it } from 'vitest';

import { createRandomSource } from '../../../../dev/pose-generator/random';
import { buildPlan } from '../../../../test/plan-factories';
import { CHECKS } from '../../../../test/plan-simulation/checks';
import { listOfferedSettings } from '../../../../test/plan-simulation/list-offered-settings';
import { simulatePlan } from '../../../../test/plan-simulation/simulate-plan';
import { planGoalSchema } from './training-plan';

const SEED = 17;
const SIMULATION_TIMEOUT_MS = 120_000;
const GENERATED_GOALS = planGoalSchema.options.filter((goal) => goal !== 'rotation');

describe.each(GENERATED_GOALS)('12 weeks of every offered plan for the goal %s', (goal) => {
  const violations = new Map<string, string>();

  beforeAll(() => {
    const getRandom = createRandomSource(SEED);
    for (const settings of listOfferedSettings(getRandom).filter(
      (offered) => offered.goal === goal,
    ))
      for (const persona of ['thrives', 'stalls', 'skips'] as const) {
        const plan = buildPlan(settings, new Date(2026, 8, 14 + Math.floor(getRandom() * 7), 7));
        const simulation = simulatePlan(plan, persona, getRandom);
        for (const [name, check] of Object.entries(CHECKS)) {
          const violation = check(plan, simulation, persona);
          if (violation)
            violations.set(name, `${persona}, ${JSON.stringify(settings)}: ${violation}`);
        }
      }
  }, SIMULATION_TIMEOUT_MS);

  it.each(Object.keys(CHECKS))('%s', (name) => {
    expect(violations.get(name)).toBeUndefined();
  });
});
