import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

import type { Step } from '@fitness/domain/workouts';

import type { SessionRunner } from '@/features/training/session/session-runner';
import { Button } from '@/ui/button';
import type { EasierOffer } from './use-easier-offer';
import { useChangeVariant } from './use-change-variant';

/** Returns a function that lists the menu actions that make `step` easier and harder. */
export function useVariantActions(runner: SessionRunner) {
  const { findVariants, changeVariant } = useChangeVariant(runner);
  return (step: Step) => {
    const { easier, harder } = findVariants(step);
    return [
      { prefix: 'Easier', icon: ArrowDown, variant: easier },
      { prefix: 'Harder', icon: ArrowUp, variant: harder },
    ].flatMap(({ prefix, icon, variant }) =>
      variant
        ? [
            {
              label: `${prefix}: ${variant.name}`,
              icon,
              onPress: () => changeVariant(step, variant),
            },
          ]
        : [],
    );
  };
}

export function EasierOfferButton({ offer }: { offer: EasierOffer | null }) {
  if (offer === null) return null;
  return (
    <Button
      label={`Switch to ${offer.variant.name.toLowerCase()}`}
      icon={ArrowDown}
      variant="light"
      onPress={offer.accept}
    />
  );
}
