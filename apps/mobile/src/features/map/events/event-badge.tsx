import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';

import type { RunningEvent } from '@fitness/domain/events';

import { Badge } from '@/ui/badge';
import { colors } from '@/ui/tokens';

export function getStatusLabel(event: RunningEvent): string | null {
  if (event.isCancelled) return 'Cancelled';
  return event.isJoined ? 'Joined' : null;
}

/** Renders nothing for an event that is neither joined nor cancelled. */
export function EventBadge({ event }: { event: RunningEvent }) {
  const label = getStatusLabel(event);
  if (label === null) return null;
  if (event.isCancelled) return <Badge label={label} icon={Ban} color={colors.error} />;
  return <Badge label={label} icon={Check} color={colors.accent} />;
}
