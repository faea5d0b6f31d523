export { EditProfileScreen as default } from '@/features/account/profile/edit-profile-screen';
