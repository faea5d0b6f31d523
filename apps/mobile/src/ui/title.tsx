import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { fitTitle } from './fit-title';
import { useFontScale } from './font-scale';
import { createDisplayStyle, MAX_DISPLAY_FONT_SCALE, Text, type TextProps } from './text';

export const TITLE_SIZES = { large: 40, small: 30 } as const;

interface TitleProps extends Omit<TextProps, 'variant' | 'children' | 'onLayout'> {
  /** The font size where there is room for it. */
  size?: number;
  maxFontSizeMultiplier?: number;
  children: string;
}

/**
 * A heading in display type that shrinks instead of breaking inside a word. Its width must not
 * depend on its text: it fills a column, and needs `flex: 1` in a row.
 */
export function Title({
  size = TITLE_SIZES.large,
  numberOfLines = 3,
  maxFontSizeMultiplier = MAX_DISPLAY_FONT_SCALE,
  style,
  children,
  ...props
}: TitleProps) {
  const fontScale = Math.min(useFontScale(), maxFontSizeMultiplier);
  const [width, setWidth] = useState(Infinity);
  const { fontSize, lineCount } = useMemo(
    () =>
      fitTitle(children, {
        width: width / fontScale,
        maxFontSize: size,
        maxLineCount: numberOfLines,
      }),
    [children, width, fontScale, size, numberOfLines],
  );

  return (
    <Text
      role="heading"
      variant="title"
      numberOfLines={lineCount}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      // A hidden screen reports a width of 0.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}
      style={[createDisplayStyle(fontSize), styles.title, style]}
      {...props}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { width: '100%', minWidth: 0 },
});
