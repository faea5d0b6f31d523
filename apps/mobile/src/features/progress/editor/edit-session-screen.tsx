import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { applySessionDraft, createSessionDraft, type Session } from '@fitness/domain/sessions';

import { useAccount } from '@/data/account/account-context';
import { EmptyState } from '@/ui/empty-state';
import { NavigationHeader } from '@/ui/header';
import { navigateBack } from '@/ui/navigate-back';
import { Screen } from '@/ui/screen';
import { colors } from '@/ui/tokens';
import { useConfirmLeave } from '@/ui/use-confirm-leave';
import { SessionForm } from './session-form';
import { useSaveSessionEdit } from './use-save-session-edit';

const TITLE = 'Edit session';

function SessionEditor({ original }: { original: Session }) {
  const saveEdit = useSaveSessionEdit();
  const [originalDraft] = useState(() => createSessionDraft(original));
  const [draft, setDraft] = useState(originalDraft);
  const allowLeave = useConfirmLeave(draft !== originalDraft);

  function saveDraft(): void {
    if (!saveEdit(original, applySessionDraft(original, draft))) return;
    allowLeave();
    navigateBack();
  }

  return (
    <SessionForm
      title={TITLE}
      draft={draft}
      originalStartedAt={original.startedAt}
      onChange={(changes) => setDraft((current) => ({ ...current, ...changes }))}
      onSave={saveDraft}
    />
  );
}

export function EditSessionScreen() {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const { store } = useAccount();
  const [original] = useState(() => store.get('sessions', id));
  if (original?.state === 'finished') return <SessionEditor original={original} />;
  return (
    <Screen header={<NavigationHeader title={TITLE} />}>
      <EmptyState
        icon={SearchX}
        color={colors.textMuted}
        title="Session not found"
        message="It may have been deleted."
      />
    </Screen>
  );
}
