export { CreditsScreen as default } from '@/features/account/profile/credits-screen';
