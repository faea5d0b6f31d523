export { CompetitionRefresher } from './competition-refresher';
export { CompetitionRow } from './competition-row';
export { describeRules, describeStatus } from './competition-text';
export { getCompetitionErrorText } from './error-text';
export { FriendRequestsLink } from './friends/friends-link';
export { InvitationCard } from './invitation-card';
export {
  useCompetition,
  useInvitations,
  useJoinCompetition,
  useJoinedCompetitions,
  useOverviewQuery,
  useRecentResults,
} from './queries';
export { CompetitionResults } from './summary/competition-results';
export { SubmitToCompetitionButton } from './summary/submit-to-competition-button';
