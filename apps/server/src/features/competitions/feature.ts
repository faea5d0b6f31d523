import type { ServerFeature } from '../../feature';
import { followSessions } from './entries/follow-sessions';
import { listEntries, listRemovedEntries } from './entries/repository';
import { listParticipations } from './participant-repository';
import { deleteDrafts, listOwnedCompetitions } from './repository';
import { registerCompetitionsRoutes } from './routes';
import { updateStatesJob } from './state-job';

export const competitionsFeature: ServerFeature = {
  registerRoutes: registerCompetitionsRoutes,
  jobs: [updateStatesJob],
  onRecordsChanged: followSessions,
  exportUserData: async ({ database }, userId) => ({
    competitions: await listOwnedCompetitions(database, userId),
    competitionParticipations: await listParticipations(database, userId),
    competitionEntries: await listEntries(database, userId),
    removedCompetitionEntries: await listRemovedEntries(database, userId),
  }),
  // A published competition continues without an owner.
  prepareUserDeletion: ({ database }, userId) => deleteDrafts(database, userId),
};
