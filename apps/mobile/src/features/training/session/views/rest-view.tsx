import { StatusBar } from 'expo-status-bar';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Weight from 'lucide-react-native/icons/weight';
import { StyleSheet, View } from 'react-native';

import { getUnconfirmedSet, REST_EXTENSION_SEC } from '@fitness/domain/session-engine';

import { HeartRateChip } from '@/components/heart-rate';
import { HudButton, HudFrame, useHudLayout } from '@/components/hud';
import { describeSetNumber } from '@/features/training/session/session-text';
import type { EasierOffer } from '@/features/training/variants/use-easier-offer';
import { EasierOfferButton } from '@/features/training/variants/variant-controls';
import { Button, IconButton } from '@/ui/button';
import { formatClock } from '@/ui/format';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { Title } from '@/ui/title';
import { colors, spacing } from '@/ui/tokens';
import { CountCorrection } from './count-correction';
import { FittedSquare } from './fitted-square';
import { ProgressBar } from './progress-bar';
import { RestRing } from './rest-ring';
import { SessionControls } from './session-controls';
import { SetConfirmation } from './set-confirmation';
import { UpNextCard } from './up-next-card';
import type { WeightedViewProps } from './view-props';

/** The set just done: its planned reps to confirm, or its count to correct. */
function LastSetRow({ runner, view, openSheet }: WeightedViewProps) {
  const { lastSet } = view;
  if (lastSet === null) return null;
  const set = getUnconfirmedSet(lastSet);
  const editSet = () => openSheet({ kind: 'set', setId: lastSet.id });
  return set === null ? (
    <CountCorrection runner={runner} view={view} isOnColor onEdit={editSet} />
  ) : (
    <SetConfirmation
      set={set}
      variant="light"
      onConfirm={() => runner.dispatch({ type: 'confirmSet', set, setId: lastSet.id })}
      onEdit={editSet}
    />
  );
}

export function RestView(props: WeightedViewProps & { easierOffer: EasierOffer | null }) {
  const { runner, view, onWeightPress } = props;
  const setNumber = describeSetNumber(runner.plan, view);
  const { isLandscape, isCompact } = useHudLayout();
  const isTransition = view.phase === 'transition';

  const header = (
    <Row gap={spacing.sm}>
      <Column gap={0} isFlexible>
        <Title size={isCompact ? 44 : 56} color={colors.textOnColor}>
          {isTransition ? 'Switch' : 'Rest'}
        </Title>
        {view.capRemainingSec !== null && (
          <Text variant="heading" color={colors.textOnColor}>
            {formatClock(view.capRemainingSec)} left
          </Text>
        )}
      </Column>
      <HeartRateChip tone="light" />
      <IconButton label="Set weight" icon={Weight} variant="tinted" onPress={onWeightPress} />
    </Row>
  );

  return (
    <HudFrame style={styles.frame}>
      <StatusBar style="dark" />
      <ProgressBar runner={runner} view={view} />
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        {!isLandscape && header}
        <Column isFlexible>
          <FittedSquare maxSize={312}>
            {(size) => (
              <RestRing
                size={size}
                remainingSec={view.remainingSec ?? 0}
                durationSec={view.restDurationSec}
              />
            )}
          </FittedSquare>
          {view.canGoBack && (
            <IconButton
              label="Previous step"
              icon={SkipBack}
              variant="tinted"
              onPress={() => runner.dispatch({ type: 'previous' })}
              style={styles.previousButton}
            />
          )}
          {view.canSkip && (
            <Button
              label={`+${REST_EXTENSION_SEC} s`}
              isRepeatable
              accessibilityLabel={`+${REST_EXTENSION_SEC} s of rest`}
              variant="tinted"
              isCompact
              onPress={() => runner.dispatch({ type: 'extendRest' })}
              style={styles.extendButton}
            />
          )}
        </Column>
        <Column isFlexible={isLandscape} justify="space-between">
          {isLandscape && header}
          <LastSetRow {...props} />
          <UpNextCard
            overline={setNumber === null ? 'Up next' : `Up next · ${setNumber}`}
            view={view}
            history={runner.getState().history}
            color={colors.rest}
          />
          <EasierOfferButton offer={props.easierOffer} />
          <SessionControls runner={runner} tone="rest">
            {view.canSkip && (
              <HudButton
                label="Skip rest"
                icon={SkipForward}
                tone="rest"
                onPress={() => runner.dispatch({ type: 'skip' })}
              />
            )}
          </SessionControls>
        </Column>
      </View>
    </HudFrame>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.rest },
  body: { flex: 1, gap: spacing.md },
  landscapeBody: { flexDirection: 'row', gap: spacing.xxl },
  previousButton: { position: 'absolute', left: 0, bottom: 0 },
  extendButton: { position: 'absolute', right: 0, bottom: 0, paddingHorizontal: spacing.md },
});
