export { CompetitionScreen as default } from '../../../features/competition-detail/competition-screen';
