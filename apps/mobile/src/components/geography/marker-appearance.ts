import Activity from 'lucide-react-native/icons/activity';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Flag from 'lucide-react-native/icons/flag';
import Trophy from 'lucide-react-native/icons/trophy';

import type { MarkerKind } from '@fitness/domain/map';

import type { Icon } from '@/ui/icon';
import { colors } from '@/ui/tokens';

interface MarkerAppearance {
  label: string;
  pluralLabel: string;
  icon: Icon;
  color: string;
}

export const MARKER_APPEARANCES: Record<MarkerKind, MarkerAppearance> = {
  presenceCell: {
    label: 'Training spot',
    pluralLabel: 'Spots',
    icon: Activity,
    color: colors.accent,
  },
  competition: {
    label: 'Competition',
    pluralLabel: 'Competitions',
    icon: Trophy,
    color: colors.live,
  },
  event: { label: 'Event', pluralLabel: 'Events', icon: Flag, color: colors.running },
  bookmark: { label: 'Bookmark', pluralLabel: 'Bookmarks', icon: Bookmark, color: colors.game },
};
