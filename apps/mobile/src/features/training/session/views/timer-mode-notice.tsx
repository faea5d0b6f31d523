import CameraOff from 'lucide-react-native/icons/camera-off';
import { StyleSheet } from 'react-native';

import { canCountByHand, type SessionPlan } from '@fitness/domain/session-engine';

import type { CameraState } from '@/components/camera';
import { useHudLayout } from '@/components/hud';
import { useServices } from '@/services/services-context';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, sizes, spacing } from '@/ui/tokens';

/** Says why the camera is not counting, and offers the way to bring it back. */
export function TimerModeNotice({ camera, plan }: { camera: CameraState; plan: SessionPlan }) {
  const { device } = useServices();
  const { isCompact } = useHudLayout();
  const isDenied = camera.status === 'denied';
  return (
    <Card style={styles.card}>
      <Row gap={10}>
        {!isCompact && <CameraOff size={sizes.icon} color={colors.warning} />}
        <Column gap={0} isFlexible>
          <Text variant="bodyStrong">
            {canCountByHand(plan) ? 'Timer mode' : 'No reps can count'}
          </Text>
          <Text variant="caption">{isDenied ? 'No camera access' : 'The camera failed'}</Text>
        </Column>
        {isDenied ? (
          <Button label="Open Settings" isCompact onPress={device.openSettings} />
        ) : (
          <Button label="Retry" isCompact onPress={camera.retry} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm, paddingRight: spacing.sm },
});
