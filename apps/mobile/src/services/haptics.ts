export type HapticEffect = 'selection' | 'light' | 'heavy' | 'success' | 'warning';

export interface Haptics {
  play(effect: HapticEffect): void;
}
