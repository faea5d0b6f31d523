import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserMinus from 'lucide-react-native/icons/user-minus';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import type { FriendList, PublicUser } from '@fitness/domain/friends';

import { useUserActions } from '@/components/reports';
import type { Confirmation } from '@/services/dialogs';
import { useServices } from '@/services/services-context';
import { useShowActionSheet } from '@/ui/action-sheet';
import { Avatar } from '@/ui/avatar';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useShowToast } from '@/ui/toast';
import { spacing } from '@/ui/tokens';
import { useIsNarrowWindow } from '@/ui/use-is-narrow-window';
import { type FriendAction, getFriendErrorText, useFriendAction } from './queries';

export type Relation = keyof FriendList;

function createRemovalConfirmation(name: string): Confirmation {
  return {
    title: `Remove ${name}?`,
    message: 'You stay in the competitions that you share.',
    confirmLabel: 'Remove',
    isDestructive: true,
  };
}

export function PersonRow({ person, relation }: { person: PublicUser; relation: Relation }) {
  const { id, displayName: name } = person;
  const { dialogs } = useServices();
  const mutation = useFriendAction(id);
  const showToast = useShowToast();
  const isNarrow = useIsNarrowWindow();
  const showActionSheet = useShowActionSheet();
  const { listUserActions, reportSheet } = useUserActions();

  function runAction(action: FriendAction): void {
    mutation.mutate(action, { onError: (error) => showToast(getFriendErrorText(error), 'error') });
  }

  async function confirmRemoval(): Promise<void> {
    if (await dialogs.confirm(createRemovalConfirmation(name))) runAction('remove');
  }

  function showMenu(): void {
    const removal = {
      label: 'Remove friend',
      icon: UserMinus,
      isDestructive: true,
      onPress: () => void confirmRemoval(),
    };
    const actions = [...(relation === 'friends' ? [removal] : []), ...listUserActions(person)];
    showActionSheet({ title: name, actions });
  }

  function renderTextButton(label: string, action: FriendAction) {
    return (
      <Button
        label={label}
        accessibilityLabel={`${label} ${name}`}
        isCompact
        isLoading={mutation.isPending}
        onPress={() => runAction(action)}
      />
    );
  }

  return (
    <Card style={styles.card}>
      {!isNarrow && <Avatar name={name} />}
      <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      {relation === 'outgoingRequests' && renderTextButton('Withdraw', 'remove')}
      {relation === 'blockedUsers' && renderTextButton('Unblock', 'unblock')}
      {(relation === 'friends' || relation === 'incomingRequests') && (
        <Row gap={spacing.xs}>
          {relation === 'friends' ? (
            <Button
              label="Challenge"
              accessibilityLabel={`Challenge ${name}`}
              isCompact
              onPress={() =>
                router.navigate({ pathname: '/competitions/edit', params: { friendId: id } })
              }
            />
          ) : (
            <>
              <IconButton
                label={`Accept ${name}`}
                icon={Check}
                variant="light"
                isDisabled={mutation.isPending}
                onPress={() => runAction('accept')}
              />
              <IconButton
                label={`Decline ${name}`}
                icon={X}
                isDisabled={mutation.isPending}
                onPress={() => runAction('remove')}
              />
            </>
          )}
          <IconButton
            label={`More options for ${name}`}
            icon={Ellipsis}
            variant="plain"
            onPress={showMenu}
          />
        </Row>
      )}
      {reportSheet}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    paddingRight: spacing.sm,
  },
  name: { flex: 1 },
});
