import Keyboard from 'lucide-react-native/icons/keyboard';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { addToLoad, type Load } from '@fitness/domain/weights';

import { HudFrame, useHudLayout } from '@/components/hud';
import { useProfile } from '@/data/hooks';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { formatWeight, getWeightQuantity } from '@/ui/format';
import { Metric } from '@/ui/metric';
import { Notice } from '@/ui/notice';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';
import type { WeightScanner } from './use-weight-scanner';

const VIEWFINDER_PATH =
  'M2 24V12A10 10 0 0 1 12 2H24M76 2H88A10 10 0 0 1 98 12V24M98 76V88A10 10 0 0 1 88 98H76M24 98H12A10 10 0 0 1 2 88V76';

const VIEWFINDER_COLORS = {
  closed: colors.text,
  searching: colors.text,
  invalid: colors.error,
  scanned: colors.accent,
};

interface WeightScanPanelProps {
  scanner: WeightScanner;
  load: Load | null;
  /** The exercise to which the load applies. */
  exerciseName: string;
  onEnterWeight: () => void;
  /** The session's controls. */
  children: ReactNode;
}

function ScanResult({ scanner, load }: { scanner: WeightScanner; load: Load }) {
  const { weightUnit } = useProfile();
  if (scanner.state.status !== 'scanned') return null;
  const { scannedLoad, previousLoad, isDoubled } = scanner.state;
  const summedLoad = previousLoad && addToLoad(load, previousLoad.weightKg);
  // A pair adds the scanned weight once more, so that a bar that was added counts once.
  const doubledLoad = isDoubled ? null : addToLoad(load, scannedLoad.weightKg);
  return (
    <>
      <Metric label="Load" size="numberLarge" {...getWeightQuantity(load.weightKg, weightUnit)} />
      {(summedLoad || doubledLoad) && (
        <Row gap={spacing.sm}>
          {summedLoad && (
            <Button
              label={`Add to ${formatWeight(previousLoad.weightKg, weightUnit)}`}
              isCompact
              isFlexible
              onPress={() => scanner.applySum(summedLoad)}
            />
          )}
          {doubledLoad && (
            <Button
              label="It’s a pair"
              isCompact
              isFlexible
              onPress={() => scanner.applyPair(doubledLoad)}
            />
          )}
        </Row>
      )}
    </>
  );
}

const SEARCH_TEXTS = {
  front:
    'Hold the weight’s QR or Data Matrix code up to the camera. If it stays blurred, switch cameras.',
  back: 'Point the back of your phone at the code. Reps are not counted meanwhile.',
};

function ScannerDisclosure() {
  return (
    <>
      <Text variant="bodyStrong">Scan with Google’s code reader?</Text>
      <Text variant="caption" color={colors.textMuted}>
        ML Kit reads codes on your phone, and never sends pictures or codes. It does send Google
        your phone’s model, the app’s version, an installation ID and usage statistics.
      </Text>
    </>
  );
}

/** A viewfinder and the result of the scan, drawn over the session's camera. */
export function WeightScanPanel({
  scanner,
  load,
  exerciseName,
  onEnterWeight,
  children,
}: WeightScanPanelProps) {
  const { isLandscape } = useHudLayout();
  const { isConsentPending, facing } = scanner;
  const { status } = scanner.state;
  return (
    <HudFrame style={isLandscape && styles.landscape}>
      <Column isFlexible>
        <Column gap={0}>
          <Text role="heading" variant="title">
            Scan weight
          </Text>
          <Text variant="heading" numberOfLines={1}>
            {exerciseName}
          </Text>
        </Column>
        <View aria-hidden style={styles.viewfinder}>
          <Svg width="100%" height="100%" viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
            <Path
              d={VIEWFINDER_PATH}
              fill="none"
              stroke={VIEWFINDER_COLORS[status]}
              strokeWidth={2.5}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      </Column>
      <Column isFlexible={isLandscape} justify="flex-end">
        <Card>
          {isConsentPending && <ScannerDisclosure />}
          {status === 'searching' && !isConsentPending && (
            <Text isCentered>{SEARCH_TEXTS[facing]}</Text>
          )}
          {status === 'invalid' && (
            <Notice
              title="Not a weight code"
              message="Try another code, or enter the weight by hand."
              icon={TriangleAlert}
              color={colors.error}
            />
          )}
          {load && <ScanResult scanner={scanner} load={load} />}
          <Row gap={spacing.sm}>
            <Button
              label="Enter weight"
              icon={Keyboard}
              isCompact
              isFlexible
              variant={status === 'invalid' ? 'accent' : 'secondary'}
              onPress={onEnterWeight}
            />
            {isConsentPending ? (
              <Button label="Allow" variant="accent" isCompact onPress={scanner.grantConsent} />
            ) : (
              <IconButton
                label={facing === 'front' ? 'Use back camera' : 'Use front camera'}
                icon={SwitchCamera}
                onPress={scanner.switchCamera}
              />
            )}
          </Row>
        </Card>
        {children}
      </Column>
    </HudFrame>
  );
}

const styles = StyleSheet.create({
  landscape: { flexDirection: 'row', gap: spacing.xxl },
  viewfinder: { flex: 1, width: '72%', alignSelf: 'center', marginVertical: spacing.sm },
});
