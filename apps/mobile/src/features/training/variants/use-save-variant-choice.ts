import { chooseVariant } from '@fitness/domain/plans';

import { useStoreWrite } from '@/components/sync';
import { useAccount } from '@/data/account/account-context';

/** Returns a function that makes later workouts use the variant `toId` in place of `fromId`. */
export function useSaveVariantChoice(): (fromId: string, toId: string) => void {
  const { user } = useAccount();
  const writeToStore = useStoreWrite();
  return (fromId, toId) =>
    void writeToStore((store) => {
      const profile = store.get('profiles', user.id);
      if (profile === null) return;
      const variantChoices = chooseVariant(profile.variantChoices ?? {}, fromId, toId);
      store.save('profiles', { ...profile, variantChoices });
    });
}
