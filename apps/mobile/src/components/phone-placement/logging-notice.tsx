import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Timer from 'lucide-react-native/icons/timer';

import { type ExerciseReference, getExercise } from '@fitness/domain/exercises';

import { Notice } from '@/ui/notice';
import { colors } from '@/ui/tokens';
import { getPhonePlacement } from './phone-placement';

/** Says who counts or times the exercise, and where the phone goes if the camera does. */
export function LoggingNotice({ reference }: { reference: ExerciseReference }) {
  const phonePlacement = getPhonePlacement(reference);
  if (phonePlacement !== null) {
    return (
      <Notice
        icon={Camera}
        color={colors.accent}
        title={getExercise(reference).hasReps ? 'Camera counts' : 'Camera times'}
        message={phonePlacement.instruction}
      />
    );
  }
  return getExercise(reference).hasReps ? (
    <Notice
      icon={Check}
      title="You count"
      message="The camera does not count this one. One tap logs each set."
    />
  ) : (
    <Notice icon={Timer} title="Timed" message="This one runs on a timer." />
  );
}
