import VolumeX from 'lucide-react-native/icons/volume-x';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { createBeatScheduler, SCHEDULER_INTERVAL_MS, type Tempo } from '@fitness/domain/metronome';

import { useSoundSettings } from '@/components/hud';
import { useServices } from '@/services/services-context';
import { Text } from '@/ui/text';
import { colors, radii, spacing, withOpacity } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

/** Plays the beats, and returns a value that jumps on each of them and decays to 0. */
export function useMetronome({ bpm, beatsPerRep }: Tempo, isAudible: boolean) {
  const { audio } = useServices();
  const intensity = useSharedValue(0);

  useEffect(() => {
    const scheduler = createBeatScheduler({ bpm, beatsPerRep }, audio.getCurrentTimeSec());
    const cancellations = new Set<() => void>();

    function scheduleBeats(): void {
      const currentTimeSec = audio.getCurrentTimeSec();
      for (const { timeSec, isAccented } of scheduler.takeUpcomingBeats(currentTimeSec)) {
        const cancelSound = isAudible
          ? audio.playSound(isAccented ? 'accent' : 'beat', timeSec)
          : null;
        const pulseTimer = setTimeout(
          () => {
            cancellations.delete(cancelBeat);
            const peak = withTiming(isAccented ? 1 : 0.5, { duration: 30 });
            intensity.set(withSequence(peak, withTiming(0, { duration: 250 })));
          },
          (timeSec - currentTimeSec) * 1000,
        );
        const cancelBeat = () => {
          cancelSound?.();
          clearTimeout(pulseTimer);
        };
        cancellations.add(cancelBeat);
      }
    }

    scheduleBeats();
    const schedulerTimer = setInterval(scheduleBeats, SCHEDULER_INTERVAL_MS);
    return () => {
      clearInterval(schedulerTimer);
      cancellations.forEach((cancelBeat) => cancelBeat());
    };
  }, [audio, bpm, beatsPerRep, intensity, isAudible]);

  return intensity;
}

/** Runs the metronome while it is mounted. A tap mutes the sound and leaves the pulse. */
export function MetronomePulse(tempo: Tempo) {
  const { isMetronomeEnabled, toggleMetronome } = useSoundSettings();
  const intensity = useMetronome(tempo, isMetronomeEnabled);
  const dotStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 + 0.75 * intensity.get() }] }));

  return (
    <Touchable
      label={`${isMetronomeEnabled ? 'Mute' : 'Unmute'} metronome, ${tempo.bpm} BPM`}
      onPress={toggleMetronome}
      style={styles.button}
    >
      <View style={styles.halo}>
        <Animated.View style={[styles.dot, dotStyle]}>
          {!isMetronomeEnabled && <VolumeX size={16} color={colors.textOnColor} />}
        </Animated.View>
      </View>
      <Text variant="label" allowFontScaling={false}>
        {tempo.bpm} BPM
      </Text>
    </Touchable>
  );
}

const centered = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radii.pill,
} as const;

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: spacing.xs },
  halo: { ...centered, width: 56, height: 56, backgroundColor: withOpacity(colors.accent, 0.2) },
  dot: { ...centered, width: 30, height: 30, backgroundColor: colors.accent },
});
