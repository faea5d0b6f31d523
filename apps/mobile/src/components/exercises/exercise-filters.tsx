import Camera from 'lucide-react-native/icons/camera';
import { StyleSheet } from 'react-native';

import { type ExerciseFilter, MUSCLE_GROUPS } from '@fitness/domain/exercises';

import { Chip, ChipRow } from '@/ui/chip';
import { SearchField } from '@/ui/search-field';
import { Column } from '@/ui/stack';
import { colors, sizes, spacing } from '@/ui/tokens';
import { MUSCLE_GROUP_LABELS } from './labels';

interface ExerciseFiltersProps {
  filter: ExerciseFilter;
  onChange: (filter: ExerciseFilter) => void;
  hasCameraChip: boolean;
  isOnSurface?: boolean;
}

export function ExerciseFilters({
  filter,
  onChange,
  hasCameraChip,
  isOnSurface,
}: ExerciseFiltersProps) {
  return (
    <Column gap={spacing.sm} style={styles.filters}>
      <SearchField
        label="Search exercises"
        value={filter.query}
        isOnSurface={isOnSurface}
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      <ChipRow>
        {hasCameraChip && (
          <Chip
            label="Camera counts"
            icon={Camera}
            iconColor={colors.accent}
            isSelected={filter.isCameraCountedOnly}
            onPress={() =>
              onChange({ ...filter, isCameraCountedOnly: !filter.isCameraCountedOnly })
            }
          />
        )}
        {MUSCLE_GROUPS.map((muscleGroup) => {
          const isSelected = filter.muscleGroup === muscleGroup;
          return (
            <Chip
              key={muscleGroup}
              label={MUSCLE_GROUP_LABELS[muscleGroup]}
              isSelected={isSelected}
              onPress={() => onChange({ ...filter, muscleGroup: isSelected ? null : muscleGroup })}
            />
          );
        })}
      </ChipRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.sm },
});
