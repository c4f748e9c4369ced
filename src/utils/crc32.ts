import { ZipPassThrough } from 'fflate';

/** About 80 ms of work without a JIT compiler. */
const SLICE_BYTE_COUNT = 1024 * 1024;

/** The unsigned CRC-32 of a ZIP entry. Yields to the event loop between slices. */
export async function calculateCrc32(bytes: Uint8Array): Promise<number> {
  // fflate exposes its CRC-32 only through its ZIP entry streams.
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;

  let remainingBytes = bytes;
  while (remainingBytes.length > SLICE_BYTE_COUNT) {
    entry.push(remainingBytes.subarray(0, SLICE_BYTE_COUNT));
    remainingBytes = remainingBytes.subarray(SLICE_BYTE_COUNT);
    await new Promise<void>(resolve => setTimeout(resolve, 0));
  }
  entry.push(remainingBytes, true);
  return entry.crc >>> 0;
}
