import { createAnalysisEndpoint, MIN_ANALYSIS_SESSION_COUNT } from '@fitness/domain/analysis';

import { buildAnalysisRequest, buildWeeklyTotals } from '../../../analysis-factories';
import { buildSession } from '../../../factories';
import { defineAccessCase, expectForSignedInRoles } from '../access-case';

export const analysisAccessCases = [
  defineAccessCase({
    endpoint: createAnalysisEndpoint,
    description: 'when only the owner has sessions',
    expected: { ...expectForSignedInRoles(409), owner: 200 },
    async arrange({ owner }) {
      for (let index = 0; index < MIN_ANALYSIS_SESSION_COUNT; index += 1)
        await owner.saveRecord('sessions', buildSession());
      return { input: { body: buildAnalysisRequest([buildWeeklyTotals(200, { hrAvg: 130 })]) } };
    },
  }),
];
