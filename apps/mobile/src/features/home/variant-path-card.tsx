import { StyleSheet, View } from 'react-native';

import type { Exercise } from '@fitness/domain/exercises';
import type { VariantPath } from '@fitness/domain/plans';

import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radii, spacing } from '@/ui/tokens';

/** "Wall" of "Wall push-up", and "Band" of "Band-assisted pull-up". */
function getShortName({ name }: Exercise): string {
  return /^(?:chin-up|step-back|\w+)/i.exec(name)?.[0] ?? name;
}

export function VariantPathCard({ path: { variants, index, fraction } }: { path: VariantPath }) {
  const lastIndex = variants.length - 1;
  const goalName = variants[lastIndex]?.name.toLowerCase();
  const title =
    index === lastIndex ? `Next: your first full ${goalName}` : `Road to a full ${goalName}`;
  return (
    <Card>
      <Column
        accessible
        role="img"
        aria-label={`${title}: step ${index + 1} of ${variants.length}, ${variants[index]?.name}`}
      >
        <Row justify="space-between">
          <Text variant="heading" style={styles.title}>
            {title}
          </Text>
          <Text variant="numberSmall" color={colors.accent}>
            {index + 1}
            <Text variant="caption"> / {variants.length}</Text>
          </Text>
        </Row>
        <Row gap={spacing.xs} align="flex-start">
          {variants.map((variant, variantIndex) => {
            const filledFraction = variantIndex === index ? fraction : Number(variantIndex < index);
            return (
              <Column key={variant.id} gap={6} isFlexible>
                <View style={styles.track}>
                  <View style={[styles.fill, { width: `${filledFraction * 100}%` }]} />
                </View>
                <Text
                  variant={variantIndex === index ? 'captionStrong' : 'caption'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {variantIndex === lastIndex ? 'Full' : getShortName(variant)}
                </Text>
              </Column>
            );
          })}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', backgroundColor: colors.accent },
});
