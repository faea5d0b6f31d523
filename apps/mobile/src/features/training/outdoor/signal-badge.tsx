import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';

import type { SignalQuality } from '@fitness/domain/routes';

import { Badge } from '@/ui/badge';
import { colors } from '@/ui/tokens';

const BADGES = {
  none: { label: 'Searching for GPS', icon: LocateOff, color: colors.warning },
  weak: { label: 'Weak GPS', icon: LocateOff, color: colors.warning },
  good: { label: 'GPS ready', icon: LocateFixed, color: colors.accent },
} satisfies Record<SignalQuality, object>;

export function SignalBadge({ quality }: { quality: SignalQuality }) {
  return <Badge {...BADGES[quality]} />;
}
