import SearchX from 'lucide-react-native/icons/search-x';

import type { WorkoutFilter } from '@fitness/domain/workouts';

import { FORMAT_OPTIONS } from '@/features/workouts/formats';
import { Button } from '@/ui/button';
import { Chip, ChipRow } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { SearchField } from '@/ui/search-field';
import { Column } from '@/ui/stack';
import { spacing } from '@/ui/tokens';

export const EMPTY_FILTER: WorkoutFilter = { query: '', format: null };

const FORMAT_CHIPS = [{ value: null, label: 'All' }, ...FORMAT_OPTIONS];

export interface FilterProps {
  filter: WorkoutFilter;
  onFilterChange: (filter: WorkoutFilter) => void;
}

export function LibraryFilters({ filter, onFilterChange }: FilterProps) {
  return (
    <Column gap={spacing.sm} style={{ marginBottom: -spacing.xs }}>
      <SearchField
        label="Search workouts"
        value={filter.query}
        onChangeText={(query) => onFilterChange({ ...filter, query })}
      />
      <ChipRow>
        {FORMAT_CHIPS.map(({ value, label }) => (
          <Chip
            key={label}
            label={label}
            isSelected={filter.format === value}
            onPress={() => onFilterChange({ ...filter, format: value })}
          />
        ))}
      </ChipRow>
    </Column>
  );
}

export function NoMatchState({ onFilterChange }: Pick<FilterProps, 'onFilterChange'>) {
  return (
    <EmptyState
      icon={SearchX}
      title="No workout found"
      message="Try another name, exercise or format."
    >
      <Button label="Clear filters" onPress={() => onFilterChange(EMPTY_FILTER)} />
    </EmptyState>
  );
}
