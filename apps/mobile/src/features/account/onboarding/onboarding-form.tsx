import { useState } from 'react';

import type { Profile } from '@fitness/domain/profile';

import { usePendingLink } from '@/components/links';
import { useStoreWrite } from '@/components/sync';
import { useAccount } from '@/data/account/account-context';
import { useAuthenticator } from '@/data/auth/auth-context';
import { writeSetting } from '@/data/store/settings';
import { FitnessLevelField } from '@/features/account/profile-form/fitness-level-field';
import { BodyWeightField, DisplayNameField } from '@/features/account/profile-form/profile-fields';
import { useProfileForm } from '@/features/account/profile-form/use-profile-form';
import { useServices } from '@/services/services-context';
import { Button } from '@/ui/button';
import { TitleHeader } from '@/ui/header';
import { Screen } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { Row } from '@/ui/stack';
import { PLAN_REQUEST_SETTING } from './plan-request';

export function OnboardingForm() {
  const { user } = useAccount();
  const writeToStore = useStoreWrite();
  const authenticator = useAuthenticator();
  const { device } = useServices();
  const pendingLink = usePendingLink();
  const [initialProfile] = useState<Profile>(() => ({
    id: user.id,
    displayName: '',
    fitnessLevel: 'beginner',
    bodyWeightKg: null,
    maxHeartRateBpm: null,
    shareLocation: false,
    createdAt: new Date().toISOString(),
    ...device.getRegionalDefaults(),
  }));
  const { control, handleSubmit } = useProfileForm(initialProfile);
  const saveProfile = (isPlanRequested: boolean) =>
    void handleSubmit((profile) =>
      writeToStore((store) => {
        writeSetting(store, PLAN_REQUEST_SETTING, isPlanRequested);
        store.save('profiles', profile);
      }),
    )();

  return (
    <Screen
      header={
        <TitleHeader overline="Welcome" title="About you">
          <Button label="Sign out" isCompact onPress={() => void authenticator.signOut()} />
        </TitleHeader>
      }
      footer={
        pendingLink ? (
          <Button label="Continue" variant="accent" onPress={() => saveProfile(false)} />
        ) : (
          <Row gap={10}>
            <Button label="Start training" isFlexible onPress={() => saveProfile(false)} />
            <Button
              label="Get a plan"
              variant="accent"
              isFlexible
              onPress={() => saveProfile(true)}
            />
          </Row>
        )
      }
    >
      <DisplayNameField control={control} />
      <SectionHeader title="Your level" detail="Sets your rep targets" />
      <FitnessLevelField control={control} />
      <SectionHeader title="Your body" detail="Only you see this" />
      <BodyWeightField control={control} />
    </Screen>
  );
}
