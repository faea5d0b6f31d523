import { type UnzipFileInfo, unzipSync } from 'fflate';

import { ImportError } from './import-result';
import { MAX_ZIP_ENTRY_COUNT } from './limits';

const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const CENTRAL_HEADER_BYTES = 46;
const LOCAL_HEADER_BYTES = 30;
/** A header field with this value is stored in the Zip64 extra field. */
const ZIP64_MARKER = 0xffffffff;
const ZIP64_FIELD_ID = 1;

/** One file of a zip's central directory. */
export interface ZipEntry extends UnzipFileInfo {
  isEncrypted: boolean;
  checksum: number;
  /** Where its `size` compressed bytes begin. */
  dataOffset: number;
}

/** Returns the offsets of the last `entryCount` central headers, in order. */
function findHeaderOffsets(view: DataView, entryCount: number): number[] {
  const offsets = [];
  let offset = view.byteLength - CENTRAL_HEADER_BYTES;
  for (; offsets.length < entryCount; offset -= 1)
    if (view.getUint32(offset, true) === CENTRAL_HEADER_SIGNATURE) offsets.push(offset);
  return offsets.reverse();
}

function readLocalHeaderOffset(view: DataView, headerOffset: number, extraOffset: number): number {
  const localOffset = view.getUint32(headerOffset + 42, true);
  if (localOffset !== ZIP64_MARKER) return localOffset;
  let fieldOffset = extraOffset;
  while (view.getUint16(fieldOffset, true) !== ZIP64_FIELD_ID)
    fieldOffset += 4 + view.getUint16(fieldOffset + 2, true);
  // The field first holds each of the two sizes that the header marks.
  const sizeCount = [20, 24].filter(
    (sizeOffset) => view.getUint32(headerOffset + sizeOffset, true) === ZIP64_MARKER,
  ).length;
  return view.getUint32(fieldOffset + 4 + 8 * sizeCount, true);
}

/** Reads the fields of a central header that fflate does not expose. */
function readHeader(view: DataView, headerOffset: number) {
  const nameOffset = headerOffset + CENTRAL_HEADER_BYTES;
  const nameLength = view.getUint16(headerOffset + 28, true);
  const localOffset = readLocalHeaderOffset(view, headerOffset, nameOffset + nameLength);
  const localNameAndExtraLength =
    view.getUint16(localOffset + 26, true) + view.getUint16(localOffset + 28, true);
  return {
    // `zip` and macOS write UTF-8 names without the flag that makes fflate decode them as such.
    name: new TextDecoder().decode(
      new Uint8Array(view.buffer, view.byteOffset + nameOffset, nameLength),
    ),
    isEncrypted: (view.getUint16(headerOffset + 8, true) & 1) === 1,
    checksum: view.getInt32(headerOffset + 16, true),
    dataOffset: localOffset + LOCAL_HEADER_BYTES + localNameAndExtraLength,
  };
}

/** Lists the entries of a zip without inflating any. */
export function listZipEntries(bytes: Uint8Array): ZipEntry[] {
  const files: UnzipFileInfo[] = [];
  function collectFile(file: UnzipFileInfo): false {
    if (files.push(file) > MAX_ZIP_ENTRY_COUNT)
      throw new ImportError('The zip holds more than 1,000 entries.');
    return false;
  }

  try {
    unzipSync(bytes, { filter: collectFile });
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    return findHeaderOffsets(view, files.length).map((headerOffset, index) => ({
      ...(files[index] as UnzipFileInfo),
      ...readHeader(view, headerOffset),
    }));
  } catch (error) {
    // Any other error is from fflate, or is a RangeError for an offset outside the file.
    throw error instanceof ImportError
      ? error
      : new ImportError('The zip is corrupt or incomplete.');
  }
}
