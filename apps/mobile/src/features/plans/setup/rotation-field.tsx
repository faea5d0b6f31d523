import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { MAX_ROTATION_LENGTH } from '@fitness/domain/plans';
import { findStarterWorkout } from '@fitness/domain/workouts';

import { useRecord } from '@/data/hooks';
import { WorkoutPicker } from '@/features/workouts';
import { IconButton } from '@/ui/button';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';

interface RotationRowProps {
  workoutId: string;
  index: number;
  onMoveUp: () => void;
  onRemove: () => void;
}

function RotationRow({ workoutId, index, onMoveUp, onRemove }: RotationRowProps) {
  const workout = useRecord('workouts', workoutId) ?? findStarterWorkout(workoutId);
  const name = workout?.name ?? 'Deleted workout';
  return (
    <ListRow
      title={name}
      leading={
        <Text variant="numberSmall" color={colors.accent}>
          {index + 1}
        </Text>
      }
      trailing={
        <Row gap={spacing.xs}>
          {index > 0 && <IconButton label={`Move ${name} up`} icon={ArrowUp} onPress={onMoveUp} />}
          <IconButton label={`Remove ${name}`} icon={X} onPress={onRemove} />
        </Row>
      }
    />
  );
}

interface RotationFieldProps {
  workoutIds: string[];
  onChange: (workoutIds: string[]) => void;
}

export function RotationField({ workoutIds, onChange }: RotationFieldProps) {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <ListGroup>
        {workoutIds.map((workoutId, index) => {
          const otherIds = workoutIds.filter((id) => id !== workoutId);
          return (
            <RotationRow
              key={workoutId}
              workoutId={workoutId}
              index={index}
              onMoveUp={() =>
                onChange([...otherIds.slice(0, index - 1), workoutId, ...otherIds.slice(index - 1)])
              }
              onRemove={() => onChange(otherIds)}
            />
          );
        })}
        {workoutIds.length < MAX_ROTATION_LENGTH && (
          <ListRow
            title="Add a workout"
            icon={Plus}
            iconColor={colors.accent}
            onPress={() => setIsPicking(true)}
          />
        )}
      </ListGroup>
      <WorkoutPicker
        isVisible={isPicking}
        isEligible={({ id }) => !workoutIds.includes(id)}
        onSelect={({ id }) => onChange([...workoutIds, id])}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
