import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import Users from 'lucide-react-native/icons/users';

import { HeartRateMonitorRow } from '@/components/heart-rate';
import { MetronomeToggle, VoiceToggle } from '@/components/hud';
import { useAccount } from '@/data/account/account-context';
import { useProfile } from '@/data/hooks';
import { useOperatorLinks } from '@/features/account/operator-links/use-operator-links';
import { ShareLocationSetting } from '@/features/account/presence/share-location-setting';
import { FITNESS_LEVEL_LABELS } from '@/features/account/profile-form/fitness-level-field';
import { Avatar } from '@/ui/avatar';
import { IconButton } from '@/ui/button';
import { formatWeight } from '@/ui/format';
import { NavigationHeader } from '@/ui/header';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { Title, TITLE_SIZES } from '@/ui/title';
import { colors, spacing } from '@/ui/tokens';
import { AccountRows } from './account-rows';
import { SyncStatusRow } from './sync-status-row';
import { UnitSettings } from './unit-settings';

export function ProfileScreen() {
  const { user, sync } = useAccount();
  const { displayName, fitnessLevel, bodyWeightKg, weightUnit } = useProfile();
  const operatorLinks = useOperatorLinks();
  const header = (
    <NavigationHeader title="Profile">
      <IconButton label="Edit profile" icon={Pencil} onPress={() => router.push('/profile/edit')} />
    </NavigationHeader>
  );

  return (
    <Screen header={header} onRefresh={sync.syncNow}>
      <Row gap={spacing.lg} style={{ marginVertical: spacing.sm }}>
        <Avatar name={displayName} size={72} color={colors.accent} />
        <Column gap={0} isFlexible>
          <Title size={TITLE_SIZES.small} numberOfLines={2}>
            {displayName}
          </Title>
          <Text variant="bodyStrong" color={colors.accent}>
            {FITNESS_LEVEL_LABELS[fitnessLevel]}
            {bodyWeightKg !== null &&
              ` · ${formatWeight(bodyWeightKg, weightUnit).replace(' ', '\u00a0')}`}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {user.email}
          </Text>
        </Column>
      </Row>

      <ListGroup>
        <ListRow
          icon={Users}
          iconColor={colors.rest}
          title="Friends"
          subtitle={`Your code is ${user.friendCode}`}
          onPress={() => router.push('/friends')}
        />
        <ListRow
          icon={Bell}
          iconColor={colors.game}
          title="Notifications"
          subtitle="Choose what you hear about"
          onPress={() => router.push('/notifications/settings')}
        />
        <SyncStatusRow />
      </ListGroup>

      <SectionHeader title="Training" />
      <ListGroup>
        <HeartRateMonitorRow />
        <ListRow
          icon={QrCode}
          iconColor={colors.record}
          title="Weight labels"
          subtitle="Print codes to scan in a session"
          onPress={() => router.push('/profile/weight-labels')}
        />
        <VoiceToggle />
        <MetronomeToggle />
      </ListGroup>

      <SectionHeader title="Units" />
      <UnitSettings />

      <SectionHeader title="Sharing" />
      <ShareLocationSetting />

      <SectionHeader title="Account" />
      <AccountRows />
      <ListGroup>
        {operatorLinks.map(({ label, ...link }) => (
          <ListRow key={label} title={label} {...link} />
        ))}
        <ListRow icon={Info} title="Credits" onPress={() => router.push('/credits')} />
      </ListGroup>
    </Screen>
  );
}
