import { zodResolver } from '@hookform/resolvers/zod';
import { addDays } from 'date-fns/addDays';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { type DefaultValues, useForm } from 'react-hook-form';

import { calendarDateSchema } from '@fitness/domain/common';
import {
  type EventInput,
  eventInputSchema,
  hasStartPassed,
  saveEventEndpoint,
  toCalendarDate,
  toLocalTime,
} from '@fitness/domain/events';
import { listChangedFields } from '@fitness/domain/sync';

import { useAccount } from '@/data/account/account-context';
import { useServices } from '@/services/services-context';
import { Button } from '@/ui/button';
import { OfflineNotice } from '@/ui/error-state';
import { FieldError } from '@/ui/field-error';
import { NavigationHeader } from '@/ui/header';
import { navigateBack } from '@/ui/navigate-back';
import { RecordLoader } from '@/ui/record-loader';
import { Screen } from '@/ui/screen';
import { useShowToast } from '@/ui/toast';
import { useConfirmLeave } from '@/ui/use-confirm-leave';
import { useNow } from '@/utilities/use-now';
import {
  DEFAULT_START_TIME,
  DescriptionField,
  DistanceField,
  LocationField,
  RegistrationUrlField,
  StartField,
  TitleField,
} from './event-fields';
import { useEventMutation, useEvent } from './event-queries';
import { getEventErrorText, EVENT_NOT_FOUND } from './event-text';

const DEFAULT_DISTANCE_KM = 10;

/** The start must be in the future, unless an edit keeps the `stored` one. */
function createFormSchema(stored?: DefaultValues<EventInput>) {
  const isStartValid = (input: EventInput) =>
    (input.date === stored?.date && input.startTime === stored.startTime) ||
    !hasStartPassed(input, toLocalTime(Date.now()));
  // By default, a refinement would wait until every other field is valid.
  return eventInputSchema.refine(isStartValid, { path: ['date'], when: () => true });
}

interface EventFormProps {
  /** Omit it for a new event. */
  existingEventId?: string;
  defaultValues: DefaultValues<EventInput>;
}

function EventForm({ existingEventId, defaultValues }: EventFormProps) {
  const { api } = useAccount();
  const { device } = useServices();
  const showToast = useShowToast();
  const isNew = existingEventId === undefined;
  // A fixed id makes a repeated request edit the event instead of creating a second one.
  const [id] = useState(() => existingEventId ?? device.generateId());
  const [initialValues] = useState(defaultValues);
  const { control, handleSubmit, formState } = useForm<EventInput>({
    resolver: zodResolver(createFormSchema(isNew ? undefined : initialValues)),
    defaultValues,
  });
  const allowLeave = useConfirmLeave(formState.isDirty);
  const mutation = useEventMutation((input: EventInput) => {
    const changedFields = isNew ? undefined : listChangedFields(initialValues, input);
    return api.call(saveEventEndpoint, { params: { id }, body: { ...input, changedFields } });
  });

  function leaveEditor(): void {
    allowLeave();
    showToast(isNew ? 'Event published' : 'Event saved');
    if (isNew) router.replace(`/events/${id}`);
    else navigateBack();
  }

  const saveEvent = handleSubmit((input) => mutation.mutate(input, { onSuccess: leaveEditor }));

  const footer = (
    <>
      <FieldError message={mutation.isError ? getEventErrorText(mutation.error) : undefined} />
      <Button
        label={isNew ? 'Publish event' : 'Save changes'}
        variant="accent"
        isLoading={mutation.isPending}
        onPress={() => void saveEvent()}
      />
    </>
  );

  return (
    <Screen
      header={<NavigationHeader title={isNew ? 'New event' : 'Edit event'} />}
      footer={footer}
    >
      <OfflineNotice message="Saving an event needs a connection." />
      <TitleField control={control} />
      <StartField control={control} />
      <DistanceField control={control} />
      <LocationField control={control} />
      <RegistrationUrlField control={control} />
      <DescriptionField control={control} />
    </Screen>
  );
}

function ExistingEventEditor({ eventId }: { eventId: string }) {
  return (
    <RecordLoader query={useEvent(eventId)} title="Event" notFound={EVENT_NOT_FOUND}>
      {(event) => (
        <EventForm existingEventId={eventId} defaultValues={eventInputSchema.parse(event)} />
      )}
    </RecordLoader>
  );
}

export function EventEditorScreen() {
  const { id, date } = useLocalSearchParams<{ id?: string; date?: string }>();
  const tomorrow = toCalendarDate(addDays(useNow(), 1));

  if (id) return <ExistingEventEditor eventId={id} />;
  const defaultValues = {
    title: '',
    description: '',
    date: calendarDateSchema.safeParse(date).data ?? tomorrow,
    startTime: DEFAULT_START_TIME,
    distanceKm: DEFAULT_DISTANCE_KM,
    lat: undefined,
    lng: undefined,
  };
  return <EventForm defaultValues={defaultValues} />;
}
