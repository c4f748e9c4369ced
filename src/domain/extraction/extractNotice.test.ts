import { buildCandidateBill } from '../../../test/fixtures/buildCandidateBill';
import { buildDocumentText } from '../../../test/fixtures/buildDocumentText';
import {
  type CandidateBill,
  type ExtractedNotice,
  extractNotice,
} from './extractNotice';

const HEADER =
  'Beihilfebescheid\nPerson | Datum | Rechnung | Beihilfe | Hinweis';
const ROW = 'Erika | 02.03.2026 | 100,00 | 70,00';
const TABLE = `${HEADER}\n${ROW}`;

function readNotice(
  page: string,
  bills = [buildCandidateBill()],
): ExtractedNotice {
  return extractNotice(buildDocumentText(page), bills);
}

describe('extractNotice', () => {
  it('returns an empty result for a document without text', () => {
    expect(readNotice('')).toEqual({
      payer: null,
      noticeDate: null,
      totalPaidCents: null,
      withholdings: [],
      items: [],
    });
  });

  it('identifies an insurer that mentions the benefits office', () => {
    const notice = readNotice(
      'Leistungsabrechnung\nTarif B30\nKopie für Ihre Beihilfestelle',
    );

    expect(notice.payer).toBe('insurer');
  });

  it.each([
    'Beihilfebescheid vom 09.04.2026',
    'Leistungsabrechnung | 09.04.2026\nIhre Einreichung vom 03.04.2026',
  ])('reads the notice date from %j', page => {
    expect(readNotice(page).noticeDate).toBe('2026-04-09');
  });

  it.each([
    'Auszahlungsbetrag | 70,00',
    'Wir überweisen Ihnen 70,00 €.',
    'Es werden 70,00 € überwiesen.',
    'Festgesetzte Beihilfe | 70,00',
  ])('reads the total paid from %j', line => {
    expect(readNotice(`${TABLE}\n${line}`).totalPaidCents).toBe(7000);
  });

  it('does not calculate a total that is not printed', () => {
    expect(readNotice(TABLE).totalPaidCents).toBeNull();
  });

  it.each([
    [
      'Kostendämpfungspauschale 2025 | -20,00',
      [{ year: 2025, amountCents: 2000 }],
    ],
    ['abzgl. Selbstbeteiligung | 20,00', [{ year: null, amountCents: 2000 }]],
    [
      'Selbstbehalt (300,00 € jährlich) | 20,00',
      [{ year: null, amountCents: 2000 }],
    ],
    ['Ihr jährlicher Selbstbehalt beträgt 300,00 €.', []],
  ])('reads the withholdings of %j', (line, expectedWithholdings) => {
    expect(readNotice(`${TABLE}\n${line}`).withholdings).toEqual(
      expectedWithholdings,
    );
  });
});

describe('notice items', () => {
  it.each([
    [
      'a block',
      'Rechnungsbetrag | 100,00\nbeihilfefähig | 100,00\nBeihilfe | 70,00',
    ],
    [
      'a row with the result first',
      'Erstattung | Rechnungsbetrag | Art\n70,00 | 100,00 | Arzt',
    ],
    ['a sentence', 'Für die Rechnung über 100,00 € erhalten Sie 70,00 €.'],
    [
      'a row net of the deductible',
      'Betrag | Selbstbehalt | Erstattung | Art\n100,00 | 20,00 | 50,00 | Arzt',
    ],
    [
      'a row before the deductible',
      'Art | Betrag | Tarifleistung | Selbstbehalt\nArzt | 100,00 | 70,00 | 20,00',
    ],
    [
      'a row for each tariff',
      'Betrag | Tarif | Erstattung\n100,00 | P50 50 % | 50,00\n| P20 20 % | 20,00',
    ],
    [
      'a result column titled "Betrag"',
      'Art | Aufwendungen | Betrag\nArzt | 100,00 | 70,00\nBeihilfe | 90,00',
    ],
    [
      'rows split by cost type',
      `${HEADER}\nErika | 02.03.2026 | 60,00 | 42,00\nErika | 02.03.2026 | 40,00 | 28,00`,
    ],
  ])('are read from %s', (_, page) => {
    expect(readNotice(page).items).toMatchObject([
      { billId: 'bill', claimedCents: 10_000, reimbursedCents: 7000 },
    ]);
  });

  it.each<[string, Partial<CandidateBill>]>([
    ['date', { billDate: '2026-01-05' }],
    ['person', { profileName: 'Lena' }],
    ['awaited payer', { awaitingPayers: ['insurer'] }],
    ['expected share', { expectedCents: { benefits: 5000, insurer: 5000 } }],
  ])('break a tie between equal amounts by %s', (_, difference) => {
    const bills = [
      buildCandidateBill({ billId: 'other', ...difference }),
      buildCandidateBill(),
    ];

    expect(readNotice(TABLE, bills).items).toMatchObject([{ billId: 'bill' }]);
  });

  it('take the date from the heading of a one-line block', () => {
    const bills = [
      buildCandidateBill({ billId: 'other', billDate: '2026-01-05' }),
      buildCandidateBill(),
    ];

    const { items } = readNotice(
      'Arzt, 02.03.2026\n100,00 € × 70 % = 70,00 €',
      bills,
    );

    expect(items).toMatchObject([{ billId: 'bill' }]);
  });

  it('have no reimbursement if the result column holds a dash', () => {
    const { items } = readNotice(`${HEADER}\nErika | 02.03.2026 | 100,00 | -`);

    expect(items).toMatchObject([
      { billId: 'bill', reimbursedCents: 0, reason: '' },
    ]);
  });

  it('exclude the totals in the cover letter', () => {
    const { items } = readNotice(
      `Antrag vom 09.03.2026\nAufwendungen von 100,00 €, Beihilfe von 70,00 €\n${TABLE}`,
    );

    expect(items).toHaveLength(1);
  });

  it('stay unlinked if two bills match equally', () => {
    const bills = [
      buildCandidateBill({ billId: 'other' }),
      buildCandidateBill(),
    ];

    expect(readNotice(TABLE, bills).items).toMatchObject([{ billId: null }]);
  });

  it('stay unlinked if no bill has the amount', () => {
    expect(readNotice(TABLE, []).items).toMatchObject([{ billId: null }]);
  });

  it('link each bill once', () => {
    expect(readNotice(`${TABLE}\n${ROW}`).items).toMatchObject([
      { billId: 'bill' },
      { billId: null },
    ]);
  });

  it('name the part of a care bill', () => {
    const bill = buildCandidateBill({
      amountCents: 25_000,
      careHealthCents: 15_000,
      careCareCents: 10_000,
    });

    expect(readNotice(TABLE, [bill]).items).toMatchObject([
      { billId: 'bill', carePart: 'care' },
    ]);
  });

  it.each([
    ['a footnote', ' | K2\nK2 Nicht verordnet.'],
    ['a wrapped footnote', ' | 1\n1) Nicht ver-\nordnet.'],
    ['the last column', ' | Nicht verordnet.'],
    ['the next line', '\nHinweis: Nicht verordnet.'],
  ])('take the reason from %s', (_, suffix) => {
    expect(readNotice(TABLE + suffix).items).toMatchObject([
      { reason: 'Nicht verordnet.' },
    ]);
  });
});
