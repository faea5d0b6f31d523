import { Text } from '@/ui/text';
import { colors } from '@/ui/tokens';
import type { SetsDescription } from './describe-sets';
import { joinDetails } from './describe-workout';

interface SetsLineProps {
  description: SetsDescription;
  /** Further parts at the end of the line. */
  details?: readonly (string | false)[];
}

/** "3 × 10 → 13 · 90 s rest", with the adapted target highlighted. */
export function SetsLine({ description, details = [] }: SetsLineProps) {
  const { target, adaptedTarget, weight, rest } = description;
  const otherText = joinDetails([weight, rest, ...details]);
  return (
    <Text variant="caption">
      {target}
      {adaptedTarget !== null && (
        <Text variant="captionStrong" color={colors.accent}>{` → ${adaptedTarget}`}</Text>
      )}
      {target !== null && otherText !== '' && ' · '}
      {otherText}
    </Text>
  );
}
