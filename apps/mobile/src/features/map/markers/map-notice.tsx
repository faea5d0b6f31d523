import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import type { BasemapStatus } from '@/components/geography';
import { useIsOnline } from '@/services/device-hooks';
import { Button, IconButton } from '@/ui/button';
import { getErrorMessage } from '@/ui/error-message';
import { OfflineNotice } from '@/ui/error-state';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';

interface MapNoticeProps {
  basemapStatus: BasemapStatus;
  markerError: Error | null;
  isListShown: boolean;
  onShowList: () => void;
  onRetry: () => void;
}

/** Says why the map or its markers are missing. It renders nothing while both are there. */
export function MapNotice(props: MapNoticeProps) {
  const { basemapStatus, markerError, isListShown, onShowList, onRetry } = props;
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <View style={styles.backing}>
        <OfflineNotice message="Your bookmarks are still here. The rest returns when you are online." />
      </View>
    );
  }
  if (basemapStatus === 'ok' && !markerError) return null;
  const mapTitle = basemapStatus === 'slow' ? 'The map is slow to load' : 'The map did not load';
  const mapMessage = isListShown ? 'Here are the same pins as a list.' : 'The pins still work.';
  return (
    <Column style={styles.failure}>
      <Row>
        <TriangleAlert size={18} color={colors.warning} />
        <Column gap={0} isFlexible accessible role="alert">
          <Text variant="bodyStrong">{markerError ? 'Pins did not load' : mapTitle}</Text>
          <Text variant="caption">{markerError ? getErrorMessage(markerError) : mapMessage}</Text>
        </Column>
        <IconButton label="Retry" icon={RotateCw} onPress={onRetry} />
      </Row>
      {!markerError && !isListShown && (
        <Button label="See the pins as a list" isCompact onPress={onShowList} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  backing: { borderRadius: radii.medium, backgroundColor: colors.background },
  failure: {
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
