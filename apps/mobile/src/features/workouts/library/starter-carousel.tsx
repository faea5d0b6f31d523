import { router } from 'expo-router';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  getStarterLevelScale,
  type StarterWorkout,
  summarizeWorkout,
} from '@fitness/domain/workouts';

import { ExerciseIllustration } from '@/components/exercises';
import { useProfile } from '@/data/hooks';
import { FITNESS_LEVEL_LABELS } from '@/features/account';
import { getCoverExercise } from '@/features/workouts/describe-workout';
import { FORMAT_COLORS, FORMAT_LABELS } from '@/features/workouts/formats';
import { TouchableCard } from '@/ui/card';
import { formatDuration } from '@/ui/format';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { radii, sizes, spacing, withOpacity } from '@/ui/tokens';

/** A horizontal list of `starters`, those of the user's level first. */
export function StarterCarousel({ starters }: { starters: readonly StarterWorkout[] }) {
  const profile = useProfile();
  const { fitnessLevel } = profile;
  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={4}
      style={styles.list}
      contentContainerStyle={styles.listContent}
      data={[
        ...starters.filter(({ level }) => level === fitnessLevel),
        ...starters.filter(({ level }) => level !== fitnessLevel),
      ]}
      keyExtractor={(starter) => starter.id}
      renderItem={({ item }) => (
        <StarterCard starter={item} levelScale={getStarterLevelScale(item, profile)} />
      )}
    />
  );
}

function StarterCard({ starter, levelScale }: { starter: StarterWorkout; levelScale: number }) {
  const color = FORMAT_COLORS[starter.format];
  const formatLabel = FORMAT_LABELS[starter.format];
  const levelLabel = FITNESS_LEVEL_LABELS[starter.level];
  const duration = formatDuration(summarizeWorkout(starter, levelScale).durationSec);
  return (
    <TouchableCard
      label={[starter.name, formatLabel, duration, levelLabel].join(', ')}
      style={styles.card}
      onPress={() => router.push(`/workouts/${starter.id}`)}
    >
      <View style={[styles.cover, { backgroundColor: withOpacity(color, 0.11) }]}>
        <ExerciseIllustration exercise={getCoverExercise(starter)} size={84} color={color} />
      </View>
      <Column gap={1} style={styles.details}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {starter.name}
        </Text>
        <Text variant="caption">
          <Text variant="captionStrong" color={color}>
            {formatLabel}
          </Text>
          {` · ${duration}`}
        </Text>
        <Text variant="caption">{levelLabel}</Text>
      </Column>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -sizes.screenMargin },
  listContent: { gap: 10, paddingHorizontal: sizes.screenMargin },
  card: { minWidth: 156, gap: spacing.sm, padding: spacing.sm, paddingBottom: spacing.md },
  cover: { alignItems: 'center', paddingVertical: spacing.sm, borderRadius: radii.medium },
  details: { paddingHorizontal: 6 },
});
