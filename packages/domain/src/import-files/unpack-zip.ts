import crc32 from 'crc-32';
import { Inflate } from 'fflate';

import { sumBy } from '../common/numbers';
import { FatalImportError, ImportError } from './import-error';
import {
  FILE_TOO_LARGE_MESSAGE,
  MAX_FILE_BYTES,
  MAX_UNPACKED_BYTES,
  UNPACKED_TOO_LARGE_MESSAGE,
} from './limits';
import type { Progress } from './progress';
import { listZipEntries, type ZipEntry } from './zip-directory';

const IGNORED_NAME_PATTERN = /[/\\]$|(^|[/\\])(__MACOSX[/\\]|\._)/;
const STORE_METHOD = 0;
const DEFLATE_METHOD = 8;
/** Deflate expands a chunk at most about 1,000 times, which bounds the work between size checks. */
const CHUNK_BYTES = 4096;
const CORRUPT_FILE_MESSAGE = 'The file is corrupt.';

export function isZip(name: string, bytes: Uint8Array): boolean {
  const hasSignature = bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] ?? 0xff) < 8;
  return hasSignature || (bytes.length > 0 && /\.zip$/i.test(name));
}

/** Lists the entries that are neither directories nor macOS metadata. Throws `FatalImportError`. */
export function listZipFiles(bytes: Uint8Array): ZipEntry[] {
  const entries = listZipEntries(bytes).filter(({ name }) => !IGNORED_NAME_PATTERN.test(name));
  if (entries.length === 0) throw new FatalImportError('The zip is empty.');
  if (sumBy(entries, (entry) => entry.unpackedByteCount) > MAX_UNPACKED_BYTES)
    throw new FatalImportError(UNPACKED_TOO_LARGE_MESSAGE);
  // Entries that share their data would have it read once for each of them.
  if (sumBy(entries, (entry) => entry.packedBytes.length) > bytes.length)
    throw new FatalImportError('The zip is corrupt: its files overlap.');
  return entries;
}

/** Inflates in chunks, because `inflateSync` keeps inflating an entry that understates its size. */
export function* unpackZipEntry(entry: ZipEntry): Progress<Uint8Array> {
  const { packedBytes, unpackedByteCount, compressionMethod } = entry;
  if (entry.isEncrypted)
    throw new ImportError('The zip is encrypted. Export it without a password.');
  if (compressionMethod !== STORE_METHOD && compressionMethod !== DEFLATE_METHOD)
    throw new ImportError(
      'It is packed in a way that the app cannot unpack. Zip it with the standard settings.',
    );
  if (unpackedByteCount > MAX_FILE_BYTES) throw new ImportError(FILE_TOO_LARGE_MESSAGE);

  const content = new Uint8Array(unpackedByteCount);
  let byteCount = 0;
  let checksum = 0;
  function appendChunk(chunk: Uint8Array): void {
    if (byteCount + chunk.length > unpackedByteCount)
      throw new FatalImportError(
        'The zip is corrupt: it unpacks to a larger size than it declares.',
      );
    content.set(chunk, byteCount);
    byteCount += chunk.length;
    checksum = crc32.buf(chunk, checksum);
  }

  const stream = new Inflate(appendChunk);
  for (let offset = 0; offset < packedBytes.length; offset += CHUNK_BYTES) {
    const chunk = packedBytes.subarray(offset, offset + CHUNK_BYTES);
    try {
      if (compressionMethod === STORE_METHOD) appendChunk(chunk);
      else stream.push(chunk, offset + CHUNK_BYTES >= packedBytes.length);
    } catch (error) {
      throw error instanceof FatalImportError ? error : new ImportError(CORRUPT_FILE_MESSAGE);
    }
    yield offset / packedBytes.length;
  }
  if (checksum !== entry.checksum) throw new ImportError(CORRUPT_FILE_MESSAGE);
  return content.subarray(0, byteCount);
}
