import { createSession } from '../sessions/create-session';
import type { GameMode, Session } from '../sessions/session';
import { getFinalState } from '../sessions/totals';

export const ROUND_DURATION_MS = 60_000;

interface RoundPlan {
  sessionId: string;
  gameMode: GameMode;
  competitionId: string | null;
}

/** Plain JSON, so that a round in progress can be stored. */
export interface Round extends RoundPlan {
  phase: 'ready' | 'countdown' | 'playing' | 'paused' | 'ended';
  /** Null until the first countdown has finished. */
  startedAtMs: number | null;
  /** The time up to which `activeMs` has been counted. */
  clockMs: number;
  activeMs: number;
  score: number;
}

/** 'start' begins the countdown, also after a pause, and 'play' marks its end. */
export type RoundAction =
  { type: 'start' | 'play' | 'tick' | 'pause' | 'end' } | { type: 'pop'; bubbleCount: number };

export function createRound(plan: RoundPlan): Round {
  return { ...plan, phase: 'ready', startedAtMs: null, clockMs: 0, activeMs: 0, score: 0 };
}

/** Continues a stored round. The time since it was stored is not active time. */
export function restoreRound(storedRound: Round): Round {
  return { ...storedRound, phase: 'paused' };
}

function advanceClock(round: Round, timestampMs: number): Round {
  if (round.phase !== 'playing') return round;
  const remainingMs = ROUND_DURATION_MS - round.activeMs;
  // No time passes if the device's clock was set back.
  const elapsedMs = Math.max(0, timestampMs - round.clockMs);
  if (elapsedMs < remainingMs) {
    return { ...round, clockMs: timestampMs, activeMs: round.activeMs + elapsedMs };
  }
  const clockMs = round.clockMs + remainingMs;
  return { ...round, phase: 'ended', clockMs, activeMs: ROUND_DURATION_MS };
}

export function reduceRound(previousRound: Round, action: RoundAction, timestampMs: number): Round {
  const round = advanceClock(previousRound, timestampMs);
  const { phase, startedAtMs } = round;
  if (phase === 'ended') return round;

  switch (action.type) {
    case 'start':
      return phase === 'playing' ? round : { ...round, phase: 'countdown' };
    case 'play':
      return phase === 'countdown'
        ? {
            ...round,
            phase: 'playing',
            startedAtMs: startedAtMs ?? timestampMs,
            clockMs: timestampMs,
          }
        : round;
    case 'pop':
      return phase === 'playing' ? { ...round, score: round.score + action.bubbleCount } : round;
    case 'pause':
      return { ...round, phase: startedAtMs === null ? 'ready' : 'paused' };
    case 'end':
      return { ...round, phase: 'ended' };
    case 'tick':
      return round;
  }
}

export function getRemainingSec(round: Round): number {
  return Math.ceil((ROUND_DURATION_MS - round.activeMs) / 1000);
}

/** Returns the round's result, or null if it never started. */
export function createRoundSession(round: Round): Session | null {
  const { startedAtMs, clockMs, activeMs } = round;
  if (startedAtMs === null) return null;
  return createSession({
    id: round.sessionId,
    kind: 'bubble',
    sport: 'hiit',
    state: getFinalState(activeMs),
    gameMode: round.gameMode,
    competitionId: round.competitionId,
    startedAt: new Date(startedAtMs).toISOString(),
    endedAt: new Date(Math.max(clockMs, startedAtMs + activeMs)).toISOString(),
    activeSec: Math.floor(activeMs / 1000),
    score: round.score,
  });
}
