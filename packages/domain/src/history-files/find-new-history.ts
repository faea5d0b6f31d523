import type { Session } from '../sessions/session';
import { type DateOrder, formatFileTime, resolveTimeMs } from './csv/file-time';
import type { History } from './types';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** What identifies a stored session, whatever its units and exercises. */
export interface SessionIdentity extends Pick<Session, 'kind' | 'startedAt' | 'endedAt'> {
  importKey: string | null;
}

interface Span {
  startMs: number;
  endMs: number;
}

export const getActivityKey = (startedAtMs: number) => new Date(startedAtMs).toISOString();
const getStartKey = (kind: Session['kind'], startMs: number) =>
  `${kind} ${Math.floor(startMs / MINUTE_MS)}`;

/** A watch and the phone start the same run at different times, so runs are compared by overlap. */
function createOverlapIndex() {
  const spansByDay = new Map<number, Span[]>();
  const getDay = ({ startMs }: Span) => Math.floor(startMs / DAY_MS);
  return {
    addSpan(span: Span): void {
      spansByDay.set(getDay(span), [...(spansByDay.get(getDay(span)) ?? []), span]);
    },
    /** Returns whether another span covers more than half of `span`. */
    isCovered: (span: Span) =>
      [-1, 0, 1]
        .flatMap((dayOffset) => spansByDay.get(getDay(span) + dayOffset) ?? [])
        .some(
          (other) =>
            Math.min(span.endMs, other.endMs) - Math.max(span.startMs, other.startMs) >
            (span.endMs - span.startMs) / 2,
        ),
  };
}

/** Returns `history` without what is stored already, and without its own repetitions. */
export function findNewHistory(
  history: History,
  dateOrder: DateOrder,
  storedSessions: readonly SessionIdentity[],
): History {
  const storedKeys = new Set<string | null>();
  const outdoorSpans = createOverlapIndex();
  for (const { kind, startedAt, endedAt, importKey } of storedSessions) {
    const startMs = Date.parse(startedAt);
    storedKeys.add(importKey).add(getStartKey(kind, startMs));
    if (kind === 'outdoor') outdoorSpans.addSpan({ startMs, endMs: Date.parse(endedAt) });
  }

  const activities = history.activities.filter(({ startedAtMs, elapsedSec }) => {
    const span = { startMs: startedAtMs, endMs: startedAtMs + elapsedSec * 1000 };
    if (storedKeys.has(getActivityKey(startedAtMs)) || outdoorSpans.isCovered(span)) return false;
    outdoorSpans.addSpan(span);
    return true;
  });

  const acceptedKeys = new Set<string>();
  const sessions = history.sessions.filter(({ start, title, details, elapsedSec }) => {
    const startMs = resolveTimeMs(start, dateOrder);
    const kind = details?.kind ?? 'workout';
    const isStored =
      storedKeys.has(getStartKey(kind, startMs)) ||
      (!details && storedKeys.has(formatFileTime(start, dateOrder)));
    const isRecorded =
      kind === 'outdoor' &&
      outdoorSpans.isCovered({ startMs, endMs: startMs + (elapsedSec ?? 0) * 1000 });
    const key = `${startMs} ${title}`;
    if (isStored || isRecorded || acceptedKeys.has(key)) return false;
    acceptedKeys.add(key);
    return true;
  });
  return { ...history, sessions, activities };
}
