import type { Analyser } from '@/services/analyser';

const CANNED_TEXT = 'You trained steadily this week.\nNext: add one short session.';

/** Returns canned text, or throws the error given to `failWith`. */
export function createFakeAnalyser(generateId: () => string) {
  let failure: Error | null = null;

  const analyser: Analyser = {
    async analyse() {
      if (failure !== null) throw failure;
      const createdAt = new Date().toISOString();
      const today = createdAt.slice(0, 10);
      return { id: generateId(), periodFrom: today, periodTo: today, text: CANNED_TEXT, createdAt };
    },
  };
  return {
    ...analyser,
    failWith(error: Error) {
      failure = error;
    },
  };
}
