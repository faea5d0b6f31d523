import { useLocalSearchParams } from 'expo-router';

import { idSchema, sportSchema } from '@fitness/domain/common';
import { z } from 'zod';

import { ExerciseList } from '@/components/exercises';
import { NavigationHeader } from '@/ui/header';
import { ScreenFrame } from '@/ui/screen';
import { QuickStartOptions } from './free/quick-start-options';
import { useStartSession } from './use-start-session';

const attemptSchema = z
  .object({
    competitionId: idSchema,
    sport: sportSchema,
    isCameraOnly: z.stringbool().catch(false),
  })
  .transform(({ isCameraOnly, ...attempt }) => ({
    ...attempt,
    rules: { isCameraOnly, exerciseId: null },
  }));

export function QuickSessionScreen() {
  const attempt = attemptSchema.safeParse(useLocalSearchParams()).data;
  const startSession = useStartSession('replace');
  return (
    <ScreenFrame
      header={<NavigationHeader title={attempt ? 'Choose an exercise' : 'Quick session'} />}
      footer={attempt ? undefined : <QuickStartOptions onStart={startSession} />}
    >
      <ExerciseList
        isCameraCountedOnly
        onSelect={({ exerciseId }) => startSession({ exerciseId, attempt })}
      />
    </ScreenFrame>
  );
}
