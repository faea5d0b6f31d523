import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useCallback } from 'react';

import {
  PROGRESSION_SESSION_COUNT,
  type Session,
  suggestLevelScale,
} from '@fitness/domain/sessions';

import { useStoreWrite } from '@/components/sync';
import { useLocalQuery } from '@/data/hooks';
import type { LocalStore } from '@/data/store/local-store';
import { formatNumber } from '@/ui/format';
import { useShowToast } from '@/ui/toast';
import { colors } from '@/ui/tokens';
import { OfferCard } from './offer-card';

const OFFERS = {
  raise: {
    title: 'Ready for more',
    verb: 'Raise',
    outcome: 'met every target',
    icon: TrendingUp,
    color: colors.accent,
  },
  lower: {
    title: 'Make it easier?',
    verb: 'Lower',
    outcome: 'fell short of the targets',
    icon: TrendingDown,
    color: colors.rest,
  },
};

/** Only the latest session of one of the user's own workouts carries a suggestion. */
function findSuggestion(store: LocalStore, { id, workoutId }: Session) {
  const workout = workoutId === null ? null : store.get('workouts', workoutId);
  if (workout === null) return null;
  const sessions = store.sessions.listWorkoutSessions(workout.id, PROGRESSION_SESSION_COUNT);
  const levelScale = sessions[0]?.id === id ? suggestLevelScale(workout, sessions) : null;
  return levelScale === null ? null : { workout, levelScale };
}

export function ProgressionCard({ session }: { session: Session }) {
  const suggestion = useLocalQuery(
    ['sessions', 'workouts'],
    useCallback((store) => findSuggestion(store, session), [session]),
  );
  const writeToStore = useStoreWrite();
  const showToast = useShowToast();
  if (suggestion === null) return null;

  const { workout, levelScale } = suggestion;
  const { title, verb, outcome, icon, color } =
    OFFERS[levelScale > workout.levelScale ? 'raise' : 'lower'];
  const percentage = `${formatNumber(levelScale * 100)}%`;

  function acceptOffer(): void {
    const updatedWorkout = { ...workout, levelScale, updatedAt: new Date().toISOString() };
    if (writeToStore((store) => store.save('workouts', updatedWorkout)))
      showToast(`Targets are now at ${percentage}`);
  }

  return (
    <OfferCard
      icon={icon}
      color={color}
      title={title}
      message={`You ${outcome} in your last ${PROGRESSION_SESSION_COUNT} sessions.`}
      actionLabel={`${verb} targets to ${percentage}`}
      onAccept={acceptOffer}
    />
  );
}
