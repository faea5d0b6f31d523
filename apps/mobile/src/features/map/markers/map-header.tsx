import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';

import type { MapCamera } from '@fitness/domain/map';

import { MIN_LOCAL_ZOOM, useNearestCity } from '@/components/geography';
import { IconButton } from '@/ui/button';
import { TitleHeader } from '@/ui/header';

interface MapHeaderProps {
  camera: MapCamera;
  isListShown: boolean;
  onToggleList: () => void;
  onChooseCity: () => void;
}

export function MapHeader({ camera, isListShown, onToggleList, onChooseCity }: MapHeaderProps) {
  const city = useNearestCity(camera.center);
  const cityName = camera.zoom >= MIN_LOCAL_ZOOM ? city?.name : undefined;
  return (
    <TitleHeader overline={cityName ?? 'Explore'} title="Map">
      <IconButton label="Find a city" icon={Search} onPress={onChooseCity} />
      <IconButton
        label="Event calendar"
        icon={CalendarDays}
        onPress={() => router.push('/events')}
      />
      <IconButton
        label={isListShown ? 'Show map' : 'Show list'}
        icon={isListShown ? MapIcon : List}
        onPress={onToggleList}
      />
    </TitleHeader>
  );
}
