import type { NextStep } from '@fitness/domain/analysis';

import type { Analyser } from '@/services/analyser';

const CANNED_TEXT = 'You trained steadily this week.\nNext: add one short session.';

/** Returns fixed text, or throws the error given to `failWith`. */
export function createFakeAnalyser(generateId: () => string) {
  let failure: Error | null = null;
  let nextStep: NextStep = { action: 'repeatLastSession' };
  const requestIds: string[] = [];

  const analyser: Analyser = {
    async analyse({ id = generateId() }) {
      requestIds.push(id);
      if (failure !== null) throw failure;
      const createdAt = new Date().toISOString();
      const today = createdAt.slice(0, 10);
      return { id, periodFrom: today, periodTo: today, text: CANNED_TEXT, nextStep, createdAt };
    },
  };
  return {
    ...analyser,
    listRequestIds: () => [...requestIds],
    setNextStep(newNextStep: NextStep) {
      nextStep = newNextStep;
    },
    failWith(error: Error | null) {
      failure = error;
    },
  };
}
