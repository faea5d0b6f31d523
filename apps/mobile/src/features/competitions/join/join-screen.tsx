import { useMutation, useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';

import type { Competition } from '@fitness/domain/competitions';
import { getLinkedCompetitionEndpoint, joinLinkedCompetitionEndpoint } from '@fitness/domain/links';

import { useAccount } from '@/data/account/account-context';
import { isMissingRecordError } from '@/data/api/is-missing-record';
import { refreshCompetitions } from '@/features/competitions/queries';
import { useOfferPush } from '@/features/notifications';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ErrorState } from '@/ui/error-state';
import { NavigationHeader } from '@/ui/header';
import { navigateBack } from '@/ui/navigate-back';
import { Screen } from '@/ui/screen';
import { Skeleton } from '@/ui/skeleton';
import { colors } from '@/ui/tokens';
import { InvitationPreview } from './invitation-preview';

function canOpenDetail({ visibility, ownStatus, owner }: Competition, userId: string): boolean {
  return visibility === 'public' || ownStatus !== null || owner?.id === userId;
}

/** Opens the competition of a link. Until the user has joined an invite-only one, it shows a preview. */
export function JoinScreen() {
  const { token } = useLocalSearchParams<{ token: string }>();
  const { api, queryClient, user } = useAccount();
  const offerPush = useOfferPush();
  const queryKey = ['linked-competition', token];
  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: () => api.call(getLinkedCompetitionEndpoint, { params: { token } }),
    // The user may have left the competition since a cached response.
    gcTime: 0,
  });
  const joining = useMutation({
    mutationFn: () => api.call(joinLinkedCompetitionEndpoint, { params: { token } }),
    onSuccess(competition) {
      refreshCompetitions(queryClient, competition);
      queryClient.setQueryData(queryKey, competition);
      offerPush();
    },
  });

  if (isMissingRecordError(error) || isMissingRecordError(joining.error)) {
    return (
      <Screen header={<NavigationHeader />}>
        <EmptyState
          icon={Unlink}
          color={colors.textMuted}
          title="This link no longer works"
          message="Ask the person who sent it for a new one."
        >
          <Button label="Go back" onPress={navigateBack} />
        </EmptyState>
      </Screen>
    );
  }
  if (!data) {
    return (
      <Screen header={<NavigationHeader />}>
        {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <Skeleton />}
      </Screen>
    );
  }
  if (canOpenDetail(data, user.id)) return <Redirect href={`/competitions/${data.id}`} />;
  return (
    <InvitationPreview
      competition={data}
      isJoining={joining.isPending}
      error={joining.error}
      onJoin={() => joining.mutate()}
    />
  );
}
