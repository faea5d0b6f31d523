import Bike from 'lucide-react-native/icons/bike';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import PersonStanding from 'lucide-react-native/icons/person-standing';

import type { Sport } from '@fitness/domain/common';

import type { Icon } from './icon';
import { colors } from './tokens';

export const SPORT_APPEARANCES: Record<Sport, { label: string; icon: Icon; color: string }> = {
  bodyweight: { label: 'Bodyweight', icon: PersonStanding, color: colors.accent },
  hiit: { label: 'HIIT', icon: Flame, color: colors.heartRate },
  running: { label: 'Running', icon: Footprints, color: colors.running },
  cycling: { label: 'Cycling', icon: Bike, color: colors.cycling },
};
