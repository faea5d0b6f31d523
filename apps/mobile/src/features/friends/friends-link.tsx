import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';

import type { FriendList } from '@fitness/domain/friends';

import { formatCount } from '../../ui/format';
import { ListGroup, ListRow } from '../../ui/list-row';
import { colors } from '../../ui/tokens';
import { useFriendList } from './queries';

function describeFriendList({ friends, incomingRequests }: FriendList): string {
  if (incomingRequests.length > 0) return formatCount(incomingRequests.length, 'new request');
  return friends.length > 0
    ? `${formatCount(friends.length, 'friend')} to challenge`
    : 'Add one by code';
}

/** A row that opens the Friends screen and mentions unanswered requests. */
export function FriendsLink() {
  const { data } = useFriendList();
  return (
    <ListGroup>
      <ListRow
        title="Your friends"
        subtitle={data && describeFriendList(data)}
        icon={Users}
        iconColor={data?.incomingRequests.length ? colors.accent : undefined}
        onPress={() => router.navigate('/friends')}
      />
    </ListGroup>
  );
}
