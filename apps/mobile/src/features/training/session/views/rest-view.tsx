import { StatusBar } from 'expo-status-bar';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Weight from 'lucide-react-native/icons/weight';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getExercise } from '@fitness/domain/exercises';
import { REST_EXTENSION_SEC } from '@fitness/domain/session-engine';
import type { PlannedSet } from '@fitness/domain/sessions';

import { HeartRateChip } from '@/components/heart-rate';
import { HudButton, HudFrame, useHudLayout } from '@/components/hud';
import { SetSheet } from '@/features/training/weights/set-sheet';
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
import type { SessionViewProps, WeightedViewProps } from './view-props';

/** The step just done: its planned set to confirm, or its count to correct. */
function LastStepRow({ runner, view }: SessionViewProps) {
  const [isEditing, setIsEditing] = useState(false);
  const exercise = getExercise(view.step);
  const set = view.unconfirmedSet;
  const confirmSet = (confirmedSet: PlannedSet) =>
    runner.dispatch({ type: 'confirmSet', set: confirmedSet });

  if (set === null) {
    const isCountable = exercise.hasReps || exercise.poseModelKey !== null;
    return isCountable && <CountCorrection runner={runner} view={view} isOnColor />;
  }
  return (
    <>
      <SetConfirmation
        set={set}
        onConfirm={() => confirmSet(set)}
        onEdit={() => setIsEditing(true)}
      />
      {isEditing && (
        <SetSheet
          exerciseName={exercise.name}
          set={set}
          onSubmit={confirmSet}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

export function RestView({ runner, view, onWeightPress }: WeightedViewProps) {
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
          <Button
            label={`+${REST_EXTENSION_SEC} s`}
            isRepeatable
            accessibilityLabel={`+${REST_EXTENSION_SEC} s of rest`}
            variant="tinted"
            isCompact
            onPress={() => runner.dispatch({ type: 'extendRest' })}
            style={styles.extendButton}
          />
        </Column>
        <Column isFlexible={isLandscape} justify="space-between">
          {isLandscape && header}
          <LastStepRow runner={runner} view={view} />
          <UpNextCard overline="Up next" view={view} color={colors.rest} />
          <SessionControls runner={runner} tone="rest">
            <HudButton
              label="Skip rest"
              icon={SkipForward}
              tone="rest"
              onPress={() => runner.dispatch({ type: 'skip' })}
            />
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
