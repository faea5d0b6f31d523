import { useState } from 'react';
import { Controller } from 'react-hook-form';

import { MAX_HEART_RATE_RANGE } from '@fitness/domain/profile';

import { useStoreWrite } from '@/components/sync';
import { useProfile } from '@/data/hooks';
import { FitnessLevelField } from '@/features/account/profile-form/fitness-level-field';
import { BodyWeightField, DisplayNameField } from '@/features/account/profile-form/profile-fields';
import { useProfileForm } from '@/features/account/profile-form/use-profile-form';
import { Button } from '@/ui/button';
import { NavigationHeader } from '@/ui/header';
import { navigateBack } from '@/ui/navigate-back';
import { NumberField } from '@/ui/number-field';
import { Screen } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { useConfirmLeave } from '@/ui/use-confirm-leave';

export function EditProfileScreen() {
  const writeToStore = useStoreWrite();
  const [initialProfile] = useState(useProfile());
  const { control, handleSubmit, formState } = useProfileForm(initialProfile);
  const allowLeave = useConfirmLeave(formState.isDirty);

  const saveProfile = handleSubmit((profile) => {
    if (!writeToStore((store) => store.saveEdit('profiles', initialProfile, profile))) return;
    allowLeave();
    navigateBack();
  });

  return (
    <Screen
      header={<NavigationHeader title="Edit profile" />}
      footer={<Button label="Save" variant="accent" onPress={() => void saveProfile()} />}
    >
      <DisplayNameField control={control} />
      <SectionHeader title="Your level" detail="Sets your rep targets" />
      <FitnessLevelField control={control} />
      <SectionHeader title="Your body" detail="Only you see this" />
      <BodyWeightField control={control} />
      <Controller
        control={control}
        name="maxHeartRateBpm"
        render={({ field, fieldState }) => (
          <NumberField
            ref={field.ref}
            label="Max heart rate (optional)"
            unit="bpm"
            hint="Sets your heart-rate zones."
            isInteger
            value={field.value}
            error={
              fieldState.error &&
              `Enter a whole number from ${MAX_HEART_RATE_RANGE.min} to ${MAX_HEART_RATE_RANGE.max}.`
            }
            onChange={field.onChange}
          />
        )}
      />
    </Screen>
  );
}
