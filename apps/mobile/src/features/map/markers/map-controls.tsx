import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { StyleSheet } from 'react-native';

import { type SharingStatus, useSharingStatus } from '@/features/account';
import { useBookmarks } from '@/features/map/bookmarks/use-bookmarks';
import { Button, IconButton } from '@/ui/button';
import type { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, sizes, spacing, withOpacity } from '@/ui/tokens';

const SHARING_BUTTONS: Record<SharingStatus, { label: string; icon: Icon }> = {
  off: { label: 'Share my spot', icon: EyeOff },
  on: { label: 'Sharing my spot', icon: Eye },
  permissionRequired: { label: 'Sharing needs location', icon: LocateOff },
  locationUnavailable: { label: 'Sharing needs location', icon: LocateOff },
};

interface MapControlsProps {
  onOpenSharing: () => void;
  onAddBookmark: () => void;
  onLocate: () => void;
}

/** The buttons at the bottom of the map. */
export function MapControls({ onOpenSharing, onAddBookmark, onLocate }: MapControlsProps) {
  const sharingStatus = useSharingStatus();
  const hasBookmarks = useBookmarks().length > 0;
  return (
    <Row align="flex-end" justify="space-between" style={styles.passThrough}>
      <Column gap={spacing.sm} align="flex-start" isFlexible style={styles.passThrough}>
        {!hasBookmarks && (
          <Text variant="caption" style={styles.hint}>
            Long-press to bookmark
          </Text>
        )}
        <Button
          {...SHARING_BUTTONS[sharingStatus]}
          isCompact
          style={styles.outlined}
          onPress={onOpenSharing}
        />
      </Column>
      <Column gap={10} style={styles.passThrough}>
        <IconButton
          label="Bookmark the centre of the map"
          icon={BookmarkPlus}
          size={sizes.button}
          style={styles.outlined}
          onPress={onAddBookmark}
        />
        <IconButton
          label="My location"
          icon={LocateFixed}
          variant="light"
          size={sizes.button}
          onPress={onLocate}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'box-none' },
  outlined: { borderWidth: 1, borderColor: colors.border },
  hint: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: withOpacity(colors.background, 0.8),
    pointerEvents: 'none',
  },
});
