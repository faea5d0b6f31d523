export { CompeteScreen as default } from '@/features/competitions/compete-screen';
