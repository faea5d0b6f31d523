export const colors = {
  background: '#0A0C0F',
  surface: '#15191E',
  surfaceRaised: '#20262D',
  border: '#2C343D',
  text: '#F5F7F9',
  textMuted: '#A0A9B4',
  /** Text and icons on any of the bright colors below. */
  textOnColor: '#0A0C0F',
  scrim: 'rgba(4, 5, 7, 0.72)',
  accent: '#CBF64B',
  rest: '#62C8FF',
  cycling: '#62C8FF',
  heartRate: '#FF6476',
  live: '#FF6476',
  error: '#FF6476',
  record: '#FFB938',
  warning: '#FFB938',
  running: '#FFB938',
  game: '#B7A0FF',
  analysis: '#B7A0FF',
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const radii = { small: 10, medium: 16, card: 22, sheet: 28, pill: 999 } as const;

export const sizes = { screenMargin: 20, touchTarget: 44, button: 54, icon: 20 } as const;

export const fonts = {
  display: 'BarlowCondensed_700Bold',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
} as const;

/** Returns the `#RRGGBB` `color` with an alpha channel. */
export function withOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
