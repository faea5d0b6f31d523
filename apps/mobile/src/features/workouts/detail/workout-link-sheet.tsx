import type { Workout } from '@fitness/domain/workouts';

import { LinkSheet } from '@/components/links';

interface WorkoutLinkSheetProps {
  workout: Workout;
  /** A starter workout has none. */
  authorId?: string;
  onClose: () => void;
}

export function WorkoutLinkSheet({
  workout: { id, name },
  authorId,
  onClose,
}: WorkoutLinkSheetProps) {
  return (
    <LinkSheet
      title="Workout link"
      link={authorId === undefined ? { type: 'starter', id } : { type: 'workout', authorId, id }}
      description="Anyone who scans this or opens the link can train it and make a copy."
      message={`Try the workout “${name}”:`}
      onClose={onClose}
    />
  );
}
