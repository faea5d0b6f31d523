import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import type { Competition, Scoring } from '@fitness/domain/competitions';

import { LocationPreview } from '@/components/geography';
import { useProfile } from '@/data/hooks';
import { describeGoal, describeRules } from '@/features/competitions/competition-text';
import { formatCount, formatDate, formatTime } from '@/ui/format';
import { ListGroup, ListRow } from '@/ui/list-row';
import { SectionHeader } from '@/ui/section-header';
import { SPORT_APPEARANCES } from '@/ui/sport-appearance';
import { describeLinkedWorkout, LinkedWorkoutSheet } from './linked-workout-sheet';
import { ParticipantsSheet } from './participants-sheet';

const SCORING_TEXTS: Record<Scoring, string> = {
  best: 'Your best attempt counts.',
  total: 'Each session is added when it syncs.',
};

function formatTimestamp(timestamp: string): string {
  const date = new Date(timestamp);
  return `${formatDate(date)}, ${formatTime(date)}`;
}

function describeOwner({ owner }: Competition, userId: string): string {
  if (owner === null) return 'The organiser has left the app';
  return `Organised by ${owner.id === userId ? 'you' : owner.displayName}`;
}

/** The rules, period, participants and place of a competition. */
export function CompetitionFacts({ competition }: { competition: Competition }) {
  const { id: userId, distanceUnit } = useProfile();
  const [openSheet, setOpenSheet] = useState<'participants' | 'workout' | null>(null);
  const { workout, location } = competition;
  const sport = SPORT_APPEARANCES[competition.sport];
  const isPublic = competition.visibility === 'public';
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <SectionHeader title="Rules" detail={sport.label} />
      <ListGroup>
        <ListRow
          icon={sport.icon}
          iconColor={sport.color}
          title={describeGoal(competition, distanceUnit)}
          subtitle={`${describeRules(competition, distanceUnit)} ${SCORING_TEXTS[competition.scoring]}`}
        />
        {workout && (
          <ListRow
            icon={Dumbbell}
            title={workout.name}
            subtitle={describeLinkedWorkout(workout)}
            onPress={() => setOpenSheet('workout')}
          />
        )}
        <ListRow
          icon={CalendarClock}
          title={`Until ${formatTimestamp(competition.endsAt)}`}
          subtitle={`From ${formatTimestamp(competition.startsAt)}`}
        />
        <ListRow
          icon={isPublic ? Globe : Lock}
          title={isPublic ? 'Open to everyone' : 'Invite only'}
          subtitle={describeOwner(competition, userId)}
        />
        <ListRow
          icon={Users}
          title={formatCount(competition.participantCount, 'participant')}
          onPress={() => setOpenSheet('participants')}
        />
      </ListGroup>
      {location && <LocationPreview coordinates={location} kind="competition" />}
      {openSheet === 'participants' && (
        <ParticipantsSheet competition={competition} onClose={closeSheet} />
      )}
      {openSheet === 'workout' && workout && (
        <LinkedWorkoutSheet workout={workout} onClose={closeSheet} />
      )}
    </>
  );
}
