import { PDFContext } from '@cantoo/pdf-lib';
import { readCompositeWidths, readUnicodeMap } from './fontTables';

const context = PDFContext.create();

function buildFont(ranges: string) {
  return context.obj({
    ToUnicode: context.stream(`1 beginbfrange ${ranges} endbfrange`),
  });
}

describe('readUnicodeMap', () => {
  it('reads a range of all two-byte codes', () => {
    const font = buildFont('<0000> <FFFF> <0000>');

    expect(readUnicodeMap(font).get(0x41)).toBe('A');
  });

  it('does not count the texts of an array as a range', () => {
    const font = buildFont('<01> <03> [<0041> <00660069> <0042>]');

    expect(readUnicodeMap(font).get(2)).toBe('fi');
  });

  it.each([
    ['a code of more than two bytes', '<010000> <010001> <0041>'],
    ['more than 65,536 codes', '<0000> <FFFF> <0000> <0000> <0001> <0041>'],
  ])('ignores a map with %s', (_, ranges) => {
    expect(readUnicodeMap(buildFont(ranges)).size).toBe(0);
  });
});

describe('readCompositeWidths', () => {
  it('reads both forms of an entry', () => {
    const font = context.obj({ W: [1, [300], 2, 3, 600] });

    expect([...readCompositeWidths(font)]).toEqual([
      [1, 300],
      [2, 600],
      [3, 600],
    ]);
  });

  it('ignores the entries after 65,536 codes', () => {
    const font = context.obj({ W: [0, 0xffff, 500, 0, 0xffff, 900] });

    expect(readCompositeWidths(font).get(1)).toBe(500);
  });
});
