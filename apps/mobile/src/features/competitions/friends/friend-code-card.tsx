import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet } from 'react-native';

import { FRIEND_CODE_LENGTH } from '@fitness/domain/friends';

import { useAccount } from '@/data/account/account-context';
import { useServices } from '@/services/services-context';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useShowToast } from '@/ui/toast';
import { colors, sizes, spacing } from '@/ui/tokens';

const GROUP_LENGTH = FRIEND_CODE_LENGTH / 2;

export function FriendCodeCard() {
  const { friendCode } = useAccount().user;
  const { files } = useServices();
  const showToast = useShowToast();

  function shareCode(): void {
    files
      .shareText(`Train with me! Add me under Friends with my code ${friendCode}`)
      .catch(() => showToast('Could not open the share sheet.', 'error'));
  }

  return (
    <Card style={styles.card}>
      <Column gap={spacing.xs} isFlexible>
        <Text variant="label" color={colors.textOnColor}>
          Your friend code
        </Text>
        <Text
          variant="number"
          color={colors.textOnColor}
          selectable
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.code}
        >
          {friendCode.slice(0, GROUP_LENGTH)} {friendCode.slice(GROUP_LENGTH)}
        </Text>
      </Column>
      <IconButton
        label="Share your friend code"
        icon={Share2}
        variant="dark"
        size={sizes.button}
        onPress={shareCode}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xl,
    backgroundColor: colors.accent,
  },
  code: { letterSpacing: 1 },
});
