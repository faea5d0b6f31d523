import Activity from 'lucide-react-native/icons/activity';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Scan from 'lucide-react-native/icons/scan';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';

import { MIN_PRESENCE_GROUP_SIZE } from '@fitness/domain/presence';

import { useUserLocation } from '@/components/geography';
import { useStoreWrite } from '@/components/sync';
import { useProfile } from '@/data/hooks';
import { useServices } from '@/services/services-context';
import { ListGroup, ListRow, SwitchRow } from '@/ui/list-row';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import { useSharingStatus } from './use-sharing-status';

const EXPLANATIONS = [
  {
    icon: Scan,
    title: 'Never your exact position',
    text: 'Only a square of about 1\u00A0km. A run or ride counts at its midpoint.',
  },
  {
    icon: CalendarDays,
    title: 'No name and no time',
    text: 'Only the sport and the day, at most once a day, after a session.',
  },
  {
    icon: Users,
    title: 'Hidden in a group',
    text: `A spot appears only when ${MIN_PRESENCE_GROUP_SIZE} or more people train there on the same day.`,
  },
];

/** The sharing switch with an explanation of what is shared. */
export function ShareLocationSetting({ isOnSurface }: { isOnSurface?: boolean }) {
  const writeToStore = useStoreWrite();
  const { device } = useServices();
  const profile = useProfile();
  const { requestLocation } = useUserLocation();
  const status = useSharingStatus();

  function setSharing(shareLocation: boolean): void {
    const isSaved = writeToStore((store) => store.save('profiles', { ...profile, shareLocation }));
    if (isSaved && shareLocation) void requestLocation();
  }

  return (
    <ListGroup isOnSurface={isOnSurface}>
      <SwitchRow
        title="Share my training spot"
        subtitle="Anonymously, on the map"
        icon={Activity}
        iconColor={colors.accent}
        value={profile.shareLocation}
        onChange={setSharing}
      />
      {status === 'permissionRequired' && (
        <ListRow
          title="Allow location"
          subtitle="Nothing is shared from this phone until you do."
          icon={LocateOff}
          iconColor={colors.warning}
          onPress={() => void requestLocation()}
        />
      )}
      {status === 'locationUnavailable' && (
        <ListRow
          title="Open Settings"
          subtitle="Location is off, so nothing is shared."
          icon={LocateOff}
          iconColor={colors.warning}
          onPress={device.openSettings}
        />
      )}
      <Column style={styles.explanations}>
        {EXPLANATIONS.map(({ icon: IconComponent, title, text }) => (
          <Row key={text}>
            <Column align="center" style={styles.icon}>
              <IconComponent size={18} color={colors.textMuted} />
            </Column>
            <Column gap={0} isFlexible>
              <Text variant="captionStrong">{title}</Text>
              <Text variant="caption">{text}</Text>
            </Column>
          </Row>
        ))}
      </Column>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  explanations: { padding: spacing.lg, paddingBottom: spacing.md },
  icon: { width: 36 },
});
