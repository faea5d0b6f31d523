import { NavigationContext } from 'expo-router/react-navigation';
import { use } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped. It has a name and shows that it is pressed. */
export function Touchable({ label, role = 'button', style, onPress, ...props }: TouchableProps) {
  const navigation = use(NavigationContext);
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={(event) => {
        // A screen still receives touches while it is being replaced, so a double tap would
        // navigate or save twice.
        if (navigation?.isFocused() !== false) onPress?.(event);
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.72, transform: [{ scale: 0.985 }] },
});
