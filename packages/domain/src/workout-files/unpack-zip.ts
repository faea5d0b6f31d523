import crc32 from 'crc-32';
import { Unzip, type UnzipFileInfo, UnzipInflate, unzipSync } from 'fflate';

import { ImportError } from './import-result';
import {
  FILE_TOO_LARGE_MESSAGE,
  MAX_FILE_BYTES,
  MAX_UNPACKED_BYTES,
  MAX_ZIP_ENTRY_COUNT,
  UNPACKED_TOO_LARGE_MESSAGE,
} from './limits';

const IGNORED_NAME_PATTERN = /[/\\]$|(^|[/\\])(__MACOSX[/\\]|\._)/;
const YAML_NAME_PATTERN = /\.ya?ml$/i;
const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const CENTRAL_HEADER_BYTES = 46;
/** Deflate expands a chunk at most about 1,000 times, which bounds the work between size checks. */
const CHUNK_BYTES = 4096;
const CORRUPT_ZIP_MESSAGE = 'The zip is corrupt or incomplete.';

/** A file of a zip: its content, or the reason why it cannot be read. */
export type ZipFile = { name: string } & ({ bytes: Uint8Array } | { reason: string });

type ZipEntry = UnzipFileInfo & { isEncrypted: boolean; checksum: number };

export function isZip(name: string, bytes: Uint8Array): boolean {
  return /\.zip$/i.test(name) || (bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] ?? 0xff) < 8);
}

/** Reads the encryption flag and the checksum of the last `entryCount` headers; fflate exposes neither. */
function readCentralHeaders(bytes: Uint8Array, entryCount: number) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const headers = [];
  for (
    let offset = bytes.length - CENTRAL_HEADER_BYTES;
    offset >= 0 && headers.length < entryCount;
    offset -= 1
  ) {
    if (view.getUint32(offset, true) !== CENTRAL_HEADER_SIGNATURE) continue;
    headers.push({
      isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
      checksum: view.getInt32(offset + 16, true),
    });
  }
  return headers.reverse();
}

function listEntries(bytes: Uint8Array): ZipEntry[] {
  const files: UnzipFileInfo[] = [];
  try {
    unzipSync(bytes, {
      filter(file) {
        if (files.push(file) > MAX_ZIP_ENTRY_COUNT)
          throw new ImportError('The zip holds more than 1,000 entries.');
        return false;
      },
    });
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError(CORRUPT_ZIP_MESSAGE);
  }
  const headers = readCentralHeaders(bytes, files.length);
  return files.map((file, index) => {
    const header = headers[index];
    if (header === undefined) throw new ImportError(CORRUPT_ZIP_MESSAGE);
    return { ...file, ...header };
  });
}

function findRefusalReason({ name, originalSize, isEncrypted }: ZipEntry): string | null {
  if (isEncrypted) return 'The zip is encrypted. Export it without a password.';
  if (!YAML_NAME_PATTERN.test(name)) return 'It is not a .yml or .yaml file.';
  return originalSize > MAX_FILE_BYTES ? FILE_TOO_LARGE_MESSAGE : null;
}

/** Inflates as a stream, because `unzipSync` keeps inflating an entry that understates its size. */
function inflateEntries(bytes: Uint8Array, entries: readonly ZipEntry[]): Map<string, Uint8Array> {
  const contentsByName = new Map(
    entries.map((entry) => [entry.name, new Uint8Array(entry.originalSize)]),
  );
  const startedNames = new Set<string>();
  let hasOverflowed = false;

  const unzip = new Unzip((file) => {
    const content = contentsByName.get(file.name);
    if (content === undefined || startedNames.has(file.name)) return;
    startedNames.add(file.name);
    let offset = 0;
    file.ondata = (error, chunk) => {
      if (error) return;
      hasOverflowed ||= offset + chunk.length > content.length;
      if (!hasOverflowed) content.set(chunk, offset);
      offset += chunk.length;
    };
    // Methods 0 and 8 are store and deflate. Another entry stays blank and fails its checksum.
    if (file.compression === 0 || file.compression === 8) file.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length && !hasOverflowed; offset += CHUNK_BYTES) {
    unzip.push(bytes.subarray(offset, offset + CHUNK_BYTES));
  }
  if (hasOverflowed)
    throw new ImportError('The zip is corrupt: it unpacks to a larger size than it declares.');
  return contentsByName;
}

export function unpackZip(bytes: Uint8Array): ZipFile[] {
  const entries = listEntries(bytes).filter(({ name }) => !IGNORED_NAME_PATTERN.test(name));
  if (entries.length === 0) throw new ImportError('The zip is empty.');
  if (entries.reduce((total, entry) => total + entry.originalSize, 0) > MAX_UNPACKED_BYTES) {
    throw new ImportError(UNPACKED_TOO_LARGE_MESSAGE);
  }

  const contentsByName = inflateEntries(
    bytes,
    entries.filter((entry) => findRefusalReason(entry) === null),
  );
  return entries.map((entry) => {
    const { name, checksum } = entry;
    const reason = findRefusalReason(entry);
    if (reason !== null) return { name, reason };
    const content = contentsByName.get(name);
    const isIntact = content !== undefined && crc32.buf(content) === checksum;
    return isIntact
      ? { name, bytes: content }
      : { name, reason: 'The file is corrupt, or packed in a way that the app cannot unpack.' };
  });
}
