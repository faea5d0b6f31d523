import { router, useLocalSearchParams } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import type { WorkoutFilter } from '@fitness/domain/workouts';

import { IconButton } from '@/ui/button';
import { TitleHeader } from '@/ui/header';
import { ScreenFrame } from '@/ui/screen';
import { SegmentedControl } from '@/ui/segmented-control';
import { CommunityWorkoutList } from './community-workout-list';
import { EMPTY_FILTER } from './library-filters';
import { OwnWorkoutList } from './own-workout-list';

const TABS = [
  { value: 'mine', label: 'Mine' },
  { value: 'community', label: 'Community' },
] as const;

export function LibraryScreen() {
  // The tab is a route parameter, so that navigating to /workouts always shows the user's own.
  const tab = useLocalSearchParams().tab === 'community' ? 'community' : 'mine';
  const setTab = (value: typeof tab) => router.setParams({ tab: value });
  const [filter, setFilter] = useState<WorkoutFilter>(EMPTY_FILTER);

  /** Clears the filter, which could hide the workouts that the route adds. */
  function openCreationRoute(path: '/workouts/import' | '/workouts/edit'): void {
    setFilter(EMPTY_FILTER);
    router.push(path);
  }

  return (
    <ScreenFrame
      header={
        <>
          <TitleHeader title="Workouts">
            <IconButton
              label="Import workouts"
              icon={FileDown}
              onPress={() => openCreationRoute('/workouts/import')}
            />
            <IconButton
              label="New workout"
              icon={Plus}
              variant="accent"
              onPress={() => openCreationRoute('/workouts/edit')}
            />
          </TitleHeader>
          <SegmentedControl label="Library" options={TABS} value={tab} onChange={setTab} />
        </>
      }
    >
      {tab === 'mine' ? (
        <OwnWorkoutList
          filter={filter}
          onFilterChange={setFilter}
          onBrowseCommunity={() => setTab('community')}
        />
      ) : (
        <CommunityWorkoutList filter={filter} onFilterChange={setFilter} />
      )}
    </ScreenFrame>
  );
}
