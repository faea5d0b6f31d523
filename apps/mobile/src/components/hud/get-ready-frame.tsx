import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { FramingStatus } from '@fitness/pose/counting';

import { HeartRateChip } from '@/components/heart-rate';
import { IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { Title } from '@/ui/title';
import { colors, spacing } from '@/ui/tokens';
import { FRAMING_TEXTS } from './framing-texts';
import { HudFrame, useHudLayout } from './hud-frame';
import { Instruction } from './instruction';

/** The result of the framing check. `framing` is null until the camera has delivered a frame. */
export function FramingPrompt({ framing }: { framing: FramingStatus | null }) {
  if (framing === null) {
    return (
      <Text variant="heading" isCentered>
        Starting the camera…
      </Text>
    );
  }
  return framing === 'ok' ? (
    <Instruction text="In position" detail="Hold it there to start" color={colors.accent} />
  ) : (
    <Instruction
      text={FRAMING_TEXTS[framing]}
      detail="Starts when you are in position"
      color={colors.warning}
    />
  );
}

interface GetReadyFrameProps {
  subtitle: string;
  /** Fills the middle of the screen. */
  status: ReactNode;
  /** Hides the camera's picture. */
  isOpaque?: boolean;
  onClose: () => void;
  /** The cards and buttons. */
  children: ReactNode;
}

export function GetReadyFrame({
  subtitle,
  status,
  isOpaque,
  onClose,
  children,
}: GetReadyFrameProps) {
  const { isLandscape, isCompact } = useHudLayout();
  return (
    <HudFrame style={isOpaque && styles.opaque}>
      <Column gap={0}>
        <Row>
          <Title size={isCompact ? 44 : 56} numberOfLines={1} style={styles.flexible}>
            Get ready
          </Title>
          <IconButton label="Close" icon={X} onPress={onClose} />
        </Row>
        <Row align="flex-start">
          <Text variant="heading" numberOfLines={1} style={styles.flexible}>
            {subtitle}
          </Text>
          <HeartRateChip />
        </Row>
      </Column>
      <Column isFlexible style={isLandscape && styles.landscape}>
        <Column isFlexible justify="center">
          {status}
        </Column>
        <Column isFlexible={isLandscape} justify="flex-end">
          {children}
        </Column>
      </Column>
    </HudFrame>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  landscape: { flexDirection: 'row', gap: spacing.xxl },
  opaque: { backgroundColor: colors.background },
});
