import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { type Equipment, type ExerciseFilter, MUSCLE_GROUPS } from '@fitness/domain/exercises';

import { IconButton } from '@/ui/button';
import { Chip, ChipRow } from '@/ui/chip';
import { SearchField } from '@/ui/search-field';
import { Column, Row } from '@/ui/stack';
import { colors, sizes, spacing } from '@/ui/tokens';
import { EQUIPMENT_LABELS, MUSCLE_GROUP_LABELS } from './labels';

const FILTER_EQUIPMENT: readonly Equipment[] = [
  'none',
  'dumbbell',
  'barbell',
  'machine',
  'cable',
  'kettlebell',
  'band',
];

interface ExerciseFiltersProps {
  filter: ExerciseFilter;
  onChange: (filter: ExerciseFilter) => void;
  hasCameraChip: boolean;
  isOnSurface?: boolean;
  /** Adds a button that creates an exercise. */
  onCreate?: () => void;
}

export function ExerciseFilters({
  filter,
  onChange,
  hasCameraChip,
  isOnSurface,
  onCreate,
}: ExerciseFiltersProps) {
  return (
    <Column gap={0} style={styles.filters}>
      <Row style={styles.search}>
        <Column isFlexible>
          <SearchField
            label="Search exercises"
            value={filter.query}
            isOnSurface={isOnSurface}
            onChangeText={(query) => onChange({ ...filter, query })}
          />
        </Column>
        {onCreate && <IconButton label="New exercise" icon={Plus} onPress={onCreate} />}
      </Row>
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
      <ChipRow>
        {FILTER_EQUIPMENT.map((equipment) => {
          const isSelected = filter.equipment === equipment;
          return (
            <Chip
              key={equipment}
              label={EQUIPMENT_LABELS[equipment]}
              isSelected={isSelected}
              onPress={() => onChange({ ...filter, equipment: isSelected ? null : equipment })}
            />
          );
        })}
      </ChipRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.sm },
  search: { paddingBottom: spacing.sm },
});
