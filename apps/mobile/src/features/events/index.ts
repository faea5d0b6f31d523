export { EventBadge } from './event-badge';
export { EventFacts } from './event-facts';
export { useEvent, useJoinedEvents, useToday } from './event-queries';
export { EventRow } from './event-row';
export { describeCourse } from './event-text';
export { ParticipationButton } from './participation-button';
