import { StyleSheet, View } from 'react-native';

import { createDisplayStyle, Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';
import { useHudLayout } from './hud-frame';

interface InstructionProps {
  text: string;
  detail?: string;
  color: string;
}

/** A message on a scrim that can be read from across the room. */
export function Instruction({ text, detail, color }: InstructionProps) {
  const { isCompact } = useHudLayout();
  return (
    <View accessible role="alert" aria-live="polite" style={styles.scrim}>
      <Text
        variant="title"
        color={color}
        isCentered
        style={createDisplayStyle(isCompact ? 44 : 54)}
      >
        {text}
      </Text>
      {detail !== undefined && (
        <Text variant="heading" isCentered>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.scrim,
  },
});
