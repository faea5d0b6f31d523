import { StyleSheet } from 'react-native';

import { type Sport, sportSchema } from '@fitness/domain/common';

import { SPORT_APPEARANCES } from '@/ui/sport-appearance';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, spacing, withOpacity } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

export function SportField({
  value,
  onChange,
}: {
  value: Sport;
  onChange: (sport: Sport) => void;
}) {
  return (
    <Row role="radiogroup" aria-label="Sport" gap={6} align="stretch">
      {sportSchema.options.map((sport) => {
        const { label, icon: IconComponent, color } = SPORT_APPEARANCES[sport];
        const isSelected = sport === value;
        return (
          <Touchable
            key={sport}
            label={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(sport)}
            style={[
              styles.tile,
              isSelected && { borderColor: color, backgroundColor: withOpacity(color, 0.12) },
            ]}
          >
            <IconComponent size={24} color={color} />
            <Text
              variant="captionStrong"
              color={isSelected ? colors.text : colors.textMuted}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.surface,
  },
});
