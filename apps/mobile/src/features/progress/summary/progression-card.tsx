import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useCallback } from 'react';

import { applyVariantChoices } from '@fitness/domain/plans';
import type { Profile } from '@fitness/domain/profile';
import {
  PROGRESSION_SESSION_COUNT,
  type Session,
  suggestLevelScale,
} from '@fitness/domain/sessions';
import { findStarterWorkout } from '@fitness/domain/workouts';

import { useStoreWrite } from '@/components/sync';
import { useLocalQuery, useProfile } from '@/data/hooks';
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

/** A starter stores no scale of its own, so it has that of its session. */
function findWorkout(store: LocalStore, { workoutId, levelScale }: Session) {
  if (workoutId === null) return null;
  const starter = findStarterWorkout(workoutId);
  if (starter === null) return store.get('workouts', workoutId);
  return { ...starter, levelScale: levelScale ?? starter.levelScale };
}

/** Only the latest session of an own or a starter workout carries a suggestion. */
function findSuggestion(store: LocalStore, session: Session, profile: Profile) {
  const workout = findWorkout(store, session);
  if (workout === null) return null;
  const sessions = store.sessions.listWorkoutSessions(workout.id, PROGRESSION_SESSION_COUNT);
  if (sessions[0]?.id !== session.id) return null;
  const levelScale = suggestLevelScale(
    applyVariantChoices(workout, profile.variantChoices),
    sessions,
  );
  const isAccepted = levelScale === profile.starterLevelScales?.[workout.id];
  return levelScale === null || isAccepted ? null : { workout, levelScale };
}

export function ProgressionCard({ session }: { session: Session }) {
  const profile = useProfile();
  const suggestion = useLocalQuery(
    ['sessions', 'workouts'],
    useCallback((store) => findSuggestion(store, session, profile), [session, profile]),
  );
  const writeToStore = useStoreWrite();
  const showToast = useShowToast();
  if (suggestion === null) return null;

  const { workout, levelScale } = suggestion;
  const { title, verb, outcome, icon, color } =
    OFFERS[levelScale > workout.levelScale ? 'raise' : 'lower'];
  const percentage = `${formatNumber(levelScale * 100)}%`;

  function saveLevelScale(store: LocalStore): void {
    if (findStarterWorkout(workout.id)) {
      const starterLevelScales = { ...profile.starterLevelScales, [workout.id]: levelScale };
      store.save('profiles', { ...profile, starterLevelScales });
    } else {
      store.save('workouts', { ...workout, levelScale, updatedAt: new Date().toISOString() });
    }
  }

  function acceptOffer(): void {
    if (writeToStore(saveLevelScale)) showToast(`Targets are now at ${percentage}`);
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
