import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { Title } from '@/ui/title';
import { colors, spacing, withOpacity } from '@/ui/tokens';
import { HudFrame, useHudLayout } from './hud-frame';

interface PauseOverlayProps {
  caption?: string;
  onResume: () => void;
  onEnd: () => void;
  children?: ReactNode;
}

/** Covers its parent. It has its own Resume and End buttons, so it replaces `HudControls`. */
export function PauseOverlay({ caption, onResume, onEnd, children }: PauseOverlayProps) {
  const { isLandscape, isCompact } = useHudLayout();
  const heading = (
    <Column gap={0} align="center">
      <Title size={isCompact ? 64 : 88} isCentered>
        Paused
      </Title>
      {caption !== undefined && (
        <Text variant="heading" color={colors.textMuted} isCentered>
          {caption}
        </Text>
      )}
    </Column>
  );
  const buttons = (
    <Row gap={10}>
      <Button label="Resume" icon={Play} variant="accent" isFlexible onPress={onResume} />
      <Button label="End" onPress={onEnd} style={styles.endButton} />
    </Row>
  );

  return (
    <HudFrame
      isScrollable
      aria-modal
      role="dialog"
      aria-label="Paused"
      style={[styles.overlay, isLandscape && styles.landscape]}
    >
      <ScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
        {!isLandscape && <Column style={styles.portraitHeading}>{heading}</Column>}
        {children}
      </ScrollView>
      {isLandscape ? (
        <Column isFlexible justify="center" gap={spacing.xxl}>
          {heading}
          {buttons}
        </Column>
      ) : (
        buttons
      )}
    </HudFrame>
  );
}

const styles = StyleSheet.create({
  overlay: { backgroundColor: withOpacity(colors.background, 0.96) },
  landscape: { flexDirection: 'row', gap: spacing.xxl },
  scrollView: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  portraitHeading: { flexGrow: 1, justifyContent: 'center' },
  endButton: { paddingHorizontal: spacing.xxl },
});
