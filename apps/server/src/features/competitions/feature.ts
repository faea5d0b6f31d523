import type { ServerFeature } from '../../feature';
import { followSessions } from './entries/follow-sessions';
import { listEntries, listRemovedEntries } from './entries/repository';
import { listOwnedLinks } from './links/repository';
import { sendAnnouncementsJob } from './notifications/announcements';
import { notifyOvertakenJob } from './notifications/overtakes';
import { listRemovals } from './organiser/repository';
import { listParticipations } from './participant-repository';
import { deleteDrafts, listOwnedCompetitions } from './repository';
import { registerCompetitionsRoutes } from './routes';
import { updateStatesJob } from './state-job';

export const competitionsFeature: ServerFeature = {
  registerRoutes: registerCompetitionsRoutes,
  jobs: [updateStatesJob, sendAnnouncementsJob, notifyOvertakenJob],
  onRecordsChanged: followSessions,
  exportUserData: async ({ database }, userId) => ({
    competitions: await listOwnedCompetitions(database, userId),
    competitionParticipations: await listParticipations(database, userId),
    competitionEntries: await listEntries(database, userId),
    removedCompetitionEntries: await listRemovedEntries(database, userId),
    competitionRemovals: await listRemovals(database, userId),
    competitionLinks: await listOwnedLinks(database, userId),
  }),
  // A published competition continues without an owner.
  prepareUserDeletion: ({ database }, userId) => deleteDrafts(database, userId),
};
