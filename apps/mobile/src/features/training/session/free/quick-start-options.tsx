import ListPlus from 'lucide-react-native/icons/list-plus';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';

import { createExerciseReference, getExerciseName } from '@fitness/domain/exercises';
import type { SessionRequest } from '@fitness/domain/session-engine';
import type { HoldId } from '@fitness/pose/holds';

import { Button } from '@/ui/button';
import { Chip, ChipRow } from '@/ui/chip';

const HOLD_IDS: readonly HoldId[] = ['plank', 'side-plank', 'wall-sit'];

/** The quick sessions that are not in the list of counted exercises. */
export function QuickStartOptions({ onStart }: { onStart: (request: SessionRequest) => void }) {
  return (
    <>
      <ChipRow>
        <Chip
          label="Empty workout"
          accessibilityLabel="Start an empty workout"
          icon={ListPlus}
          onPress={() => onStart({ isEmpty: true })}
        />
        {HOLD_IDS.map((exerciseId) => (
          <Chip
            key={exerciseId}
            label={getExerciseName(createExerciseReference(exerciseId))}
            icon={Timer}
            onPress={() => onStart({ exerciseId })}
          />
        ))}
      </ChipRow>
      <Button
        label="Just start moving"
        icon={Play}
        variant="accent"
        onPress={() => onStart({ isFreeTraining: true })}
      />
    </>
  );
}
