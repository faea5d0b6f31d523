import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';

import type { RunningEvent } from '@fitness/domain/events';

import { isMissingRecordError } from '@/data/api/is-missing-record';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ErrorState } from '@/ui/error-state';
import { NavigationHeader } from '@/ui/header';
import { navigateBack } from '@/ui/navigate-back';
import { Screen } from '@/ui/screen';
import { Skeleton } from '@/ui/skeleton';
import { colors } from '@/ui/tokens';
import { type EventQuery, useEvent } from './event-queries';

interface EventLoaderProps {
  eventId: string;
  children: (event: RunningEvent, query: EventQuery) => ReactElement;
}

/** Renders the screen that `children` returns, or one for loading, a failure or a missing event. */
export function EventLoader({ eventId, children }: EventLoaderProps) {
  const query = useEvent(eventId);
  const { data: event, error, refetch } = query;
  const isMissing = isMissingRecordError(error);
  if (event && !isMissing) return children(event, query);

  function renderPlaceholder() {
    if (!error) return <Skeleton rowCount={3} rowHeight={140} />;
    if (!isMissing) return <ErrorState error={error} onRetry={() => void refetch()} />;
    return (
      <EmptyState
        icon={CalendarX}
        color={colors.running}
        title="Event not found"
        message="This event is no longer available."
      >
        <Button label="Go back" onPress={navigateBack} />
      </EmptyState>
    );
  }

  return <Screen header={<NavigationHeader title="Event" />}>{renderPlaceholder()}</Screen>;
}
