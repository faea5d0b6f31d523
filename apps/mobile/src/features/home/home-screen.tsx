import { router } from 'expo-router';
import User from 'lucide-react-native/icons/user';

import { IconButton } from '../../ui/button';
import { formatLongDate } from '../../ui/format';
import { TitleHeader } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { useNow } from '../../utilities/use-now';
import { FirstWorkoutCard } from './first-workout-card';
import { QuickActions } from './quick-actions';

export function HomeScreen() {
  const now = useNow();
  const header = (
    <TitleHeader overline={formatLongDate(now)} title="Today">
      <IconButton label="Profile" icon={User} onPress={() => router.push('/profile')} />
    </TitleHeader>
  );
  return (
    <Screen header={header}>
      <FirstWorkoutCard />
      <QuickActions />
    </Screen>
  );
}
