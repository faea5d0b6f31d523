export { CreditsScreen as default } from '../../features/profile/credits-screen';
