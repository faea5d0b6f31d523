import { router } from 'expo-router';
import Bubbles from 'lucide-react-native/icons/bubbles';

import type { Performance } from '@fitness/domain/statistics';

import { ExerciseTile, openExercisePage } from '@/components/exercises';
import { useProfile } from '@/data/hooks';
import { IconTile } from '@/ui/icon-tile';
import { ListRow } from '@/ui/list-row';
import { QuantityText } from '@/ui/metric';
import { SPORT_APPEARANCES } from '@/ui/sport-appearance';
import { colors } from '@/ui/tokens';
import { describePerformance } from './describe-performance';

const TILE_SIZE = 44;

function SubjectTile({ record: { metric, subject, exercise } }: { record: Performance }) {
  if (exercise) return <ExerciseTile exercise={exercise} size={TILE_SIZE} />;
  if (metric === 'bubbleScore')
    return <IconTile icon={Bubbles} color={colors.game} size={TILE_SIZE} />;
  const { icon, color } = SPORT_APPEARANCES[subject === 'cycling' ? 'cycling' : 'running'];
  return <IconTile icon={icon} color={color} size={TILE_SIZE} />;
}

/** A personal record. It opens the page of its exercise, or the progress of its sport or game. */
export function RecordRow({ record }: { record: Performance }) {
  const { label, metricLabel, value, unit } = describePerformance(record, useProfile());
  const { metric, subject, exercise } = record;
  return (
    <ListRow
      title={label}
      subtitle={metricLabel}
      accessibilityLabel={`${label}, ${metricLabel}: ${value} ${unit}`}
      leading={<SubjectTile record={record} />}
      trailing={<QuantityText value={value} unit={unit} size="numberSmall" />}
      onPress={() =>
        exercise
          ? openExercisePage(exercise)
          : router.push({ pathname: '/progress', params: { metric, subject } })
      }
    />
  );
}
