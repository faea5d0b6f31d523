import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';

import { getLocalDate } from '@fitness/domain/plans';

import { useNotificationPermission } from '@/features/notifications';
import { useToday } from '@/features/plans/plan-hooks';
import { useServices } from '@/services/services-context';
import { Button } from '@/ui/button';
import { ListGroup, ListRow, SwitchRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { colors } from '@/ui/tokens';
import type { Reminder } from './reminder-setting';

interface ReminderFieldsProps {
  reminder: Reminder;
  onChange: (reminder: Reminder) => void;
}

export function ReminderFields({ reminder, onChange }: ReminderFieldsProps) {
  const { DatePicker, device } = useServices();
  const today = useToday();
  const permission = useNotificationPermission();
  const { isEnabled, minuteOfDay } = reminder;
  return (
    <>
      <ListGroup>
        <SwitchRow
          title="Remind me"
          subtitle="On training days, until the workout is done"
          icon={Bell}
          value={isEnabled}
          onChange={(value) => onChange({ ...reminder, isEnabled: value })}
        />
        {isEnabled && (
          <ListRow
            title="Time"
            icon={Clock}
            trailing={
              <DatePicker
                label="Reminder time"
                mode="time"
                value={getLocalDate(today, minuteOfDay)}
                onChange={(date) =>
                  onChange({ ...reminder, minuteOfDay: date.getHours() * 60 + date.getMinutes() })
                }
              />
            }
          />
        )}
      </ListGroup>
      {isEnabled && permission === 'denied' && (
        <>
          <Notice
            title="Notifications are off"
            message="Allow them in Settings to get reminders. Home shows each day's workout either way."
            icon={BellOff}
            color={colors.warning}
          />
          <Button label="Open Settings" isCompact onPress={device.openSettings} />
        </>
      )}
    </>
  );
}
