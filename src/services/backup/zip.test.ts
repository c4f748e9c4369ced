import { assertWithinZipLimits, type ZipEntry } from './zip';

const ENTRY: ZipEntry = { name: 'a', sizeBytes: 0, checksum: 0 };

describe('assertWithinZipLimits', () => {
  it('accepts 65,534 entries', () => {
    expect(() =>
      assertWithinZipLimits(new Array<ZipEntry>(65_534).fill(ENTRY)),
    ).not.toThrow();
  });

  it('rejects 65,535 entries', () => {
    expect(() =>
      assertWithinZipLimits(new Array<ZipEntry>(65_535).fill(ENTRY)),
    ).toThrow('require ZIP64');
  });

  it('counts the headers towards the size limit', () => {
    expect(() =>
      assertWithinZipLimits([{ ...ENTRY, sizeBytes: 2 ** 32 - 50 }]),
    ).toThrow('require ZIP64');
  });
});
