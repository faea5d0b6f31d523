import type { PhonePlacement } from '../exercise';

export const STANDING_FRONT: PhonePlacement = {
  view: 'front',
  instruction: 'Prop the phone at hip height, 2 to 3 m away, and face it.',
};

export const STANDING_SIDE: PhonePlacement = {
  view: 'side',
  instruction: 'Prop the phone at hip height, 2 to 3 m away, and stand side-on to it.',
};

export const OVERHEAD_FRONT: PhonePlacement = {
  view: 'front',
  instruction: 'Face the phone from 3 m away, so it sees your hands overhead.',
};

export const OVERHEAD_SIDE: PhonePlacement = {
  view: 'side',
  instruction: 'Stand side-on to the phone, 3 m away, so it sees your hands overhead.',
};

export const FLOOR_SIDE: PhonePlacement = {
  view: 'side',
  instruction: 'Prop the phone on the floor, 2 m to your side, so it sees you from head to feet.',
};

export const PULL_UP_BAR_FRONT: PhonePlacement = {
  view: 'front',
  instruction: 'Face the phone from 3 m away, so it sees the bar and your whole body.',
};
