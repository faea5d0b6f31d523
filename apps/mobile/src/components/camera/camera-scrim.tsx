import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { colors, withOpacity } from '@/ui/tokens';

const getShade = (opacity: number) => withOpacity(colors.background, opacity);

const SHADES = [getShade(0.9), getShade(0.1), getShade(0.1), getShade(0.85), getShade(1)] as const;
const LOCATIONS = [0, 0.3, 0.55, 0.78, 1] as const;

/** Darkens the top and the bottom of the picture, so that text on it is legible in any room. */
export function CameraScrim() {
  return <LinearGradient colors={SHADES} locations={LOCATIONS} style={StyleSheet.absoluteFill} />;
}
