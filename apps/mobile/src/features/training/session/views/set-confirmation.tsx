import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';

import type { PlannedSet } from '@fitness/domain/sessions';

import { useProfile } from '@/data/hooks';
import { describeSet } from '@/features/training/weights/describe-set';
import { Button, IconButton } from '@/ui/button';
import { Row } from '@/ui/stack';
import { spacing } from '@/ui/tokens';

interface SetConfirmationProps {
  set: PlannedSet;
  onConfirm: () => void;
  onEdit: () => void;
}

export function SetConfirmation({ set, onConfirm, onEdit }: SetConfirmationProps) {
  const { weightUnit } = useProfile();
  return (
    <Row gap={spacing.sm}>
      <Button
        label={`Log ${describeSet(set, weightUnit)}`}
        icon={Check}
        variant="light"
        isCompact
        isFlexible
        onPress={onConfirm}
      />
      <IconButton label="Edit reps and weight" icon={Pencil} variant="tinted" onPress={onEdit} />
    </Row>
  );
}
