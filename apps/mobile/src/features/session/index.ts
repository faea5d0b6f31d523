export { ResumeSessionCard } from './resume-session-card';
export { useStartSession } from './use-start-session';
