import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, radii } from './tokens';

const THUMB_TRAVEL = 20;

export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, isOn && styles.activeThumb, positionStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  activeTrack: { backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.textMuted },
  activeThumb: { backgroundColor: colors.textOnColor },
});
