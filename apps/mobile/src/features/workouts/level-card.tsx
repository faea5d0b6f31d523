import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { clampToRange, roundToDecimals } from '@fitness/domain/common';
import { fitnessLevelSchema } from '@fitness/domain/profile';
import {
  getDefaultLevelScale,
  LEVEL_SCALE_INCREMENT,
  LEVEL_SCALE_RANGE,
} from '@fitness/domain/workouts';

import { FITNESS_LEVEL_LABELS } from '@/features/account';
import { useServices } from '@/services/services-context';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';

interface LevelCardProps {
  levelScale: number;
  onChange: (levelScale: number) => void;
}

function describeLevelScale(levelScale: number): string {
  if (levelScale === 1) return 'As written';
  const matchingLevel = fitnessLevelSchema.options.find(
    (level) => getDefaultLevelScale(level) === levelScale,
  );
  return matchingLevel === undefined ? 'Custom level' : FITNESS_LEVEL_LABELS[matchingLevel];
}

export function LevelCard({ levelScale, onChange }: LevelCardProps) {
  const { haptics } = useServices();

  function addToScale(difference: number): void {
    haptics.play('selection');
    onChange(clampToRange(roundToDecimals(levelScale + difference, 2), LEVEL_SCALE_RANGE));
  }

  return (
    <Card style={styles.card}>
      <Row gap={spacing.xs}>
        <Column gap={0} isFlexible>
          <Text variant="bodyStrong">Rep targets</Text>
          <Text variant="caption">{describeLevelScale(levelScale)} </Text>
        </Column>
        <IconButton
          label="Make it easier"
          isRepeatable
          icon={Minus}
          isDisabled={levelScale <= LEVEL_SCALE_RANGE.min}
          onPress={() => addToScale(-LEVEL_SCALE_INCREMENT)}
        />
        <Text aria-live="polite" variant="numberSmall" isCentered style={styles.percentage}>
          {`${Math.round(levelScale * 100)}%`}
        </Text>
        <IconButton
          label="Make it harder"
          isRepeatable
          icon={Plus}
          isDisabled={levelScale >= LEVEL_SCALE_RANGE.max}
          onPress={() => addToScale(LEVEL_SCALE_INCREMENT)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  percentage: { minWidth: 60 },
});
