import { getRemainingSec } from '@fitness/domain/bubble';
import { router } from 'expo-router';
import Bubbles from 'lucide-react-native/icons/bubbles';

import { InterruptedCard } from '@/components/hud';
import { useSetting } from '@/data/hooks';
import { formatClock, formatCount } from '@/ui/format';
import { IconTile } from '@/ui/icon-tile';
import { colors } from '@/ui/tokens';
import { GAME_MODE_TEXTS } from './game-appearance';
import { ROUND_SETTING, useFinishRound } from './round-storage';

/** Offers Resume and Finish for a round that was interrupted. Without one it renders nothing. */
export function ResumeBubbleCard() {
  const [round] = useSetting(ROUND_SETTING);
  const finishRound = useFinishRound();
  if (round === null) return null;

  return (
    <InterruptedCard
      tile={<IconTile icon={Bubbles} color={colors.game} size={60} />}
      label="Bubble game in progress"
      color={colors.game}
      title={GAME_MODE_TEXTS[round.gameMode].title}
      details={`${formatCount(round.score, 'bubble')} · ${formatClock(getRemainingSec(round))} left`}
      onResume={() => router.navigate('/bubble')}
      onFinish={() => {
        finishRound(round);
        router.push(`/summary/${round.sessionId}`);
      }}
    />
  );
}
