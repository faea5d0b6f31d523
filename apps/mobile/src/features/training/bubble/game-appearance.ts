import type { Bubble } from '@fitness/domain/bubble';
import type { GameMode } from '@fitness/domain/sessions';
import Footprints from 'lucide-react-native/icons/footprints';
import Hand from 'lucide-react-native/icons/hand';

import type { Icon } from '@/ui/icon';
import { colors } from '@/ui/tokens';

interface GameModeText {
  title: string;
  description: string;
  placement: string;
}

export const GAME_MODE_TEXTS: Record<GameMode, GameModeText> = {
  hands: {
    title: 'Hands only',
    description: 'Reach and swipe. Fits a small room.',
    placement: 'Prop the phone up and step back until it sees your hips and outstretched arms.',
  },
  'full-body': {
    title: 'Full body',
    description: 'Hands pop purple, feet pop blue.',
    placement: 'Prop the phone up about 3\u00A0m away, so that it sees you from head to toe.',
  },
};

export const BUBBLE_APPEARANCES: Record<
  Bubble['kind'],
  { label: string; icon: Icon; color: string }
> = {
  hand: { label: 'Hand bubble', icon: Hand, color: colors.game },
  foot: { label: 'Foot bubble', icon: Footprints, color: colors.rest },
};
