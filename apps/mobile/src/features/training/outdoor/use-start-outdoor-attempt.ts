import { router } from 'expo-router';

import type { OutdoorSport } from '@fitness/domain/routes';

import { useAccount } from '@/data/account/account-context';
import { readSetting } from '@/data/store/settings';
import { useServices } from '@/services/services-context';
import { useActivityActions } from './activity-hooks';
import { ACTIVITY_SETTING } from './activity-storage';
import { SPORT_TEXTS } from './route-format';

/** Returns a function that opens the recorder for an attempt, after asking about another activity in progress. */
export function useStartOutdoorAttempt() {
  const { store } = useAccount();
  const { dialogs } = useServices();
  const { finish } = useActivityActions();

  return async (params: { competitionId: string; sport: OutdoorSport }): Promise<void> => {
    const activity = readSetting(store, ACTIVITY_SETTING);
    if (activity !== null && activity.competitionId !== params.competitionId) {
      const { title, noun } = SPORT_TEXTS[activity.sport];
      const isConfirmed = await dialogs.confirm({
        title: `${title} in progress`,
        message: `Your earlier ${noun} is not finished. Save it as it is and start the attempt?`,
        confirmLabel: 'Finish and start new',
      });
      if (!isConfirmed || !finish(activity)) return;
    }
    router.navigate({ pathname: '/outdoor', params });
  };
}
