import crc32 from 'crc-32';
import { Inflate } from 'fflate';

import { sumBy } from '../common/numbers';
import { ImportError } from './import-result';
import {
  FILE_TOO_LARGE_MESSAGE,
  MAX_FILE_BYTES,
  MAX_UNPACKED_BYTES,
  UNPACKED_TOO_LARGE_MESSAGE,
} from './limits';
import { listZipEntries, type ZipEntry } from './zip-directory';

const IGNORED_NAME_PATTERN = /[/\\]$|(^|[/\\])(__MACOSX[/\\]|\._)/;
const YAML_NAME_PATTERN = /\.ya?ml$/i;
const STORE_METHOD = 0;
const DEFLATE_METHOD = 8;
/** Deflate expands a chunk at most about 1,000 times, which bounds the work between size checks. */
const CHUNK_BYTES = 4096;

/** A file of a zip: its content, or the reason why it cannot be read. */
export type ZipFile = { name: string } & ({ bytes: Uint8Array } | { reason: string });

export function isZip(name: string, bytes: Uint8Array): boolean {
  return /\.zip$/i.test(name) || (bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] ?? 0xff) < 8);
}

function findRefusalReason({
  name,
  originalSize,
  isEncrypted,
  compression,
}: ZipEntry): string | null {
  if (isEncrypted) return 'The zip is encrypted. Export it without a password.';
  if (!YAML_NAME_PATTERN.test(name)) return 'It is not a .yml or .yaml file.';
  if (compression !== STORE_METHOD && compression !== DEFLATE_METHOD)
    return 'It is packed in a way that the app cannot unpack. Zip it with the standard settings.';
  return originalSize > MAX_FILE_BYTES ? FILE_TOO_LARGE_MESSAGE : null;
}

function checkUnpackedSize(byteCount: number, entry: ZipEntry): void {
  if (byteCount > entry.originalSize)
    throw new ImportError('The zip is corrupt: it unpacks to a larger size than it declares.');
}

/**
 * Returns null for invalid data. It inflates in chunks, because `inflateSync` keeps inflating an
 * entry that understates its size.
 */
function inflateEntry(data: Uint8Array, entry: ZipEntry): Uint8Array | null {
  const content = new Uint8Array(entry.originalSize);
  let byteCount = 0;
  const stream = new Inflate((chunk) => {
    checkUnpackedSize(byteCount + chunk.length, entry);
    content.set(chunk, byteCount);
    byteCount += chunk.length;
  });
  try {
    for (let offset = 0; offset < data.length; offset += CHUNK_BYTES)
      stream.push(data.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= data.length);
    return content;
  } catch (error) {
    if (error instanceof ImportError) throw error;
    return null;
  }
}

function unpackEntry(bytes: Uint8Array, entry: ZipEntry): ZipFile {
  const { name, dataOffset, size, compression, checksum } = entry;
  const reason = findRefusalReason(entry);
  if (reason !== null) return { name, reason };

  const data = bytes.subarray(dataOffset, dataOffset + size);
  const content = compression === STORE_METHOD ? data : inflateEntry(data, entry);
  checkUnpackedSize(content?.length ?? 0, entry);
  return content !== null && crc32.buf(content) === checksum
    ? { name, bytes: content }
    : { name, reason: 'The file is corrupt.' };
}

export function unpackZip(bytes: Uint8Array): ZipFile[] {
  const entries = listZipEntries(bytes).filter(({ name }) => !IGNORED_NAME_PATTERN.test(name));
  if (entries.length === 0) throw new ImportError('The zip is empty.');
  if (sumBy(entries, (entry) => entry.originalSize) > MAX_UNPACKED_BYTES)
    throw new ImportError(UNPACKED_TOO_LARGE_MESSAGE);
  // Entries that share their data would have it read once for each of them.
  if (sumBy(entries, (entry) => entry.size) > bytes.length)
    throw new ImportError('The zip is corrupt: its files overlap.');
  return entries.map((entry) => unpackEntry(bytes, entry));
}
