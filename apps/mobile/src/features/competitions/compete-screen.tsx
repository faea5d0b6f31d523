import { router, useFocusEffect } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';

import { type Sport, sportSchema } from '@fitness/domain/common';
import { COMPETITION_TITLE_LENGTH_RANGE } from '@fitness/domain/competitions';

import { useAccount } from '@/data/account/account-context';
import { IconButton } from '@/ui/button';
import { Chip, ChipRow } from '@/ui/chip';
import { TitleHeader } from '@/ui/header';
import { ScreenFrame } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { type Option, SegmentedControl } from '@/ui/segmented-control';
import { SPORT_APPEARANCES } from '@/ui/sport-appearance';
import { Column } from '@/ui/stack';
import { spacing } from '@/ui/tokens';
import { useDebouncedValue } from '@/utilities/use-debounced-value';
import { CompetitionList, type ListScope, openCompetitionEditor } from './competition-list';
import { competitionKeys } from './queries';

const SCOPE_OPTIONS: Option<ListScope>[] = [
  { value: 'mine', label: 'Mine' },
  { value: 'friends', label: 'Friends' },
  { value: 'public', label: 'Public' },
];

export function CompeteScreen() {
  const { queryClient } = useAccount();
  const [scope, setScope] = useState<ListScope>('mine');
  const [searchText, setSearchText] = useState('');
  const [sport, setSport] = useState<Sport>();
  const search = useDebouncedValue(searchText.trim().slice(0, COMPETITION_TITLE_LENGTH_RANGE.max));

  // A tab stays mounted, so returning to it would otherwise refetch nothing.
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey: competitionKeys.lists, type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }, [queryClient]),
  );

  return (
    <ScreenFrame
      header={
        <>
          <TitleHeader title="Compete">
            <IconButton
              label="Event calendar"
              icon={CalendarDays}
              onPress={() => router.navigate('/events')}
            />
            <IconButton
              label="Create competition"
              icon={Plus}
              variant="accent"
              onPress={() => openCompetitionEditor(scope)}
            />
          </TitleHeader>
          <SegmentedControl
            label="Competitions"
            options={SCOPE_OPTIONS}
            value={scope}
            onChange={setScope}
          />
        </>
      }
    >
      <CompetitionList
        key={scope}
        filter={{ scope, search, sport }}
        filterControls={
          <Column gap={spacing.sm}>
            <SearchField
              label="Search competitions"
              value={searchText}
              onChangeText={setSearchText}
            />
            <ChipRow>
              <Chip
                label="All"
                isSelected={sport === undefined}
                onPress={() => setSport(undefined)}
              />
              {sportSchema.options.map((option) => (
                <Chip
                  key={option}
                  label={SPORT_APPEARANCES[option].label}
                  isSelected={sport === option}
                  onPress={() => setSport(sport === option ? undefined : option)}
                />
              ))}
            </ChipRow>
          </Column>
        }
        onBrowsePublic={() => setScope('public')}
        onClearFilter={() => {
          setSearchText('');
          setSport(undefined);
        }}
      />
    </ScreenFrame>
  );
}
