import { useLocalSearchParams } from 'expo-router';
import ListPlus from 'lucide-react-native/icons/list-plus';

import { idSchema, sportSchema } from '@fitness/domain/common';
import { z } from 'zod';

import { ExerciseList } from '@/components/exercises';
import { Button } from '@/ui/button';
import { NavigationHeader } from '@/ui/header';
import { ScreenFrame } from '@/ui/screen';
import { useStartSession } from './use-start-session';

const attemptSchema = z.object({ competitionId: idSchema, sport: sportSchema });

export function QuickSessionScreen() {
  const attempt = attemptSchema.safeParse(useLocalSearchParams()).data;
  const startSession = useStartSession('replace');
  return (
    <ScreenFrame
      header={<NavigationHeader title={attempt ? 'Choose an exercise' : 'Quick session'} />}
      footer={
        !attempt && (
          <Button
            label="Start an empty workout"
            icon={ListPlus}
            onPress={() => startSession({ isEmpty: true })}
          />
        )
      }
    >
      <ExerciseList
        isCameraCountedOnly
        onSelect={({ exerciseId }) => startSession({ exerciseId, attempt })}
      />
    </ScreenFrame>
  );
}
