import type { ServerFeature } from '../../feature';
import { listEntries } from './entry-repository';
import { listParticipations } from './participant-repository';
import { deleteDrafts, listOwnedCompetitions } from './repository';
import { registerCompetitionsRoutes } from './routes';
import { updateStatesJob } from './state-job';

export const competitionsFeature: ServerFeature = {
  registerRoutes: registerCompetitionsRoutes,
  jobs: [updateStatesJob],
  exportUserData: async ({ database }, userId) => ({
    competitions: await listOwnedCompetitions(database, userId),
    competitionParticipations: await listParticipations(database, userId),
    competitionEntries: await listEntries(database, userId),
  }),
  // A published competition continues without an owner.
  prepareUserDeletion: ({ database }, userId) => deleteDrafts(database, userId),
};
