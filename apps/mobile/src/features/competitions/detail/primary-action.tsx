import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import Trophy from 'lucide-react-native/icons/trophy';

import type { Sport } from '@fitness/domain/common';
import type { Competition } from '@fitness/domain/competitions';

import { getCompetitionErrorText } from '@/features/competitions/error-text';
import { useJoinCompetition } from '@/features/competitions/queries';
import { useServices } from '@/services/services-context';
import { Button } from '@/ui/button';
import { formatDate, formatTime } from '@/ui/format';
import { Notice } from '@/ui/notice';
import { useShowToast } from '@/ui/toast';
import { colors } from '@/ui/tokens';
import { useStartAttempt } from './use-start-attempt';

const TOTAL_LABELS: Record<Sport, string> = {
  running: 'Start a run',
  cycling: 'Start a ride',
  bodyweight: 'Add to your total',
  hiit: 'Add to your total',
};

export function openEditor(competitionId: string): void {
  router.navigate({ pathname: '/competitions/edit', params: { id: competitionId } });
}

/** An ended competition has no next step, apart from a rematch for its participants. */
export function hasPrimaryAction({ state, ownStatus }: Competition): boolean {
  return state === 'closed' ? ownStatus === 'joined' : state !== 'cancelled';
}

/** The next step for the user in the competition's state. */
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
  if (!hasPrimaryAction(competition)) return null;
  if (state === 'closed') {
    const openRematch = () =>
      router.navigate({ pathname: '/competitions/edit', params: { rematchId: id } });
    return <Button label="Rematch" icon={Repeat} variant="accent" onPress={openRematch} />;
  }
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
        message={`Sessions count from ${formatDate(start)}, ${formatTime(start)}`}
        icon={CircleCheck}
        color={colors.accent}
      />
    );
  }
  return (
    <Button
      label={competition.scoring === 'total' ? TOTAL_LABELS[competition.sport] : 'Start an attempt'}
      icon={Play}
      variant="accent"
      onPress={() => startAttempt(competition)}
    />
  );
}
