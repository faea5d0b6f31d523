import { describe, expect, it } from 'vitest';

import { BPM_RANGE } from '../workouts/workout';
import { createBeatScheduler, SCHEDULER_INTERVAL_MS, type Tempo } from './beat-scheduler';

const START_TIME_SEC = 1234.567;
const INTERVAL_SEC = SCHEDULER_INTERVAL_MS / 1000;

/** Calls a scheduler for `durationSec`; `getDelaySec` returns the time between two calls. */
function collectBeats(
  tempo: Tempo,
  durationSec: number,
  getDelaySec: (callIndex: number) => number = () => INTERVAL_SEC,
) {
  const scheduler = createBeatScheduler(tempo, START_TIME_SEC);
  const beats = [];
  let callTimeSec = START_TIME_SEC;
  for (let callIndex = 0; callTimeSec < START_TIME_SEC + durationSec; callIndex += 1) {
    for (const beat of scheduler.takeUpcomingBeats(callTimeSec))
      beats.push({ ...beat, callTimeSec });
    callTimeSec += getDelaySec(callIndex);
  }
  return beats;
}

const getTimesSec = (beats: { timeSec: number }[]) => beats.map((beat) => beat.timeSec);

describe('createBeatScheduler', () => {
  it('drifts less than 1 ms in 60 minutes at every BPM', () => {
    for (let bpm = BPM_RANGE.min; bpm <= BPM_RANGE.max; bpm += 1) {
      const timesSec = getTimesSec(collectBeats({ bpm, beatsPerRep: 2 }, 3602, () => 0.5));
      const measuredHourSec = (timesSec[bpm * 60] ?? NaN) - (timesSec[0] ?? NaN);
      expect(Math.abs(measuredHourSec - 3600)).toBeLessThan(0.001);
    }
  });

  it('moves no beat when JavaScript stalls for 200 ms', () => {
    const tempo = { bpm: 200, beatsPerRep: 2 };
    const stalledBeats = collectBeats(tempo, 61, (callIndex) =>
      callIndex % 7 === 0 ? INTERVAL_SEC + 0.2 : INTERVAL_SEC,
    );

    expect(getTimesSec(stalledBeats).slice(0, 200)).toEqual(
      getTimesSec(collectBeats(tempo, 61)).slice(0, 200),
    );
  });

  it('omits the beats that a long stall has missed', () => {
    const beats = collectBeats({ bpm: 120, beatsPerRep: 2 }, 10, (callIndex) =>
      callIndex === 5 ? 4 : INTERVAL_SEC,
    );

    expect(beats.filter((beat) => beat.timeSec < beat.callTimeSec)).toEqual([]);
    expect(beats.length).toBeGreaterThan(10);
  });

  it('accents the first beat of each rep', () => {
    const beats = collectBeats({ bpm: 60, beatsPerRep: 3 }, 5);

    expect(beats.map((beat) => beat.isAccented)).toEqual([true, false, false, true, false, false]);
  });
});
