import { sumBy } from '../../common/numbers';

const MAX_WEEKLY_GROWTH_RATIO = 1.1;

/** A volume is the prescribed working reps, or the prescribed minutes of running. */
export interface VolumeHistory {
  /** Null during the first week. */
  highestWeekVolume: number | null;
  /** What the workouts that are done this week prescribed, by their index in the cycle. */
  doneVolumes: Readonly<Record<number, number>>;
}

export const EMPTY_VOLUME_HISTORY: VolumeHistory = { highestWeekVolume: null, doneVolumes: {} };

/** A workout that is not done, or that was missed, counts with its volume in `volumes`. */
function projectWeekVolume({ doneVolumes }: VolumeHistory, volumes: readonly number[]): number {
  return volumes.reduce((total, volume, index) => total + (doneVolumes[index] ?? volume), 0);
}

export function recordVolume(history: VolumeHistory, index: number, volume: number): VolumeHistory {
  return { ...history, doneVolumes: { ...history.doneVolumes, [index]: volume } };
}

export function closeWeek(history: VolumeHistory, volumes: readonly number[]): VolumeHistory {
  const weekVolume = projectWeekVolume(history, volumes);
  return {
    highestWeekVolume: Math.max(history.highestWeekVolume ?? 0, weekVolume),
    doneVolumes: {},
  };
}

interface VolumeProposal {
  /** The volume of each workout of the cycle in this week, which can be a light one. */
  weekVolumes: readonly number[];
  /** The same in a normal week. */
  fullVolumes: readonly number[];
  /** What the smallest possible increase adds to a week. */
  stepVolume: number;
}

/** Returns whether this week and the next stay within 10%, or one step, of the highest before. */
export function fitsVolumeLimit(history: VolumeHistory, proposal: VolumeProposal): boolean {
  const getLimit = (volume: number) =>
    Math.max(volume * MAX_WEEKLY_GROWTH_RATIO, volume + proposal.stepVolume);
  const weekVolume = projectWeekVolume(history, proposal.weekVolumes);
  const { highestWeekVolume } = history;
  return (
    weekVolume <= getLimit(highestWeekVolume ?? weekVolume) &&
    sumBy(proposal.fullVolumes, (volume) => volume) <=
      getLimit(Math.max(highestWeekVolume ?? 0, weekVolume))
  );
}
