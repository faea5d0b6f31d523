import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { StyleSheet } from 'react-native';

import { useServices } from '@/services/services-context';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { IconTile } from '@/ui/icon-tile';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, spacing } from '@/ui/tokens';

interface LocationPromptProps {
  /** False once the system has responded without a position. */
  canAsk: boolean;
  onLocate: () => void;
  onChooseCity: () => void;
}

/** Shown while the map knows neither the phone's position nor a city. */
export function LocationPrompt({ canAsk, onLocate, onChooseCity }: LocationPromptProps) {
  const { device } = useServices();
  const chooseCity = { label: 'Choose a city', onPress: onChooseCity };
  const [mainAction, otherAction] = canAsk
    ? [{ label: 'Use my location', onPress: onLocate }, chooseCity]
    : [chooseCity, { label: 'Open Settings', onPress: device.openSettings }];
  return (
    <Card style={styles.card}>
      <Row>
        <IconTile icon={canAsk ? LocateFixed : LocateOff} color={colors.rest} size={48} />
        <Column gap={2} isFlexible>
          <Text role="heading" variant="heading">
            {canAsk ? 'See what is near you' : 'Location is off'}
          </Text>
          <Text variant="caption">
            {canAsk
              ? 'Find training spots, competitions and runs. Nobody sees where you are.'
              : 'Choose a city to centre the map on, or turn location on in Settings.'}
          </Text>
        </Column>
      </Row>
      <Column gap={spacing.sm}>
        <Button {...mainAction} variant="accent" isCompact />
        <Button {...otherAction} isCompact />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: colors.border },
});
