import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';

import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';

export function NoSessionsState({ preview }: { preview: ReactNode }) {
  return (
    <EmptyState
      preview={preview}
      title="No sessions yet"
      message="Finish a session and your charts, records and history appear here."
    >
      <Button
        label="Start a quick session"
        icon={Zap}
        variant="accent"
        onPress={() => router.push('/quick-session')}
      />
      <Button label="Log a past session" icon={Plus} onPress={() => router.push('/log-session')} />
    </EmptyState>
  );
}
