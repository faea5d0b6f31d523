import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';
import Moon from 'lucide-react-native/icons/moon';

import {
  type NotificationKind,
  notificationKindSchema,
  QUIET_HOURS,
} from '@fitness/domain/notifications';

import { getErrorMessage } from '@/ui/error-message';
import { ErrorState, StaleDataNotice } from '@/ui/error-state';
import { formatTime } from '@/ui/format';
import { NavigationHeader } from '@/ui/header';
import { ListGroup, SwitchRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Skeleton } from '@/ui/skeleton';
import { useShowToast } from '@/ui/toast';
import { KIND_APPEARANCES } from './kind-appearance';
import { PushPermissionRow } from './push-permission-row';
import { useNotificationSettings, useSwitchKind } from './queries';

function formatHour(hour: number): string {
  return formatTime(setHours(startOfToday(), hour));
}

function KindSwitch({ kind, isEnabled }: { kind: NotificationKind; isEnabled: boolean }) {
  const { icon, color, label, description } = KIND_APPEARANCES[kind];
  const mutation = useSwitchKind(kind);
  const showToast = useShowToast();
  return (
    <SwitchRow
      icon={icon}
      iconColor={color}
      title={label}
      subtitle={description}
      value={mutation.isPending ? mutation.variables : isEnabled}
      onChange={(value) =>
        mutation.mutate(value, { onError: (error) => showToast(getErrorMessage(error), 'error') })
      }
    />
  );
}

export function NotificationSettingsScreen() {
  const query = useNotificationSettings();
  const { data, error } = query;
  return (
    <Screen header={<NavigationHeader title="Notify me about" />}>
      <PushPermissionRow />
      <StaleDataNotice query={query} message="Changes need a connection." />
      {!data &&
        (error ? (
          <ErrorState error={error} onRetry={() => void query.refetch()} />
        ) : (
          <Skeleton rowCount={6} rowHeight={58} />
        ))}
      {data && (
        <>
          <ListGroup>
            {notificationKindSchema.options.map((kind) => (
              <KindSwitch key={kind} kind={kind} isEnabled={!data.mutedKinds.includes(kind)} />
            ))}
          </ListGroup>
          <Notice
            icon={Moon}
            message={`Your night stays quiet from ${formatHour(QUIET_HOURS.start)} to ${formatHour(QUIET_HOURS.end)}. What you miss arrives as one message in the morning.`}
          />
        </>
      )}
    </Screen>
  );
}
