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
} from './queries';
export { SubmitToCompetitionButton } from './submit-to-competition-button';
