import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { FRIEND_CODE_LENGTH } from '@fitness/domain/friends';

import { LinkSheet } from '@/components/links';
import { useAccount } from '@/data/account/account-context';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, sizes, spacing } from '@/ui/tokens';

const GROUP_LENGTH = FRIEND_CODE_LENGTH / 2;

export function FriendCodeCard() {
  const { friendCode } = useAccount().user;
  const [isSharing, setIsSharing] = useState(false);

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
          allowFontScaling={false}
          style={styles.code}
        >
          {friendCode.slice(0, GROUP_LENGTH)} {friendCode.slice(GROUP_LENGTH)}
        </Text>
      </Column>
      <IconButton
        label="Share your friend code"
        icon={QrCode}
        variant="dark"
        size={sizes.button}
        onPress={() => setIsSharing(true)}
      />
      {isSharing && (
        <LinkSheet
          title="Your friend link"
          link={{ type: 'friend', friendCode }}
          description="Let a friend scan this with their camera, or send them the link."
          message="Train with me! Add me as a friend:"
          onClose={() => setIsSharing(false)}
        />
      )}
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
