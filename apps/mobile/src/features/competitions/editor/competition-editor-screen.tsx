import { useLocalSearchParams } from 'expo-router';

import { useAccount } from '@/data/account/account-context';
import { COMPETITION_NOT_FOUND } from '@/features/competitions/not-found';
import { useCompetition } from '@/features/competitions/queries';
import { RecordLoader } from '@/ui/record-loader';
import { CompetitionForm } from './competition-form';
import { createInitialValues, createRematchValues, readInitialValues } from './initial-values';
import { useRematch } from './use-rematch';

function ExistingCompetitionEditor({ competitionId }: { competitionId: string }) {
  const { store } = useAccount();
  return (
    <RecordLoader query={useCompetition(competitionId)} notFound={COMPETITION_NOT_FOUND}>
      {(competition) => (
        <CompetitionForm
          title="Edit competition"
          existing={competition}
          getInitialValues={() => readInitialValues(store, competition)}
        />
      )}
    </RecordLoader>
  );
}

function RematchEditor({ competitionId }: { competitionId: string }) {
  return (
    <RecordLoader
      query={useRematch(competitionId)}
      title="Rematch"
      notFound={COMPETITION_NOT_FOUND}
    >
      {({ competition, inviteeIds }) => (
        <CompetitionForm
          title="Rematch"
          getInitialValues={(now) => createRematchValues(now, competition, inviteeIds)}
        />
      )}
    </RecordLoader>
  );
}

export function CompetitionEditorScreen() {
  const { id, rematchId, friendId, visibility } = useLocalSearchParams<{
    id?: string;
    rematchId?: string;
    friendId?: string;
    visibility?: string;
  }>();
  if (id !== undefined) return <ExistingCompetitionEditor competitionId={id} />;
  if (rematchId !== undefined) return <RematchEditor competitionId={rematchId} />;
  return (
    <CompetitionForm
      title="New competition"
      hasTemplates
      getInitialValues={(now) =>
        createInitialValues(now, { friendId, isPublic: visibility === 'public' })
      }
    />
  );
}
