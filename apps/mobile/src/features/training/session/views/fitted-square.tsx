import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

interface FittedSquareProps {
  maxSize: number;
  /** Receives the side of the largest square that fits. */
  children: (size: number) => ReactNode;
}

/** Takes its parent's remaining space and centers square content in it. */
export function FittedSquare({ maxSize, children }: FittedSquareProps) {
  const [availableSize, setAvailableSize] = useState(maxSize);
  return (
    <View
      style={styles.space}
      onLayout={({ nativeEvent: { layout } }) =>
        setAvailableSize(Math.min(layout.width, layout.height))
      }
    >
      <View style={styles.content}>{children(Math.min(maxSize, availableSize))}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flex: 1, alignSelf: 'stretch' },
  content: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
