import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';

import type { PlannedSet } from '@fitness/domain/sessions';

import { useProfile } from '@/data/hooks';
import { describeSet } from '@/features/training/weights/describe-set';
import { Button, IconButton } from '@/ui/button';
import { Row } from '@/ui/stack';
import { sizes, spacing } from '@/ui/tokens';

interface SetConfirmationProps {
  set: PlannedSet;
  /** `light` is for the bright background of a rest. */
  variant: 'accent' | 'light';
  onConfirm: () => void;
  onEdit: () => void;
}

export function SetConfirmation({ set, variant, onConfirm, onEdit }: SetConfirmationProps) {
  const { weightUnit } = useProfile();
  const isOnColor = variant === 'light';
  return (
    <Row gap={spacing.sm}>
      <Button
        label={set.repCount === 0 ? 'Enter reps' : `Log ${describeSet(set, weightUnit)}`}
        icon={Check}
        variant={variant}
        isCompact={isOnColor}
        isFlexible
        onPress={set.repCount === 0 ? onEdit : onConfirm}
      />
      <IconButton
        label="Edit reps and weight"
        icon={Pencil}
        variant={isOnColor ? 'tinted' : 'secondary'}
        size={isOnColor ? undefined : sizes.button}
        onPress={onEdit}
      />
    </Row>
  );
}
