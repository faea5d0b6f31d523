import { use } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { MaxFontScaleContext } from './font-scale';
import { colors, fonts } from './tokens';

export const MAX_DISPLAY_FONT_SCALE = 1.15;
const MAX_BODY_FONT_SCALE = 1.6;

/** Returns the style of condensed display type, for titles and numbers of any size. */
export function createDisplayStyle(fontSize: number): TextStyle {
  return {
    fontFamily: fonts.display,
    fontSize,
    lineHeight: Math.round(fontSize * 1.1),
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
  };
}

export const textStyles = StyleSheet.create({
  title: { ...createDisplayStyle(40), textTransform: 'uppercase' },
  titleSmall: { ...createDisplayStyle(30), textTransform: 'uppercase' },
  numberLarge: createDisplayStyle(52),
  number: createDisplayStyle(38),
  numberSmall: createDisplayStyle(24),
  heading: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof textStyles;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** `caption` and `label` are muted by default. */
  color?: string;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color,
  isCentered,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps) {
  const isMuted = variant === 'caption' || variant === 'label';
  const isDisplay = textStyles[variant].fontFamily === fonts.display;
  const maxFontScale =
    maxFontSizeMultiplier ?? (isDisplay ? MAX_DISPLAY_FONT_SCALE : MAX_BODY_FONT_SCALE);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(maxFontScale, use(MaxFontScaleContext))}
      style={[
        textStyles[variant],
        { color: color ?? (isMuted ? colors.textMuted : colors.text) },
        isCentered && { textAlign: 'center' },
        style,
        // With a fixed line height, a frame that is rounded down fits no font size, and iOS
        // shrinks the text to 4 points.
        props.adjustsFontSizeToFit && { lineHeight: undefined },
      ]}
      {...props}
    />
  );
}
