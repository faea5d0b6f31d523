export { CompetitionLoader } from './competition-loader';
export { CompetitionRow } from './competition-row';
export {
  describeGoal,
  describeRules,
  describeStatus,
  formatMetricNumber,
  formatMetricValue,
  formatOrdinal,
} from './competition-text';
export { getCompetitionErrorText } from './error-text';
export { InvitationCard } from './invitation-card';
export {
  competitionKeys,
  refreshCompetitions,
  useCompetition,
  useInvitations,
  useJoinCompetition,
  useJoinedCompetitions,
} from './queries';
export { SubmitToCompetitionButton } from './submit-to-competition-button';
