import { StyleSheet } from 'react-native';

import { Row } from '@/ui/stack';
import { createDisplayStyle, Text } from '@/ui/text';
import { colors, radii } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import type { SetViewProps } from './view-props';

export function ManualRepButtons({ runner, view }: SetViewProps) {
  const isRemovable = view.repCount > 0;
  return (
    <Row align="stretch" gap={10} style={styles.row}>
      <Touchable
        label="−1 rep"
        disabled={!isRemovable}
        isRepeatable
        onPress={() => runner.dispatch({ type: 'removeRep' })}
        style={[styles.button, styles.remove]}
      >
        <Text
          color={isRemovable ? colors.text : colors.textMuted}
          allowFontScaling={false}
          style={createDisplayStyle(48)}
        >
          −1
        </Text>
      </Touchable>
      <Touchable
        label="+1 rep"
        isRepeatable
        onPress={() => runner.dispatch({ type: 'manualRep' })}
        style={[styles.button, styles.add]}
      >
        <Text color={colors.textOnColor} allowFontScaling={false} style={createDisplayStyle(72)}>
          +1
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, minHeight: 80 },
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.sheet },
  remove: { flex: 1, backgroundColor: colors.surfaceRaised },
  add: { flex: 2.4, backgroundColor: colors.accent },
});
