import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import type { Competition } from '@fitness/domain/competitions';

import { isMissingRecordError } from '@/data/api/is-missing-record';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ErrorState } from '@/ui/error-state';
import { NavigationHeader } from '@/ui/header';
import { navigateBack } from '@/ui/navigate-back';
import { Screen } from '@/ui/screen';
import { Skeleton } from '@/ui/skeleton';
import { colors } from '@/ui/tokens';
import { useCompetition } from './queries';

interface CompetitionLoaderProps {
  competitionId: string;
  renderScreen: (competition: Competition) => ReactElement;
}

/** Renders the screen of a competition, or its loading, error or not-found state. */
export function CompetitionLoader({ competitionId, renderScreen }: CompetitionLoaderProps) {
  const { data, error, refetch } = useCompetition(competitionId);
  const isMissing = isMissingRecordError(error);
  if (data && !isMissing) return renderScreen(data);

  return (
    <Screen header={<NavigationHeader />}>
      {isMissing && (
        <EmptyState
          icon={SearchX}
          color={colors.textMuted}
          title="Not available"
          message="This competition was removed, or it is open to invited people only."
        >
          <Button label="Go back" onPress={navigateBack} />
        </EmptyState>
      )}
      {!isMissing &&
        (error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <Skeleton />)}
    </Screen>
  );
}
