/** How often the owner of a scheduler calls it. */
export const SCHEDULER_INTERVAL_MS = 100;

/** A JavaScript stall shorter than this, less `SCHEDULER_INTERVAL_MS`, affects no beat. */
const LOOKAHEAD_SEC = 0.75;
/** Leaves the audio thread time to receive the first beat. */
const START_DELAY_SEC = 0.05;

export interface Tempo {
  bpm: number;
  beatsPerRep: number;
}

export interface Beat {
  /** On the audio clock. */
  timeSec: number;
  /** True for the first beat of a rep. */
  isAccented: boolean;
}

export interface BeatScheduler {
  /** Returns the beats that are due soon after `currentTimeSec`, each of them once. */
  takeUpcomingBeats(currentTimeSec: number): Beat[];
}

export function createBeatScheduler(tempo: Tempo, startTimeSec: number): BeatScheduler {
  const firstBeatTimeSec = startTimeSec + START_DELAY_SEC;
  const intervalSec = 60 / tempo.bpm;
  // A product of the index, unlike a running sum, accumulates no rounding error.
  const getBeatTimeSec = (beatIndex: number) => firstBeatTimeSec + beatIndex * intervalSec;
  let nextBeatIndex = 0;

  return {
    takeUpcomingBeats(currentTimeSec) {
      const beats: Beat[] = [];
      for (; getBeatTimeSec(nextBeatIndex) < currentTimeSec + LOOKAHEAD_SEC; nextBeatIndex += 1) {
        const timeSec = getBeatTimeSec(nextBeatIndex);
        // A beat that a long stall has missed is omitted, because it would sound off the beat.
        if (timeSec < currentTimeSec) continue;
        beats.push({ timeSec, isAccented: nextBeatIndex % tempo.beatsPerRep === 0 });
      }
      return beats;
    },
  };
}
