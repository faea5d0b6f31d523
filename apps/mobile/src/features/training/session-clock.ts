import {
  type ClockCheckpoint,
  type ClockReading,
  computeSessionTimeMs,
  isSameBoot,
  type Session,
} from '@fitness/domain/sessions';

import type { LocalStore } from '@/data/store/local-store';
import { readSetting, type Setting, writeSetting } from '@/data/store/settings';
import type { Clock } from '@/services/clock';

/** The only source of timestamps for a session in progress. Setting the phone's clock does not move it. */
export interface SessionClock {
  getTimestampMs: () => number;
  /** Lets a later process continue this clock. Call it in each transaction that stores a timestamp. */
  saveCheckpoint: () => void;
  /** Whether the phone had rebooted since the last checkpoint when this clock was opened. */
  hasRebooted: boolean;
}

interface TimedSession {
  /** One session of each kind can be in progress. */
  kind: Session['kind'];
  sessionId: string;
  /** The latest timestamp that the session has stored, or 0. */
  latestTimestampMs: number;
}

function readClocks(clock: Clock): ClockReading {
  return { bootId: clock.getBootId(), uptimeMs: clock.getUptimeMs(), wallTimeMs: Date.now() };
}

/** Continues the session's clock from its checkpoint. Without one, it starts at the wall time. */
export function openSessionClock(
  store: LocalStore,
  clock: Clock,
  { kind, sessionId, latestTimestampMs }: TimedSession,
): SessionClock {
  const setting: Setting<(ClockCheckpoint & { sessionId: string }) | null> = {
    key: `${kind}.clockCheckpoint`,
    defaultValue: null,
  };
  const storedCheckpoint = readSetting(store, setting);
  const checkpoint = storedCheckpoint?.sessionId === sessionId ? storedCheckpoint : null;
  const openReading = readClocks(clock);
  const openTimestampMs = checkpoint
    ? computeSessionTimeMs(checkpoint, openReading)
    : Math.max(openReading.wallTimeMs, latestTimestampMs);
  const bootTimestampMs = openTimestampMs - openReading.uptimeMs;

  return {
    hasRebooted: checkpoint !== null && !isSameBoot(checkpoint, openReading),
    getTimestampMs: () => bootTimestampMs + clock.getUptimeMs(),
    saveCheckpoint() {
      const reading = readClocks(clock);
      const timestampMs = bootTimestampMs + reading.uptimeMs;
      writeSetting(store, setting, { sessionId, ...reading, timestampMs });
    },
  };
}
