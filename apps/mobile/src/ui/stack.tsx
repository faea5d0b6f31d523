import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from './tokens';

interface StackProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap = spacing.md,
  align,
  justify,
  isFlexible,
  style,
  ...props
}: StackProps) {
  return (
    <View
      style={[
        { gap, alignItems: align, justifyContent: justify },
        isFlexible && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}

export function Row({ align = 'center', style, ...props }: StackProps) {
  return <Column align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}
