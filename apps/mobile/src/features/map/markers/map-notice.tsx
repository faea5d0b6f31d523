import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/services/device-hooks';
import { IconButton } from '@/ui/button';
import { getErrorMessage } from '@/ui/error-message';
import { OfflineNotice } from '@/ui/error-state';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';

interface MapNoticeProps {
  hasMapFailed: boolean;
  markerError: Error | null;
  onRetry: () => void;
}

/** Says why the map or its markers are missing. It renders nothing while both are there. */
export function MapNotice({ hasMapFailed, markerError, onRetry }: MapNoticeProps) {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <View style={styles.backing}>
        <OfflineNotice message="Your bookmarks are still here. The rest returns when you are online." />
      </View>
    );
  }
  if (!hasMapFailed && !markerError) return null;
  return (
    <Row style={styles.failure}>
      <TriangleAlert size={18} color={colors.warning} />
      <Column gap={0} isFlexible accessible role="alert">
        <Text variant="bodyStrong">
          {markerError ? 'Pins did not load' : 'The map did not load'}
        </Text>
        <Text variant="caption">
          {markerError ? getErrorMessage(markerError) : 'Here are the same pins as a list.'}
        </Text>
      </Column>
      <IconButton label="Retry" icon={RotateCw} onPress={onRetry} />
    </Row>
  );
}

const styles = StyleSheet.create({
  backing: { borderRadius: radii.medium, backgroundColor: colors.background },
  failure: {
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
