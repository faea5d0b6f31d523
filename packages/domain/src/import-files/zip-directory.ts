import { FatalImportError } from './import-error';
import { MAX_ZIP_ENTRY_COUNT } from './limits';

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_BYTES = 20;
const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const CENTRAL_HEADER_BYTES = 46;
const LOCAL_HEADER_BYTES = 30;
/** A header field with this value is stored in the Zip64 extra field. */
const ZIP64_MARKER = 0xffffffff;
const ZIP64_FIELD_ID = 1;
const CORRUPT_MESSAGE = 'The zip is corrupt or incomplete.';

/** One file of a zip's central directory. fflate exposes neither its checksum nor its data. */
export interface ZipEntry {
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  checksum: number;
  unpackedByteCount: number;
  packedBytes: Uint8Array;
}

/** Reads the end record, which only the zip's comment follows. */
function locateDirectory(view: DataView) {
  const lastOffset = view.byteLength - END_RECORD_BYTES;
  let endOffset = lastOffset;
  for (; view.getUint32(endOffset, true) !== END_RECORD_SIGNATURE; endOffset -= 1)
    if (lastOffset - endOffset > MAX_COMMENT_BYTES) throw new FatalImportError(CORRUPT_MESSAGE);

  const locatorOffset = endOffset - ZIP64_LOCATOR_BYTES;
  if (locatorOffset < 0 || view.getUint32(locatorOffset, true) !== ZIP64_LOCATOR_SIGNATURE) {
    const entryCount = view.getUint16(endOffset + 10, true);
    return { entryCount, offset: view.getUint32(endOffset + 16, true) };
  }
  const zip64EndOffset = view.getUint32(locatorOffset + 8, true);
  const entryCount = view.getUint32(zip64EndOffset + 32, true);
  return { entryCount, offset: view.getUint32(zip64EndOffset + 48, true) };
}

/** Returns the unpacked size, the packed size and the local header's offset. */
function readSizesAndOffset(view: DataView, headerOffset: number, extraOffset: number): number[] {
  const values = [24, 20, 42].map((offset) => view.getUint32(headerOffset + offset, true));
  if (!values.includes(ZIP64_MARKER)) return values;
  const extraEndOffset = extraOffset + view.getUint16(headerOffset + 30, true);
  let fieldOffset = extraOffset;
  while (view.getUint16(fieldOffset, true) !== ZIP64_FIELD_ID) {
    fieldOffset += 4 + view.getUint16(fieldOffset + 2, true);
    if (fieldOffset >= extraEndOffset) throw new FatalImportError(CORRUPT_MESSAGE);
  }
  // The field holds 8 bytes for each marked value, in the order of `values`.
  return values.map((value, index) => {
    const markedCount = values.slice(0, index).filter((other) => other === ZIP64_MARKER).length;
    return value === ZIP64_MARKER ? view.getUint32(fieldOffset + 4 + 8 * markedCount, true) : value;
  });
}

function readDirectory(bytes: Uint8Array): ZipEntry[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const readUint16 = (offset: number) => view.getUint16(offset, true);
  const { entryCount, offset: directoryOffset } = locateDirectory(view);
  if (entryCount > MAX_ZIP_ENTRY_COUNT)
    throw new FatalImportError('The zip holds more than 1,000 entries.');

  const entries: ZipEntry[] = [];
  for (let offset = directoryOffset; entries.length < entryCount;) {
    if (view.getUint32(offset, true) !== CENTRAL_HEADER_SIGNATURE)
      throw new FatalImportError(CORRUPT_MESSAGE);
    const nameOffset = offset + CENTRAL_HEADER_BYTES;
    const extraOffset = nameOffset + readUint16(offset + 28);
    const [unpackedByteCount = 0, packedByteCount = 0, localOffset = 0] = readSizesAndOffset(
      view,
      offset,
      extraOffset,
    );
    const dataOffset =
      localOffset +
      LOCAL_HEADER_BYTES +
      readUint16(localOffset + 26) +
      readUint16(localOffset + 28);
    entries.push({
      // `zip` and macOS write UTF-8 names without the flag that declares them as such.
      name: new TextDecoder().decode(bytes.subarray(nameOffset, extraOffset)),
      isEncrypted: (readUint16(offset + 8) & 1) === 1,
      compressionMethod: readUint16(offset + 10),
      checksum: view.getInt32(offset + 16, true),
      unpackedByteCount,
      packedBytes: bytes.subarray(dataOffset, dataOffset + packedByteCount),
    });
    offset = extraOffset + readUint16(offset + 30) + readUint16(offset + 32);
  }
  return entries;
}

/** Lists the entries of a zip without inflating any. */
export function listZipEntries(bytes: Uint8Array): ZipEntry[] {
  try {
    return readDirectory(bytes);
  } catch (error) {
    // DataView throws RangeError for an offset outside the file.
    throw error instanceof FatalImportError ? error : new FatalImportError(CORRUPT_MESSAGE);
  }
}
