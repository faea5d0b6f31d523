export { CompetitionScreen as default } from '@/features/competitions/detail/competition-screen';
