import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '@/services/services-context';
import { createDisplayStyle, Text } from '@/ui/text';
import { Title } from '@/ui/title';
import { colors } from '@/ui/tokens';
import { HudFrame, useHudLayout } from './hud-frame';

const COUNTDOWN_DURATION_SEC = 3;

interface CountdownOverlayProps {
  remainingSec: number;
  /** What begins when the countdown ends. */
  caption: string;
}

/** Covers its parent with a number that beeps whenever it changes. */
export function CountdownOverlay({ remainingSec, caption }: CountdownOverlayProps) {
  const { audio, haptics } = useServices();
  const { isLandscape } = useHudLayout();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    audio.playSound('countdown');
    haptics.play('light');
    scale.set(withSequence(withTiming(1.2, { duration: 0 }), withTiming(1, { duration: 300 })));
  }, [audio, haptics, scale, remainingSec]);

  return (
    <HudFrame style={styles.overlay}>
      <Title size={52} numberOfLines={2} isCentered>
        {caption}
      </Title>
      <Animated.View
        accessible
        role="timer"
        aria-label={`Starting in ${remainingSec}`}
        style={scaleStyle}
      >
        <Text
          allowFontScaling={false}
          color={colors.accent}
          style={createDisplayStyle(isLandscape ? 180 : 260)}
        >
          {remainingSec}
        </Text>
      </Animated.View>
    </HudFrame>
  );
}

/** A `CountdownOverlay` that runs for three seconds from when it is mounted. */
export function TimedCountdown({ caption, onFinish }: { caption: string; onFinish: () => void }) {
  const { audio } = useServices();
  const [remainingSec, setRemainingSec] = useState(COUNTDOWN_DURATION_SEC);
  const finishCountdown = useEffectEvent(() => {
    audio.playSound('start');
    onFinish();
  });

  useEffect(() => {
    const interval = setInterval(() => setRemainingSec((value) => Math.max(1, value - 1)), 1000);
    const timeout = setTimeout(finishCountdown, COUNTDOWN_DURATION_SEC * 1000);
    return () => {
      clearInterval(interval);
      clearTimeout(timeout);
    };
  }, []);

  return <CountdownOverlay remainingSec={remainingSec} caption={caption} />;
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 0,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
});
