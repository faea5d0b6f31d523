import { hasConsecutiveWeekdays } from '../schedule/days';
import type { BodyRegion, TrackId } from './tracks';

export interface WorkoutTemplate {
  /** Fixed, because it is the `workoutId` by which a session belongs to a plan. */
  id: string;
  name: string;
  regions: readonly BodyRegion[];
  /** By priority: a short workout takes the first ones. */
  trackIds: readonly TrackId[];
}

const FULL_BODY: BodyRegion[] = ['upper', 'lower', 'core'];

const FULL_BODY_A: WorkoutTemplate = {
  id: '286ebb29-c4c7-49d4-9e73-15bef64c76ad',
  name: 'Full body A',
  regions: FULL_BODY,
  trackIds: ['squat', 'push', 'row', 'plank', 'hinge', 'press', 'lunge', 'curl', 'sitUp'],
};
const FULL_BODY_B: WorkoutTemplate = {
  id: '848d0f98-6c83-4bd4-baef-e9abecd35026',
  name: 'Full body B',
  regions: FULL_BODY,
  trackIds: ['push', 'lunge', 'pull', 'sitUp', 'bridge', 'raise', 'squat', 'triceps', 'plank'],
};
const FULL_BODY_C: WorkoutTemplate = {
  id: '23f865bc-9847-47fc-b1d6-6e411503a894',
  name: 'Full body C',
  regions: FULL_BODY,
  trackIds: ['squat', 'push', 'row', 'legRaise', 'hinge', 'press', 'calves', 'back', 'plank'],
};
const UPPER_BODY_A: WorkoutTemplate = {
  id: 'f9a02e90-4774-4282-ad38-ed4483dce6ce',
  name: 'Upper body A',
  regions: ['upper'],
  trackIds: ['push', 'row', 'press', 'pull', 'curl', 'triceps', 'back', 'raise'],
};
const UPPER_BODY_B: WorkoutTemplate = {
  id: '37ebfe4a-472e-4c4a-864f-dc0ceb788faa',
  name: 'Upper body B',
  regions: ['upper'],
  trackIds: ['push', 'pull', 'raise', 'row', 'back', 'triceps', 'curl', 'press'],
};
const LOWER_BODY_A: WorkoutTemplate = {
  id: '8a246ce1-477d-4ee7-975e-ba9bb0b250e7',
  name: 'Legs and core A',
  regions: ['lower', 'core'],
  trackIds: ['squat', 'hinge', 'lunge', 'plank', 'calves', 'sitUp', 'bridge', 'jacks'],
};
const LOWER_BODY_B: WorkoutTemplate = {
  id: 'c4389974-873d-4c78-819e-1ae3674c1056',
  name: 'Legs and core B',
  regions: ['lower', 'core'],
  trackIds: ['lunge', 'bridge', 'squat', 'legRaise', 'hinge', 'plank', 'calves', 'jacks'],
};
const LEGS: WorkoutTemplate = {
  id: '108ce255-e09a-45ef-8e00-3f76af895f69',
  name: 'Legs',
  regions: ['lower'],
  trackIds: ['squat', 'hinge', 'lunge', 'bridge', 'calves', 'jacks', 'wallSit'],
};
const CORE: WorkoutTemplate = {
  id: 'd9d0a17d-1079-4e11-ac5c-e06ab451c21f',
  name: 'Core',
  regions: ['core'],
  trackIds: ['plank', 'sitUp', 'birdDog', 'twist', 'legRaise', 'climber'],
};

const SPACED_CYCLE = [FULL_BODY_A, FULL_BODY_B, FULL_BODY_C];

/** By training days a week. Neighbours share no region, nor do the last and the first. */
const SPLIT_CYCLES: Record<number, WorkoutTemplate[]> = {
  2: [UPPER_BODY_A, LOWER_BODY_A],
  3: [UPPER_BODY_A, LEGS, CORE],
  4: [UPPER_BODY_A, LOWER_BODY_A, UPPER_BODY_B, LOWER_BODY_B],
  5: [UPPER_BODY_A, LEGS, CORE, UPPER_BODY_B, LOWER_BODY_B],
};

export const WORKOUT_TEMPLATES = [
  ...new Set([...SPACED_CYCLE, ...Object.values(SPLIT_CYCLES).flat()]),
];

/** Returns one workout for each training day of a week, in the order in which they repeat. */
export function listCycleTemplates(weekdays: readonly number[]): WorkoutTemplate[] {
  const splitCycle = hasConsecutiveWeekdays(weekdays) ? SPLIT_CYCLES[weekdays.length] : undefined;
  return splitCycle ?? SPACED_CYCLE.slice(0, weekdays.length);
}
