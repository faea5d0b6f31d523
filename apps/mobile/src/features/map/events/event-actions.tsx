import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ExternalLink from 'lucide-react-native/icons/external-link';

import type { RunningEvent } from '@fitness/domain/events';

import { useServices } from '@/services/services-context';
import { ListGroup, ListRow } from '@/ui/list-row';
import { useShowToast } from '@/ui/toast';
import { colors } from '@/ui/tokens';
import { useOpenUrl } from '@/ui/use-open-url';
import { createCalendarEntry } from './calendar-entry';

/** The rows of an upcoming event that lead to another app. */
export function EventActions({ event }: { event: RunningEvent }) {
  const { calendar } = useServices();
  const openUrl = useOpenUrl();
  const showToast = useShowToast();
  const { registrationUrl } = event;

  function addToCalendar(): void {
    calendar
      .openEntryForm(createCalendarEntry(event))
      .catch(() => showToast('Your calendar did not open. Check its access in Settings.', 'error'));
  }

  return (
    <ListGroup>
      {registrationUrl ? (
        <ListRow
          title="Register"
          subtitle={new URL(registrationUrl).hostname}
          icon={ExternalLink}
          iconColor={colors.running}
          onPress={() => openUrl(registrationUrl)}
        />
      ) : null}
      <ListRow
        title="Add to calendar"
        icon={CalendarPlus}
        iconColor={colors.running}
        onPress={addToCalendar}
      />
    </ListGroup>
  );
}
