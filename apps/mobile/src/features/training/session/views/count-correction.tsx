import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';

import { getExercise } from '@fitness/domain/exercises';
import { canCountByHand } from '@fitness/domain/session-engine';

import { IconButton } from '@/ui/button';
import { formatCount } from '@/ui/format';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import type { SetViewProps } from './view-props';

/** The count of the current step, or of the step just done, with buttons to correct it. */
export function CountCorrection({
  runner,
  view,
  isOnColor,
  onEdit,
}: SetViewProps & { isOnColor?: boolean; onEdit?: () => void }) {
  const set = view.phase === 'work' ? view.upcomingSet : view.lastSet;
  if (set === null || !getExercise(set.step).hasReps || !canCountByHand(runner.plan)) return null;
  const variant = isOnColor ? 'tinted' : 'secondary';
  return (
    <Row gap={spacing.sm}>
      <Column isFlexible>
        <Text
          variant="heading"
          numberOfLines={2}
          color={isOnColor ? colors.textOnColor : colors.text}
        >
          {getExercise(set.step).name}: {formatCount(view.repCount, 'rep')}
        </Text>
      </Column>
      {onEdit && (
        <IconButton label="Edit reps and weight" icon={Pencil} variant={variant} onPress={onEdit} />
      )}
      <IconButton
        label="−1 rep"
        icon={Minus}
        variant={variant}
        isDisabled={view.repCount === 0}
        isRepeatable
        onPress={() => runner.dispatch({ type: 'removeRep' })}
      />
      <IconButton
        label="+1 rep"
        icon={Plus}
        variant={variant}
        isRepeatable
        onPress={() => runner.dispatch({ type: 'manualRep' })}
      />
    </Row>
  );
}
