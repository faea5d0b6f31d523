export { isCompetitionOpenAt, isCompetitionVisibleTo } from './visibility';
