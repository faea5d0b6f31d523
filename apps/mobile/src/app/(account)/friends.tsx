export { FriendsScreen as default } from '@/features/competitions/friends/friends-screen';
