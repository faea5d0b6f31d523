import { StyleSheet, View } from 'react-native';

import { MARKER_KINDS, type MarkerKind } from '@fitness/domain/map';

import { MARKER_APPEARANCES } from '@/components/geography';
import { ChipRow } from '@/ui/chip';
import { Text } from '@/ui/text';
import { colors, radii, sizes, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

interface FilterChipsProps {
  hiddenKinds: readonly MarkerKind[];
  onChange: (hiddenKinds: MarkerKind[]) => void;
}

/** One toggle for each kind. Unlike `Chip`, it keeps its color, so it is also the map's legend. */
export function FilterChips({ hiddenKinds, onChange }: FilterChipsProps) {
  return (
    <ChipRow>
      {MARKER_KINDS.map((kind) => {
        const { pluralLabel, icon: IconComponent, color } = MARKER_APPEARANCES[kind];
        const isShown = !hiddenKinds.includes(kind);
        const otherKinds = hiddenKinds.filter((hiddenKind) => hiddenKind !== kind);
        return (
          <Touchable
            key={kind}
            label={pluralLabel}
            role="checkbox"
            aria-checked={isShown}
            style={styles.target}
            onPress={() => onChange(isShown ? [...otherKinds, kind] : otherKinds)}
          >
            <View style={[styles.chip, !isShown && styles.hiddenChip]}>
              <View style={[styles.disc, isShown && { backgroundColor: color }]}>
                <IconComponent
                  size={13}
                  strokeWidth={2.5}
                  color={isShown ? colors.textOnColor : colors.textMuted}
                />
              </View>
              <Text variant="captionStrong" color={isShown ? colors.text : colors.textMuted}>
                {pluralLabel}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 5,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  hiddenChip: { borderStyle: 'dashed', backgroundColor: colors.background },
  disc: { padding: 5.5, borderRadius: radii.pill },
});
