export { JoinScreen as default } from '@/features/competitions/join/join-screen';
