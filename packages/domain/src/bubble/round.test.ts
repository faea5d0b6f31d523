import { describe, expect, it } from 'vitest';

import { sessionSchema } from '../sessions/session';
import {
  createRound,
  createRoundSession,
  getRemainingSec,
  reduceRound,
  restoreRound,
  type Round,
  type RoundAction,
} from './round';

const START_MS = Date.UTC(2027, 0, 10);
const POP: RoundAction = { type: 'pop', bubbleCount: 1 };
const READY_ROUND = createRound({
  sessionId: '00000000-0000-4000-8000-000000000001',
  gameMode: 'hands',
  competitionId: null,
});

function applyAction(round: Round, action: RoundAction, offsetSec: number): Round {
  return reduceRound(round, action, START_MS + offsetSec * 1000);
}

function startPlaying(round: Round, offsetSec: number): Round {
  return applyAction(
    applyAction(round, { type: 'start' }, offsetSec - 3),
    { type: 'play' },
    offsetSec,
  );
}

const PLAYING_ROUND = startPlaying(READY_ROUND, 0);

describe('reduceRound', () => {
  it('scores one point a bubble', () => {
    expect(
      applyAction(applyAction(PLAYING_ROUND, POP, 1), { type: 'pop', bubbleCount: 2 }, 2).score,
    ).toBe(3);
  });

  it('ends after 60 seconds, however late the tick arrives', () => {
    expect(applyAction(PLAYING_ROUND, { type: 'tick' }, 75)).toMatchObject({
      phase: 'ended',
      activeMs: 60_000,
      clockMs: START_MS + 60_000,
    });
  });

  it('ignores a pop after the 60 seconds', () => {
    expect(applyAction(PLAYING_ROUND, POP, 60).score).toBe(0);
  });

  it('ignores a pop during a pause', () => {
    expect(applyAction(applyAction(PLAYING_ROUND, { type: 'pause' }, 10), POP, 11).score).toBe(0);
  });

  it('counts neither a pause nor the countdown after it as active time', () => {
    const resumedRound = startPlaying(applyAction(PLAYING_ROUND, { type: 'pause' }, 10), 100);
    expect(getRemainingSec(applyAction(resumedRound, { type: 'tick' }, 105))).toBe(45);
  });

  it('returns to ready when the first countdown is interrupted', () => {
    const countdownRound = applyAction(READY_ROUND, { type: 'start' }, 0);
    expect(applyAction(countdownRound, { type: 'pause' }, 1).phase).toBe('ready');
  });

  it('adds no time when the clock is set back', () => {
    expect(getRemainingSec(applyAction(PLAYING_ROUND, { type: 'tick' }, -3600))).toBe(60);
  });

  it('does not count the time for which a stored round was not running', () => {
    const restoredRound = restoreRound(applyAction(PLAYING_ROUND, POP, 20));
    expect(getRemainingSec(startPlaying(restoredRound, 3600))).toBe(40);
  });
});

describe('createRoundSession', () => {
  it('creates a valid HIIT session with the score', () => {
    const session = createRoundSession(
      applyAction(applyAction(PLAYING_ROUND, POP, 1), { type: 'tick' }, 60),
    );
    expect(sessionSchema.parse(session)).toMatchObject({
      kind: 'bubble',
      sport: 'hiit',
      state: 'finished',
      gameMode: 'hands',
      activeSec: 60,
      score: 1,
    });
  });

  it('discards a round that is ended within 10 seconds', () => {
    expect(createRoundSession(applyAction(PLAYING_ROUND, { type: 'end' }, 9))?.state).toBe(
      'discarded',
    );
  });

  it('returns null for a round that never started', () => {
    expect(createRoundSession(applyAction(READY_ROUND, { type: 'end' }, 0))).toBeNull();
  });
});
