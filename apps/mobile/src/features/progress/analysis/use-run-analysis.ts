import { useMutation } from '@tanstack/react-query';

import { useAccount } from '@/data/account/account-context';
import { useProfile } from '@/data/hooks';
import { readSetting, type Setting, writeSetting } from '@/data/store/settings';
import { useServices } from '@/services/services-context';
import { readAnalysisRequest } from './read-analysis-request';

/** The id of a request without a response. Sending it again returns what the server saved. */
const PENDING_REQUEST_SETTING: Setting<{ id: string; day: string } | null> = {
  key: 'analysis.pendingRequest',
  defaultValue: null,
};

export function useRunAnalysis() {
  const { createAnalyser, device } = useServices();
  const { api, store, sync } = useAccount();
  const profile = useProfile();
  return useMutation({
    async mutationFn() {
      // The server counts the finished sessions that it has stored.
      await sync.syncNow();
      const now = new Date();
      const day = now.toDateString();
      const pendingRequest = readSetting(store, PENDING_REQUEST_SETTING);
      const id = pendingRequest?.day === day ? pendingRequest.id : device.generateId();
      writeSetting(store, PENDING_REQUEST_SETTING, { id, day });
      const analysis = await createAnalyser(api).analyse({
        id,
        ...readAnalysisRequest(store, profile, now),
      });
      store.applyServerRecord('analyses', analysis.id, analysis);
      writeSetting(store, PENDING_REQUEST_SETTING, null);
      return analysis;
    },
  });
}
