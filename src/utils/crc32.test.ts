import { crc32 } from 'node:zlib';
import { createBytes } from '../../test/backups';
import { calculateCrc32 } from './crc32';

describe('calculateCrc32', () => {
  it.each([0, 1, 1000, 1024 * 1024, 2_500_000])(
    'matches zlib for %i bytes',
    async byteCount => {
      const bytes = createBytes(byteCount);

      expect(await calculateCrc32(bytes)).toBe(crc32(bytes));
    },
  );
});
