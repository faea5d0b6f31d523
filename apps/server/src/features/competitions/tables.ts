import type {
  CompetitionState,
  LinkedWorkout,
  Metric,
  ParticipantStatus,
  Visibility,
} from '@fitness/domain/competitions';
import type { Sport } from '@fitness/domain/common';
import type { Generated } from 'kysely';

export interface CompetitionsTables {
  competitions: {
    id: string;
    /** Null once the owner's account is deleted. */
    ownerId: string | null;
    title: string;
    /** `title` after `normalizeSearchText`. */
    searchText: string;
    sport: Sport;
    metric: Metric;
    startsAt: Date;
    endsAt: Date;
    visibility: Visibility;
    lat: number | null;
    lng: number | null;
    exerciseId: string | null;
    targetDistanceM: number | null;
    isCameraOnly: Generated<boolean>;
    workout: LinkedWorkout | null;
    /** Lags behind the clock until the job has run. Pass it through `getCompetitionState`. */
    state: CompetitionState;
    /** The number of joined participants, maintained by a trigger. */
    participantCount: Generated<number>;
  };
  /** An invitee or participant. The last three columns describe the user's best entry. */
  competitionParticipants: {
    competitionId: string;
    userId: string;
    status: ParticipantStatus;
    /** See `computeSortValue`. Its absolute value is the entry's `metricValue`. */
    sortValue: number | null;
    hasManualReps: Generated<boolean>;
    achievedAt: Date | null;
  };
  competitionEntries: {
    id: Generated<string>;
    competitionId: string;
    userId: string;
    sessionId: string;
    metricValue: number;
    hasManualReps: boolean;
    submittedAt: Date;
  };
}
