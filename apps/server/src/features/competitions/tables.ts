import type {
  CompetitionState,
  LinkedWorkout,
  Metric,
  ParticipantStatus,
  Scoring,
  Visibility,
} from '@fitness/domain/competitions';
import type { Sport } from '@fitness/domain/common';
import type { Generated } from 'kysely';

/** What all participants of a competition are told at once. */
export type AnnouncementKind = 'starting' | 'endingSoon' | 'result' | 'changed' | 'cancelled';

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
    scoring: Generated<Scoring>;
    goalValue: number | null;
    startsAt: Date;
    endsAt: Date;
    visibility: Visibility;
    lat: number | null;
    lng: number | null;
    exerciseId: string | null;
    targetDistanceM: number | null;
    isCameraOnly: Generated<boolean>;
    isImportAllowed: Generated<boolean>;
    workout: LinkedWorkout | null;
    /** Lags behind the clock until the job has run. Pass it through `getCompetitionState`. */
    state: CompetitionState;
    revision: Generated<number>;
    /** The number of joined participants, maintained by a trigger. */
    participantCount: Generated<number>;
  };
  /** An invitee or participant. The last four columns hold the user's best entry or total. */
  competitionParticipants: {
    competitionId: string;
    userId: string;
    status: ParticipantStatus;
    inviterId: string | null;
    /** See `computeSortValue`. Its absolute value is the result's `metricValue`. */
    sortValue: number | null;
    hasManualReps: Generated<boolean>;
    hasImportedActivity: Generated<boolean>;
    achievedAt: Date | null;
  };
  competitionEntries: {
    competitionId: string;
    userId: string;
    sessionId: string;
    metricValue: number;
    hasManualReps: boolean;
    hasImportedActivity: boolean;
    startedAt: Date;
    endedAt: Date;
    submittedAt: Date;
  };
  /** The sessions that an organiser has removed from a competition. */
  removedEntries: { userId: string; competitionId: string; sessionId: string };
  /** The users whom an organiser has removed and not invited since. */
  removedParticipants: { userId: string; competitionId: string };
  competitionLinks: { competitionId: string; token: string };
  /** The announcements that are still to be sent. */
  competitionAnnouncements: { competitionId: string; kind: AnnouncementKind; dueAt: Date };
  /** A trigger appends a row for each change of a `sortValue`. */
  resultChanges: {
    id: Generated<number>;
    competitionId: string;
    userId: string;
    previousSortValue: number | null;
  };
}
