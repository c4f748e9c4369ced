import { AppError } from '../../domain/errors';
import { concatBytes, createDataView, encodeUtf8 } from '../../utils/bytes';
import type { ByteSink, DecryptingReader } from '../encryption/streams';

// The subset of ZIP that a backup uses: uncompressed entries whose sizes precede
// their content. fflate's streams do not fit: `Zip` puts the sizes after the
// content, and `Unzip` then ends an entry at any bytes that resemble a signature.

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const END_RECORD_SIGNATURE = 0x06054b50;
const LOCAL_HEADER_BYTE_COUNT = 30;
const CENTRAL_HEADER_BYTE_COUNT = 46;
const END_RECORD_BYTE_COUNT = 22;
const LOCAL_HEADER_OFFSETS = { checksum: 14, sizeBytes: 22, nameLength: 26 };
const ZIP_VERSION = 20;
// The next value of each field is reserved as the ZIP64 marker.
const MAX_ENTRY_COUNT = 0xfffe;
const MAX_ARCHIVE_BYTE_COUNT = 0xfffffffe;

export interface ZipEntry {
  /** ASCII only. */
  name: string;
  sizeBytes: number;
  /** The CRC-32 of the content. */
  checksum: number;
}

interface ZipWriter {
  /** The caller then writes exactly `entry.sizeBytes` bytes to the sink. */
  startEntry(entry: ZipEntry): Promise<void>;
  writeCentralDirectory(): Promise<void>;
}

export function assertWithinZipLimits(entries: readonly ZipEntry[]): void {
  const byteCount = entries.reduce(
    (sum, { name, sizeBytes }) =>
      sum +
      LOCAL_HEADER_BYTE_COUNT +
      CENTRAL_HEADER_BYTE_COUNT +
      2 * name.length +
      sizeBytes,
    END_RECORD_BYTE_COUNT,
  );
  if (entries.length > MAX_ENTRY_COUNT || byteCount > MAX_ARCHIVE_BYTE_COUNT) {
    throw new AppError(
      'backup_too_large',
      `${entries.length} entries in ${byteCount} bytes require ZIP64`,
    );
  }
}

export function createZipWriter(sink: ByteSink, modifiedAt: number): ZipWriter {
  const centralHeaders: Uint8Array[] = [];
  let offset = 0;

  return {
    async startEntry(entry) {
      const name = encodeUtf8(entry.name);
      const entryFields = encodeEntryFields(entry, new Date(modifiedAt));
      centralHeaders.push(
        concatBytes([
          encodeUint32(CENTRAL_HEADER_SIGNATURE),
          encodeUint16(ZIP_VERSION),
          entryFields,
          new Uint8Array(10), // Comment length, disk number and attributes.
          encodeUint32(offset),
          name,
        ]),
      );
      await sink(
        concatBytes([encodeUint32(LOCAL_HEADER_SIGNATURE), entryFields, name]),
      );
      offset += LOCAL_HEADER_BYTE_COUNT + name.length + entry.sizeBytes;
    },

    async writeCentralDirectory() {
      const directory = concatBytes(centralHeaders);
      await sink(
        concatBytes([
          directory,
          encodeUint32(END_RECORD_SIGNATURE),
          new Uint8Array(4), // Disk numbers.
          encodeUint16(centralHeaders.length), // On this disk.
          encodeUint16(centralHeaders.length),
          encodeUint32(directory.length),
          encodeUint32(offset),
          encodeUint16(0), // Comment length.
        ]),
      );
    },
  };
}

/**
 * Returns a function that resolves the next entry, or `null` after the last.
 * Between two calls, the caller reads exactly `sizeBytes` bytes from `reader`.
 */
export function createZipEntryReader(
  reader: DecryptingReader,
): () => Promise<ZipEntry | null> {
  let remainingByteCount = reader.byteCount;

  return async () => {
    const header = createDataView(
      await reader.readBytes(LOCAL_HEADER_BYTE_COUNT),
    );
    remainingByteCount -= LOCAL_HEADER_BYTE_COUNT;
    const signature = header.getUint32(0, true);
    if (signature === CENTRAL_HEADER_SIGNATURE) {
      // The directory repeats the entries, but reading it authenticates the final chunk.
      await reader.pipeBytes(remainingByteCount, () => undefined);
      return null;
    }

    const nameLength = header.getUint16(LOCAL_HEADER_OFFSETS.nameLength, true);
    const sizeBytes = header.getUint32(LOCAL_HEADER_OFFSETS.sizeBytes, true);
    remainingByteCount -= nameLength + sizeBytes;
    if (signature !== LOCAL_HEADER_SIGNATURE || remainingByteCount < 0) {
      throw new AppError(
        'backup_damaged',
        'A ZIP entry has an invalid signature or size',
      );
    }
    return {
      name: String.fromCharCode(...(await reader.readBytes(nameLength))),
      sizeBytes,
      checksum: header.getUint32(LOCAL_HEADER_OFFSETS.checksum, true),
    };
  };
}

/** The fields that the local and the central header share. */
function encodeEntryFields(
  { name, sizeBytes, checksum }: ZipEntry,
  date: Date,
): Uint8Array {
  const dosTime = (date.getHours() << 11) | (date.getMinutes() << 5);
  const dosDate =
    ((date.getFullYear() - 1980) << 9) |
    ((date.getMonth() + 1) << 5) |
    date.getDate();
  return concatBytes([
    encodeUint16(ZIP_VERSION),
    encodeUint16(0), // Flags.
    encodeUint16(0), // Compression method: none.
    encodeUint16(dosTime),
    encodeUint16(dosDate),
    encodeUint32(checksum),
    encodeUint32(sizeBytes), // Compressed size.
    encodeUint32(sizeBytes),
    encodeUint16(name.length),
    encodeUint16(0), // Extra field length.
  ]);
}

function encodeUint16(value: number): Uint8Array {
  return Uint8Array.of(value, value >>> 8);
}

function encodeUint32(value: number): Uint8Array {
  return Uint8Array.of(value, value >>> 8, value >>> 16, value >>> 24);
}
