import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';

import type { FriendList } from '@fitness/domain/friends';

import { formatCount } from '@/ui/format';
import { ListGroup, ListRow } from '@/ui/list-row';
import { colors } from '@/ui/tokens';
import { useFriendList } from './queries';

function describeFriendList({ friends, incomingRequests }: FriendList): string {
  if (incomingRequests.length > 0) return formatCount(incomingRequests.length, 'new request');
  return friends.length > 0
    ? `${formatCount(friends.length, 'friend')} to challenge`
    : 'Add one by code';
}

/** Opens the Friends screen. It renders nothing unless a request is pending. */
export function FriendRequestsLink() {
  const requests = useFriendList().data?.incomingRequests ?? [];
  const [firstRequester] = requests;
  if (firstRequester === undefined) return null;
  return (
    <ListGroup>
      <ListRow
        title={formatCount(requests.length, 'friend request')}
        subtitle={`From ${firstRequester.displayName}${requests.length > 1 ? ' and others' : ''}`}
        icon={UserPlus}
        iconColor={colors.accent}
        onPress={() => router.navigate('/friends')}
      />
    </ListGroup>
  );
}

/** A row that opens the Friends screen and mentions pending requests. */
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
