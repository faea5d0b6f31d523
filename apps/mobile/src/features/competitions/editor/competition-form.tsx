import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';

import type { EndpointInput } from '@fitness/domain/api';
import {
  type Competition,
  COMPETITION_TITLE_LENGTH_RANGE,
  getCompetitionState,
  saveCompetitionEndpoint,
} from '@fitness/domain/competitions';

import { LocationPicker } from '@/components/geography';
import { useAccount } from '@/data/account/account-context';
import { useProfile } from '@/data/hooks';
import { describeRules } from '@/features/competitions/competition-text';
import { getCompetitionErrorText } from '@/features/competitions/error-text';
import { useStrangerQuestion } from '@/features/competitions/participants/use-stranger-question';
import { refreshCompetitions, useInvitableUsers } from '@/features/competitions/queries';
import { useOfferPush } from '@/features/notifications';
import { useServices } from '@/services/services-context';
import { Button } from '@/ui/button';
import { OfflineNotice } from '@/ui/error-state';
import { formatCount } from '@/ui/format';
import { NavigationHeader } from '@/ui/header';
import { navigateBack } from '@/ui/navigate-back';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { SPORT_APPEARANCES } from '@/ui/sport-appearance';
import { Row } from '@/ui/stack';
import { TextField } from '@/ui/text-field';
import { useShowToast } from '@/ui/toast';
import { useConfirmLeave } from '@/ui/use-confirm-leave';
import { useNow } from '@/utilities/use-now';
import { InviteesField } from './invitees-field';
import { DisciplineFields, PeriodFields, VisibilityField } from './rule-fields';
import { TemplateRow } from './template-row';
import {
  type CompetitionFormValues,
  type SettingsErrors,
  useCompetitionForm,
} from './use-competition-form';

type SaveRequest = EndpointInput<typeof saveCompetitionEndpoint>['body'];

const { min: MIN_TITLE_LENGTH, max: MAX_TITLE_LENGTH } = COMPETITION_TITLE_LENGTH_RANGE;
const TITLE_ERROR_TEXT = `Give it a title of ${MIN_TITLE_LENGTH} to ${MAX_TITLE_LENGTH} characters.`;

/** The invalid field may be scrolled out of view, so a toast repeats its error. */
function getFirstErrorText(errors: SettingsErrors = {}): string {
  if (errors.title) return TITLE_ERROR_TEXT;
  const error = errors.workout ?? errors.exerciseId ?? errors.endsAt;
  return error?.message ?? 'Check the highlighted field.';
}

function useSaveCompetition(existing: Competition | undefined, allowLeave: () => void) {
  const { api, queryClient } = useAccount();
  const { device, haptics } = useServices();
  const showToast = useShowToast();
  const offerPush = useOfferPush();
  // One id for all tries, so that a retry after a lost response creates no second competition.
  const [id] = useState(() => existing?.id ?? device.generateId());
  return useMutation({
    mutationFn: (body: SaveRequest) => api.call(saveCompetitionEndpoint, { params: { id }, body }),
    onSuccess(competition, { isDraft, inviteeIds }) {
      refreshCompetitions(queryClient, competition);
      haptics.play('success');
      if (!isDraft && inviteeIds.length > 0)
        showToast(`${formatCount(inviteeIds.length, 'invitation')} sent`);
      if (!isDraft) offerPush();
      allowLeave();
      if (existing) navigateBack();
      else router.replace(`/competitions/${id}`);
    },
    onError(error) {
      showToast(getCompetitionErrorText(error), 'error');
      refreshCompetitions(queryClient);
    },
  });
}

interface CompetitionFormProps {
  title: string;
  getInitialValues: (now: Date) => CompetitionFormValues;
  /** Omit it to create a competition. */
  existing?: Competition;
  hasTemplates?: boolean;
}

export function CompetitionForm({
  title: screenTitle,
  getInitialValues,
  existing,
  hasTemplates,
}: CompetitionFormProps) {
  const invitableUsers = useInvitableUsers().data;
  const { distanceUnit } = useProfile();
  const showToast = useShowToast();
  const now = useNow();
  const state = existing ? getCompetitionState(existing, now.getTime()) : 'draft';
  const lockedRules = existing && state !== 'draft' && state !== 'upcoming' ? existing : undefined;
  const [initialValues] = useState(() => getInitialValues(now));
  const { fieldsProps, inviteesField, isDirty, handleSubmit } = useCompetitionForm(
    initialValues,
    lockedRules !== undefined,
  );
  const { settings, errors, onChange } = fieldsProps;
  // A friend can be removed while a draft or this form still lists them.
  const inviteeIds = inviteesField.value.filter(
    (inviteeId) => invitableUsers?.some((user) => user.id === inviteeId) ?? true,
  );
  const mutation = useSaveCompetition(existing, useConfirmLeave(isDirty));
  const askAboutStrangers = useStrangerQuestion(existing);

  function renderSaveButton(label: string, isDraft: boolean) {
    const submit = handleSubmit(
      (values) => {
        // The competition may have become live while its rules were being edited.
        const { title, location } = values.settings;
        const savedSettings = lockedRules ? { ...lockedRules, title, location } : values.settings;
        const removedInviteeIds = existing?.draftInviteeIds.filter(
          (id) => !inviteeIds.includes(id),
        );
        return askAboutStrangers(savedSettings.visibility, (removesStrangers) =>
          mutation.mutate({
            settings: savedSettings,
            isDraft,
            inviteeIds,
            removedInviteeIds,
            removesStrangers,
          }),
        );
      },
      (formErrors) => showToast(getFirstErrorText(formErrors.settings), 'error'),
    );
    const isSaving = mutation.isPending && mutation.variables.isDraft === isDraft;
    return (
      <Button
        label={label}
        variant={isDraft ? 'secondary' : 'accent'}
        isFlexible
        isLoading={isSaving}
        isDisabled={mutation.isPending && !isSaving}
        onPress={() => void submit()}
      />
    );
  }

  return (
    <Screen
      header={<NavigationHeader title={screenTitle} />}
      footer={
        <Row>
          {state === 'draft' && renderSaveButton('Save draft', true)}
          {renderSaveButton(state === 'draft' ? 'Publish' : 'Save', false)}
        </Row>
      }
    >
      <OfflineNotice message="Saving a competition needs a connection." />
      {hasTemplates && <TemplateRow {...fieldsProps} />}
      <TextField
        label="Title"
        placeholder="Name your competition"
        maxLength={MAX_TITLE_LENGTH}
        enterKeyHint="done"
        value={settings.title}
        error={errors.title && TITLE_ERROR_TEXT}
        onChangeText={(title) => onChange({ title })}
      />
      {lockedRules ? (
        <Notice
          title="The rules cannot change once it is live"
          message={describeRules(lockedRules, distanceUnit)}
          icon={Lock}
        />
      ) : (
        <>
          <DisciplineFields {...fieldsProps} />
          <Notice
            message={describeRules(settings, distanceUnit)}
            icon={Trophy}
            color={SPORT_APPEARANCES[settings.sport].color}
          />
          <PeriodFields {...fieldsProps} />
          <VisibilityField {...fieldsProps} />
        </>
      )}
      {state === 'draft' && <InviteesField value={inviteeIds} onChange={inviteesField.onChange} />}
      <LocationPicker
        label="Place"
        isOptional
        value={settings.location}
        onChange={(location) => onChange({ location })}
      />
    </Screen>
  );
}
