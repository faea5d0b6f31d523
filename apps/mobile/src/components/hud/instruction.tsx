import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/text';
import { Title } from '@/ui/title';
import { colors, radii, spacing } from '@/ui/tokens';
import { useHudLayout } from './hud-frame';

interface InstructionProps {
  text: string;
  detail?: string;
  color: string;
}

/** A message on a scrim that can be read from across the room, so its headline does not scale. */
export function Instruction({ text, detail, color }: InstructionProps) {
  const { isCompact } = useHudLayout();
  return (
    <View accessible role="alert" aria-live="polite" style={styles.scrim}>
      <Title size={isCompact ? 38 : 48} maxFontSizeMultiplier={1} color={color} isCentered>
        {text}
      </Title>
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
    width: '100%',
    maxWidth: 320,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.scrim,
  },
});
