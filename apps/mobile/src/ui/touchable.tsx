import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useGuardedPress } from './double-tap-guard';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** Accessible name. */
  label: string;
  /** Takes every fast tap, as a counter does. Otherwise a double tap presses once. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

/** The base of everything that can be tapped. It has a name and shows that it is pressed. */
export function Touchable({
  label,
  role = 'button',
  isRepeatable,
  style,
  onPress,
  ...props
}: TouchableProps) {
  const handlePress = useGuardedPress(onPress, isRepeatable);
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={handlePress}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.72, transform: [{ scale: 0.985 }] },
});
