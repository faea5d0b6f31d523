import { View } from 'react-native';

import type { ExerciseReference } from '@fitness/domain/exercises';

import { colors, withOpacity } from '@/ui/tokens';
import { ExerciseIllustration } from './exercise-illustration';

interface ExerciseTileProps {
  exercise: ExerciseReference;
  size: number;
  color?: string;
}

/** A still illustration on a rounded square that is tinted with `color`. */
export function ExerciseTile({ exercise, size, color = colors.accent }: ExerciseTileProps) {
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: Math.min(16, size * 0.26),
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: withOpacity(color, 0.11),
      }}
    >
      <ExerciseIllustration exercise={exercise} size={Math.round(size * 0.84)} color={color} />
    </View>
  );
}
