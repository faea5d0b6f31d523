import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';

import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

export function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        icon={Compass}
        title="Nothing here"
        message="This link does not lead anywhere in the app."
      >
        <Button label="Back to Home" variant="accent" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
