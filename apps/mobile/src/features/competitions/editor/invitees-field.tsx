import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';

import { MAX_INVITEE_COUNT } from '@fitness/domain/competitions';

import { FriendPickerSheet } from '@/features/competitions/friends/friend-picker-sheet';
import { useInvitableUsers } from '@/features/competitions/queries';
import { Button } from '@/ui/button';
import { formatCount } from '@/ui/format';
import { ListGroup, ListRow } from '@/ui/list-row';

const MAX_LISTED_NAME_COUNT = 3;

interface InviteesFieldProps {
  value: readonly string[];
  onChange: (inviteeIds: string[]) => void;
}

export function InviteesField({ value, onChange }: InviteesFieldProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const friends = useInvitableUsers().data ?? [];
  const names = friends.filter(({ id }) => value.includes(id)).map((friend) => friend.displayName);
  const areNamesListed = names.length > 0 && names.length <= MAX_LISTED_NAME_COUNT;
  const selectionText = areNamesListed ? names.join(', ') : formatCount(value.length, 'friend');
  const closePicker = () => setIsPickerOpen(false);

  return (
    <>
      <ListGroup>
        <ListRow
          icon={UserPlus}
          title="Invite friends"
          subtitle={value.length === 0 ? 'Now or later' : selectionText}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
      {isPickerOpen && (
        <FriendPickerSheet
          selectedIds={value}
          maxCount={MAX_INVITEE_COUNT}
          footer={<Button label="Done" variant="accent" onPress={closePicker} />}
          onChange={onChange}
          onClose={closePicker}
        />
      )}
    </>
  );
}
