import Maximize2 from 'lucide-react-native/icons/maximize-2';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/ui/button';
import { colors, radii, sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { RouteMap, type RouteMapProps } from './route-map';

/** A still map, so that the screen around it scrolls. A tap opens one that pans and zooms. */
export function RoutePreview(props: Pick<RouteMapProps, 'routePoints' | 'color'>) {
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const closeMap = () => setIsOpen(false);
  return (
    <>
      <Touchable label="Open the route map" onPress={() => setIsOpen(true)}>
        <View aria-hidden style={styles.content}>
          <RouteMap {...props} isInteractive={false} style={styles.preview} />
          <View style={styles.expandIcon}>
            <Maximize2 size={16} color={colors.text} />
          </View>
        </View>
      </Touchable>
      <Modal
        aria-label="Route map"
        visible={isOpen}
        animationType="fade"
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={closeMap}
      >
        <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
          <RouteMap {...props} style={styles.fullMap} />
          <IconButton
            label="Close the map"
            icon={X}
            style={[styles.closeButton, { top: insets.top + spacing.md }]}
            onPress={closeMap}
          />
        </View>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  content: { pointerEvents: 'none' },
  preview: { height: 220 },
  expandIcon: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  screen: { flex: 1, backgroundColor: colors.background },
  fullMap: { flex: 1, borderRadius: 0 },
  closeButton: {
    position: 'absolute',
    left: sizes.screenMargin,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
