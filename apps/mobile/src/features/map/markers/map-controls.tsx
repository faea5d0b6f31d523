import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { StyleSheet } from 'react-native';

import { useProfile } from '@/data/hooks';
import { useBookmarks } from '@/features/map/bookmarks/use-bookmarks';
import { Button, IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, sizes, spacing, withOpacity } from '@/ui/tokens';

interface MapControlsProps {
  onOpenSharing: () => void;
  onAddBookmark: () => void;
  onLocate: () => void;
}

/** The buttons at the bottom of the map. */
export function MapControls({ onOpenSharing, onAddBookmark, onLocate }: MapControlsProps) {
  const { shareLocation } = useProfile();
  const hasBookmarks = useBookmarks().length > 0;
  return (
    <Row align="flex-end" justify="space-between" style={styles.passThrough}>
      <Column gap={spacing.sm} align="flex-start" isFlexible style={styles.passThrough}>
        {!hasBookmarks && (
          <Text variant="caption" style={styles.hint}>
            Long-press the map to bookmark
          </Text>
        )}
        <Button
          label={shareLocation ? 'Sharing my spot' : 'Share my spot'}
          icon={shareLocation ? Eye : EyeOff}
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
