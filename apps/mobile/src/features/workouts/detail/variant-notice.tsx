import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';

import { getExerciseName } from '@fitness/domain/exercises';
import type { Step } from '@fitness/domain/workouts';

import { Notice } from '@/ui/notice';

interface VariantNoticeProps {
  authoredSteps: readonly Step[];
  /** `authoredSteps` with the variants that the user has chosen. */
  shownSteps: readonly Step[];
}

export function VariantNotice({ authoredSteps, shownSteps }: VariantNoticeProps) {
  const lines = authoredSteps.flatMap((authored, index) => {
    const shown = shownSteps[index] ?? authored;
    return shown.exerciseId === authored.exerciseId
      ? []
      : `${getExerciseName(shown)} instead of ${getExerciseName(authored)}`;
  });
  if (lines.length === 0) return null;
  return (
    <Notice icon={ArrowLeftRight} title="Your variants" message={[...new Set(lines)].join('\n')} />
  );
}
