import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';

import { useNotificationPermission, useRequestPermission } from '@/features/notifications';
import { useServices } from '@/services/services-context';
import { ListGroup, ListRow } from '@/ui/list-row';
import { colors } from '@/ui/tokens';

/** Offers the setting that the end of a rest needs with the screen locked, if one is missing. */
export function RestAlertRow() {
  const { device, notifications } = useServices();
  const permission = useNotificationPermission();
  const requestPermission = useRequestPermission();

  const { openExactAlarmSettings } = notifications;
  if (permission === undefined) return null;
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
