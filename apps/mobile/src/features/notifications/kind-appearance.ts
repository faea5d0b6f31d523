import CircleX from 'lucide-react-native/icons/circle-x';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Pencil from 'lucide-react-native/icons/pencil';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Trophy from 'lucide-react-native/icons/trophy';
import UserPlus from 'lucide-react-native/icons/user-plus';

import type { NotificationKind } from '@fitness/domain/notifications';

import type { Icon } from '@/ui/icon';
import { colors } from '@/ui/tokens';

interface KindAppearance {
  icon: Icon;
  color: string;
  label: string;
  description: string;
}

export const KIND_APPEARANCES: Record<NotificationKind, KindAppearance> = {
  invitation: {
    icon: MailOpen,
    color: colors.accent,
    label: 'Invitations',
    description: 'A friend invites you to compete',
  },
  friendRequest: {
    icon: UserPlus,
    color: colors.rest,
    label: 'Friend requests',
    description: 'Someone adds your code',
  },
  overtaken: {
    icon: TrendingDown,
    color: colors.game,
    label: 'Overtaken',
    description: 'By a friend, or out of the top three',
  },
  starting: {
    icon: Flag,
    color: colors.accent,
    label: 'Starting',
    description: 'Your competition goes live',
  },
  endingSoon: {
    icon: Hourglass,
    color: colors.warning,
    label: 'Ending soon',
    description: 'The last day or hour',
  },
  result: {
    icon: Trophy,
    color: colors.record,
    label: 'Results',
    description: 'Where you finished',
  },
  changed: {
    icon: Pencil,
    color: colors.rest,
    label: 'Changes',
    description: 'To your competitions and events',
  },
  cancelled: {
    icon: CircleX,
    color: colors.error,
    label: 'Cancellations',
    description: 'Of your competitions and events',
  },
};
