import BellOff from 'lucide-react-native/icons/bell-off';

import { useServices } from '@/services/services-context';
import { ListGroup, ListRow } from '@/ui/list-row';
import { colors } from '@/ui/tokens';
import { useNotificationPermission, useRequestPermission } from './permission';

/** Offers push notifications. It renders nothing once they are allowed. */
export function PushPermissionRow() {
  const { device } = useServices();
  const permission = useNotificationPermission();
  const requestPermission = useRequestPermission();
  if (permission === undefined || permission === 'granted') return null;
  const isDenied = permission === 'denied';
  return (
    <ListGroup>
      <ListRow
        title="Push is off"
        subtitle={isDenied ? 'Open Settings to allow it' : 'Allow it to get these at once'}
        icon={BellOff}
        iconColor={colors.warning}
        onPress={isDenied ? device.openSettings : requestPermission}
      />
    </ListGroup>
  );
}
