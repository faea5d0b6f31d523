import HardDrive from 'lucide-react-native/icons/hard-drive';

import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { colors } from '@/ui/tokens';

export const SAVE_FAILURE_MESSAGE = 'Could not save. Free up storage on your phone.';

export function SaveFailureScreen({ onRetry }: { onRetry: () => void }) {
  return (
    <Screen>
      <EmptyState
        icon={HardDrive}
        color={colors.error}
        title="Session not saved"
        message="Your phone may be out of storage. Free up some space, then try again."
      >
        <Button label="Retry" variant="accent" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
