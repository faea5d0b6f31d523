import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useState } from 'react';

import type { Session } from '@fitness/domain/sessions';

import { useRecord } from '@/data/hooks';
import { useDeleteSession } from '@/features/progress/history/use-delete-session';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { navigateBack } from '@/ui/navigate-back';
import { Screen } from '@/ui/screen';
import { colors } from '@/ui/tokens';
import { FinishedSummary } from './finished-summary';

export function SummaryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const session = useRecord('sessions', id);
  const deleteSession = useDeleteSession();
  const [isDeleted, setIsDeleted] = useState(false);

  async function deleteAndLeave(deletedSession: Session): Promise<void> {
    if (!(await deleteSession(deletedSession))) return;
    setIsDeleted(true);
    navigateBack();
  }

  if (session?.state === 'finished')
    return <FinishedSummary session={session} onDelete={() => void deleteAndLeave(session)} />;
  // The screen stays mounted while it slides away.
  if (isDeleted) return <Screen>{null}</Screen>;

  const content = session
    ? {
        icon: TimerOff,
        title: 'Session discarded',
        message:
          'It had no sets or ended within 10 seconds, so it does not count toward your stats.',
      }
    : { icon: SearchX, title: 'Session not found', message: 'It may have been deleted.' };
  return (
    <Screen footer={<Button label="Done" variant="accent" onPress={navigateBack} />}>
      <EmptyState {...content} color={colors.textMuted} />
    </Screen>
  );
}
