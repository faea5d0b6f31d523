import type { FramingStatus } from '@fitness/pose/counting';

export const FRAMING_TEXTS: Record<Exclude<FramingStatus, 'ok'>, string> = {
  'step-into-view': 'Step into view',
  'too-close': 'Too close, step back',
  'feet-out-of-view': 'Feet out of view',
  'hands-out-of-view': 'Hands out of view',
  'get-on-floor': 'Get on the floor',
};
