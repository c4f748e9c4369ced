import { formatCsv, type CsvCell } from './csv';

function formatCell(cell: CsvCell): string {
  return formatCsv([[cell]]).slice('\uFEFF'.length, -'\r\n'.length);
}

describe('formatCsv', () => {
  it('writes a byte order mark, semicolons and CRLF', () => {
    expect(
      formatCsv([
        ['a', 'b'],
        ['c', 'd'],
      ]),
    ).toBe('\uFEFF"a";"b"\r\n"c";"d"\r\n');
  });

  it.each<[CsvCell, string]>([
    [{ cents: 123_456 }, '1234,56'],
    [{ cents: null }, ''],
    [{ date: '2026-03-09' }, '09.03.2026'],
    [{ date: null }, ''],
    ['Praxis "Nord"; Süd', '"Praxis ""Nord""; Süd"'],
  ])('formats %j as %s', (cell, expectedText) => {
    expect(formatCell(cell)).toBe(expectedText);
  });

  it.each(['=1+1', '+49 Praxis', '-A1', '@SUM(A1)', '\t=A1'])(
    'neutralizes the formula %j',
    text => {
      expect(formatCell(text)).toBe(`"'${text}"`);
    },
  );

  it.each(['007', '1-2', '1E5'])('keeps Excel from converting %j', text => {
    expect(formatCell(text)).toBe(`"'${text}"`);
  });
});
