import { decodeText, ImportError, type Progress, scaleProgress } from '../import-files';
import { createActivity } from './activities/create-activity';
import { isFit, readFit } from './activities/read-fit';
import { readGpx } from './activities/read-gpx';
import { readTcx } from './activities/read-tcx';
import type { Track } from './activities/track';
import { hasLogHeader, readLog } from './csv/read-log';
import type { History } from './types';

const HISTORY_NAME_PATTERN = /\.(csv|tsv|gpx|tcx|fit)$/i;
const SIGNATURE_BYTES = 4096;
const PARSING_FRACTION = 0.7;

const getSignature = (bytes: Uint8Array) =>
  new TextDecoder().decode(bytes.subarray(0, SIGNATURE_BYTES));
const findXmlRoot = (bytes: Uint8Array) =>
  /^\s*<[^]*?\b(gpx|TrainingCenterDatabase)[\s>]/.exec(getSignature(bytes))?.[1];

export const hasHistoryExtension = (name: string) => HISTORY_NAME_PATTERN.test(name);

/** Android's picker can drop a file's extension, so the content decides too. */
export function isHistoryFile(name: string, bytes: Uint8Array): boolean {
  return (
    hasHistoryExtension(name) ||
    isFit(bytes) ||
    findXmlRoot(bytes) !== undefined ||
    hasLogHeader(getSignature(bytes))
  );
}

function* readTracks(name: string, bytes: Uint8Array): Progress<Track[] | null> {
  if (isFit(bytes) || /\.fit$/i.test(name)) return readFit(bytes);
  const rootName = findXmlRoot(bytes) ?? name.slice(-4).toLowerCase();
  if (rootName === 'gpx' || rootName === '.gpx') return yield* readGpx(decodeText(bytes));
  if (rootName === 'TrainingCenterDatabase' || rootName === '.tcx')
    return yield* readTcx(decodeText(bytes));
  return null;
}

/** Reads one CSV, GPX, TCX or FIT file. Throws `ImportError` if it has nothing to import. */
export function* readHistoryFile(file: string, bytes: Uint8Array): Progress<History> {
  const tracks = yield* scaleProgress(readTracks(file, bytes), 0, PARSING_FRACTION);
  if (tracks === null) return yield* readLog(file, decodeText(bytes));

  const history = mergeHistories([]);
  const reportWarning = (reason: string) =>
    history.adjustedEntries.push({ file, lineNumber: null, reason });
  const trackFraction = (1 - PARSING_FRACTION) / tracks.length;
  for (const [index, track] of tracks.entries()) {
    try {
      history.activities.push(
        yield* scaleProgress(
          createActivity(track, reportWarning),
          PARSING_FRACTION + index * trackFraction,
          trackFraction,
        ),
      );
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      history.skippedEntries.push({ file, lineNumber: null, reason: error.message });
    }
  }
  if (history.activities.length === 0)
    throw new ImportError(history.skippedEntries[0]?.reason ?? 'The file has no activity.');
  return history;
}

export function mergeHistories(histories: readonly History[]): History {
  return {
    sessions: histories.flatMap(({ sessions }) => sessions),
    activities: histories.flatMap(({ activities }) => activities),
    skippedEntries: histories.flatMap(({ skippedEntries }) => skippedEntries),
    adjustedEntries: histories.flatMap(({ adjustedEntries }) => adjustedEntries),
  };
}
