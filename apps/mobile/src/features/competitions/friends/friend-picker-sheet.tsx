import { router } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { normalizeSearchText } from '@fitness/domain/common';
import type { PublicUser } from '@fitness/domain/friends';

import { useInvitableUsers } from '@/features/competitions/queries';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ErrorState } from '@/ui/error-state';
import { ScreenList } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { Sheet } from '@/ui/sheet';
import { Skeleton } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { colors, sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const MIN_SEARCHABLE_FRIEND_COUNT = 9;

interface FriendOptionProps {
  friend: PublicUser;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function FriendOption({ friend, isSelected, isDisabled, onPress }: FriendOptionProps) {
  return (
    <Touchable
      label={friend.displayName}
      role="checkbox"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.option}
    >
      <Avatar name={friend.displayName} color={isSelected ? colors.accent : undefined} />
      <Text
        variant="bodyStrong"
        color={isDisabled ? colors.textMuted : colors.text}
        numberOfLines={1}
        style={styles.name}
      >
        {friend.displayName}
      </Text>
      {isSelected ? (
        <CircleCheck size={28} color={colors.surface} fill={colors.accent} />
      ) : (
        <Circle size={28} color={colors.textMuted} strokeWidth={1.25} />
      )}
    </Touchable>
  );
}

interface FriendPickerSheetProps {
  selectedIds: readonly string[];
  maxCount: number;
  footer: ReactNode;
  onChange: (selectedIds: string[]) => void;
  onClose: () => void;
}

export function FriendPickerSheet({
  selectedIds,
  maxCount,
  footer,
  onChange,
  onClose,
}: FriendPickerSheetProps) {
  const query = useInvitableUsers();
  const [searchText, setSearchText] = useState('');
  const friends = query.data ?? [];
  const search = normalizeSearchText(searchText);

  function renderPlaceholder(): ReactElement {
    if (query.isPending) return <Skeleton rowCount={3} rowHeight={58} />;
    if (!query.data) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
    if (friends.length > 0)
      return (
        <Text variant="caption" isCentered>
          No friend has that name.
        </Text>
      );
    return (
      <EmptyState
        icon={Users}
        title="No friends yet"
        message="Anyone can join by the competition’s link once it is published, or add a friend by their code."
      >
        <Button
          label="Add friends"
          onPress={() => {
            onClose();
            router.push('/friends');
          }}
        />
      </EmptyState>
    );
  }

  return (
    <Sheet
      title="Invite friends"
      isFullHeight
      footer={friends.length > 0 && footer}
      onClose={onClose}
    >
      <ScreenList
        data={friends.filter((friend) => normalizeSearchText(friend.displayName).includes(search))}
        extraData={selectedIds}
        renderItem={({ item }) => {
          const isSelected = selectedIds.includes(item.id);
          return (
            <FriendOption
              friend={item}
              isSelected={isSelected}
              isDisabled={!isSelected && selectedIds.length >= maxCount}
              onPress={() =>
                onChange(
                  isSelected
                    ? selectedIds.filter((id) => id !== item.id)
                    : [...selectedIds, item.id],
                )
              }
            />
          );
        }}
        ListHeaderComponent={
          friends.length < MIN_SEARCHABLE_FRIEND_COUNT ? null : (
            <SearchField
              label="Search friends"
              value={searchText}
              onChangeText={setSearchText}
              isOnSurface
            />
          )
        }
        ListEmptyComponent={renderPlaceholder()}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  name: { flex: 1 },
});
