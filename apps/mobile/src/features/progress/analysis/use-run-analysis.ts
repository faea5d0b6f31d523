import { useMutation } from '@tanstack/react-query';

import { useAccount } from '@/data/account/account-context';
import { useProfile } from '@/data/hooks';
import { useServices } from '@/services/services-context';
import { readAnalysisRequest } from './read-analysis-request';

export function useRunAnalysis() {
  const { createAnalyser } = useServices();
  const { api, store, sync } = useAccount();
  const profile = useProfile();
  return useMutation({
    async mutationFn() {
      // The server counts the finished sessions that it has stored.
      await sync.syncNow();
      const analysis = await createAnalyser(api).analyse(
        readAnalysisRequest(store, profile, new Date()),
      );
      store.applyServerRecord('analyses', analysis.id, analysis);
      return analysis;
    },
  });
}
