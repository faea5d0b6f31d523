import { View } from 'react-native';

import { Text } from './text';
import { colors, withOpacity } from './tokens';

interface AvatarProps {
  name: string;
  size?: number;
  /** Tints the avatar and draws a ring. */
  color?: string;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 40, color }: AvatarProps) {
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: color ? withOpacity(color, 0.14) : colors.surfaceRaised,
        borderWidth: color ? 2 : 0,
        borderColor: color,
      }}
    >
      <Text
        variant="bodyStrong"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
