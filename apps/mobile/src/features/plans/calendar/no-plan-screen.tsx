import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';

import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { NavigationHeader } from '@/ui/header';
import { Screen } from '@/ui/screen';

export function NoPlanScreen() {
  return (
    <Screen header={<NavigationHeader title="Your plan" />}>
      <EmptyState
        icon={CalendarCheck}
        title="No plan yet"
        message="Answer a few questions, and know what to do on every training day."
      >
        <Button label="Get a plan" variant="accent" onPress={() => router.push('/plan/goal')} />
      </EmptyState>
    </Screen>
  );
}
