export { findLinkedTitle } from './links/repository';
export { isCompetitionOpenAt, isCompetitionVisibleTo } from './visibility';
