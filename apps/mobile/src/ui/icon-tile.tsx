import { View } from 'react-native';

import type { Icon } from './icon';
import { colors, withOpacity } from './tokens';

interface IconTileProps {
  icon: Icon;
  color?: string;
  size?: number;
}

/** An icon on a rounded square that is tinted with the icon's color. */
export function IconTile({ icon: IconComponent, color = colors.accent, size = 40 }: IconTileProps) {
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: withOpacity(color, 0.14),
      }}
    >
      <IconComponent size={size / 2} color={color} />
    </View>
  );
}
