import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trophy from 'lucide-react-native/icons/trophy';

import { type Competition, isOpenState } from '@fitness/domain/competitions';

import { getCompetitionErrorText } from '@/features/competitions/error-text';
import { useJoinCompetition } from '@/features/competitions/queries';
import { useServices } from '@/services/services-context';
import { Button } from '@/ui/button';
import { formatDate, formatTime } from '@/ui/format';
import { Notice } from '@/ui/notice';
import { useShowToast } from '@/ui/toast';
import { colors } from '@/ui/tokens';
import { useStartAttempt } from './use-start-attempt';

export function openEditor(competitionId: string): void {
  router.navigate({ pathname: '/competitions/edit', params: { id: competitionId } });
}

/** The next step for the user in the competition's state. An ended competition has none. */
export function PrimaryAction({ competition }: { competition: Competition }) {
  const { id, state, ownStatus } = competition;
  const { haptics } = useServices();
  const joinMutation = useJoinCompetition();
  const startAttempt = useStartAttempt();
  const showToast = useShowToast();

  function joinCompetition(): void {
    joinMutation.mutate(id, {
      onSuccess: () => haptics.play('success'),
      onError: (error) => showToast(getCompetitionErrorText(error), 'error'),
    });
  }

  if (state === 'draft') {
    return (
      <Button
        label="Edit and publish"
        icon={Pencil}
        variant="accent"
        onPress={() => openEditor(id)}
      />
    );
  }
  if (!isOpenState(state)) return null;
  if (ownStatus !== 'joined') {
    const label = ownStatus === 'invited' ? 'Accept and join' : 'Join';
    return (
      <Button
        label={label}
        icon={Trophy}
        variant="accent"
        isLoading={joinMutation.isPending}
        onPress={joinCompetition}
      />
    );
  }
  if (state === 'upcoming') {
    const start = new Date(competition.startsAt);
    return (
      <Notice
        title="You are in"
        message={`Attempts count from ${formatDate(start)}, ${formatTime(start)}`}
        icon={CircleCheck}
        color={colors.accent}
      />
    );
  }
  return (
    <Button
      label="Start an attempt"
      icon={Play}
      variant="accent"
      onPress={() => startAttempt(competition)}
    />
  );
}
