import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, useState } from 'react';

import { useIsForeground } from '@/services/device-hooks';
import type { NotificationPermission } from '@/services/notifications';
import { useServices } from '@/services/services-context';
import { ListGroup, ListRow } from '@/ui/list-row';
import { colors } from '@/ui/tokens';

function logFailure(error: unknown): void {
  console.warn('Notification permission check failed', error);
}

/** Offers the setting that the end of a rest needs with the screen locked, if one is missing. */
export function RestAlertRow() {
  const { device, notifications } = useServices();
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);
  useEffect(() => {
    if (isForeground) notifications.getPermission().then(setPermission, logFailure);
  }, [notifications, isForeground]);

  const { openExactAlarmSettings } = notifications;
  if (permission === null) return null;
  if (permission === 'granted') {
    return (
      openExactAlarmSettings && (
        <ListGroup>
          <ListRow
            title="Rest alerts late?"
            subtitle="Allow alarms and reminders in Settings"
            icon={Bell}
            onPress={openExactAlarmSettings}
          />
        </ListGroup>
      )
    );
  }
  const requestPermission = () =>
    void notifications.requestPermission().then(setPermission, logFailure);
  return (
    <ListGroup>
      <ListRow
        title="Rest alerts are off"
        subtitle={permission === 'denied' ? 'Open Settings to allow them' : 'Allow notifications'}
        icon={BellOff}
        iconColor={colors.warning}
        onPress={permission === 'denied' ? device.openSettings : requestPermission}
      />
    </ListGroup>
  );
}
