import { buildDocumentText } from '../../../test/fixtures/buildDocumentText';
import { extractBill, type ExtractedBill } from './extractBill';

const IBAN = 'DE27991871090530984927';
const OTHER_IBAN = 'DE53991950280579256284';
const PROFILES = ['Erika', 'Lena', 'Anna Lena', 'Jörg'].map(name => ({
  id: name,
  name,
}));

function readBill(...pages: string[]): ExtractedBill {
  return extractBill(buildDocumentText(...pages), {
    profiles: PROFILES,
    knownProviders: ['Dr. Haus'],
  });
}

describe('extractBill', () => {
  it('returns only nulls for a document without text', () => {
    expect(new Set(Object.values(readBill('')))).toEqual(new Set([null]));
  });

  it('ignores an attached lab bill', () => {
    const bill = readBill(
      'Gesamtbetrag | 900,00',
      `Dentallabor Krone\nRechnungsbetrag | 400,00\nIBAN ${IBAN}`,
    );

    expect(bill).toMatchObject({ amountCents: 90_000, iban: null });
  });

  it('ignores the number and date of an earlier bill', () => {
    const bill = readBill(
      'Rechnung 310\nDatum: 16.03.2026\nAus der Rechnung Nr. 88 vom 11.11.2025 sind 20,00 € offen.',
    );

    expect(bill).toMatchObject({
      invoiceNumber: '310',
      billDate: '2026-03-16',
    });
  });

  it('reads the first and the last page of a very long bill', () => {
    const servicePage = '12.02.2026 | Visite | 9,38\n'.repeat(2000);

    const bill = readBill('Rechnung Nr. 310', servicePage, 'Summe | 18.760,00');

    expect(bill).toMatchObject({
      invoiceNumber: '310',
      amountCents: 1_876_000,
    });
  });
});

describe('bill date', () => {
  it.each([
    'Geburtsdatum: 12.08.1974 | Rechnungsdatum: 04.03.2026',
    'geboren am | Rg.-Datum\n12.08.74 | 4.3.26',
    'Ihr Antrag vom | Datum\n15.02.2026 | 04.03.2026',
    'RE-DATUM 2026-03-04',
    'Verordnung vom 01.02.2026\nRechnung Nr. 12 vom 04.03.2026',
    'Frankfurt am Main, den 4. März 2026',
    'Lieferdatum: 01.03.2026\nDatum / Date: 04/03/2026',
    'Rechnung über Heilmittel Nr. 12 vom 04.03.2026\nStand 01.01.2026',
    '04.03.26 17:42 Kasse 2',
    'OP-Datum: 01.02.2026 | Liq.-Datum: 04.03.2026',
    'Quittung\nPrivatrezept vom 01.03.2026\nDatum 04.03.2026',
    '| 04.03.2026\n\n12.02.2026 | Beratung | 10,72',
  ])('is read from %j', page => {
    expect(readBill(page).billDate).toBe('2026-03-04');
  });

  it.each([
    'geb. 12.08.1974',
    'Aufenthalt 01.02.2026 - 05.02.2026',
    'Rechnungsdatum: 31.02.2026',
    'Datum | Leistung | Betrag\n12.02.2026 | Beratung | 10,72',
  ])('is null for %j', page => {
    expect(readBill(page).billDate).toBeNull();
  });
});

describe('invoice number', () => {
  it.each([
    ['Rg.-Nr.: CH/26/9 Rg.-Datum: 14.09.26', 'CH/26/9'],
    ['Patienten-Nr. | Rechnungs-Nr.\n4471 | 3/4471/12', '3/4471/12'],
    ['Rechnung PT 118/26', 'PT 118/26'],
    ['Rechnungsnummer (bitte angeben): 41 2207 88316', '41 2207 88316'],
    ['Rechnungsnr. / Datum: 0815-26 / 11.02.2026', '0815-26'],
    ['Rechnung\nNummer: | SH26-93', 'SH26-93'],
    ['Rechnung vom 25.11.2026, Nr. 551207', '551207'],
    ['Belegnummer / Datum\n71002931 / 13.11.2026', '71002931'],
    ['Rechnungsnummer 26.03.1187', '26.03.1187'],
    ['Rechnung nach GOÄ Nr. 4412', '4412'],
    ['Rechnung zum Auftrag Nr. 4412', null],
    ['Laborrechnung Nr. 4412', '4412'],
    ['Laborrechnung Nr. 4412 | 402,00', null],
    ['Rechnung\n00123 Musterstadt', null],
    ['Rechnung 04.03.2026', null],
    ['Kundennummer 558213', null],
  ])('of %j is %j', (page, expectedNumber) => {
    expect(readBill(page).invoiceNumber).toBe(expectedNumber);
  });
});

describe('IBAN', () => {
  it.each([
    ['followed by a BIC', 'DE27 9918 7109 0530 9849 27 BIC TESTDEFF'],
    ['wrapped', 'auf das Konto DE27 9918 7109\n0530 9849 27.'],
    ['in the boxes of a payment slip', Array.from(IBAN).join('|')],
    ['after a donation account', `Spendenkonto ${OTHER_IBAN}\nKonto ${IBAN}`],
    [
      'after the debited account',
      `Einzug von Ihrem Konto ${OTHER_IBAN}\nIBAN ${IBAN}`,
    ],
    [
      'in the payment request',
      `Bank ${OTHER_IBAN}\n\nBitte überweisen Sie auf ${IBAN}`,
    ],
  ])('is found when %s', (_, page) => {
    expect(readBill(page).iban).toBe(IBAN);
  });

  it('is null with incorrect check digits', () => {
    expect(readBill('IBAN DE28991871090530984927').iban).toBeNull();
  });
});

describe('provider', () => {
  it.each([
    [
      'omits the address',
      'Löwen-Apotheke · Markt 1 · 00123 Musterstadt',
      'Löwen-Apotheke',
    ],
    ['uses the known spelling', 'Praxis Dr. med. Paul Haus', 'Dr. Haus'],
    [
      'is not the referring doctor',
      'Labor Nord\n\nEinsender: Dr. Haus',
      'Labor Nord',
    ],
    [
      'is the billing agency beside the doctor',
      'Dr. Tim Magen | Verrechnungsstelle Nord',
      'Verrechnungsstelle Nord',
    ],
    ['omits its label', 'Rechnungssteller: Labor Nord', 'Labor Nord'],
    ['is not a street', 'Klinikweg 12', null],
    ['is not the addressee', 'Frau\nDr. Erika Musterfrau', null],
  ])('%s', (_, page, expectedProvider) => {
    expect(readBill(page).provider).toBe(expectedProvider);
  });
});

describe('person on a bill addressed to Erika', () => {
  it.each([
    ['Rechnung', 'Erika'],
    ['Patient: Musterfrau, Lena', 'Lena'],
    ['Für die Behandlung von Lena berechne ich', 'Lena'],
    ['Lena Musterfrau, geb. 09.02.2024', 'Lena'],
    ['Behandelte Person | JOERG MUSTERFRAU', 'Jörg'],
    ['Patientin: Anna Lena Musterfrau', 'Anna Lena'],
    ['Praxis Dr. Lena Herz', 'Erika'],
    ['Patient: Max Musterfrau', null],
    ['Lena Musterfrau', null],
  ])('with %j is %j', (line, expectedProfileId) => {
    expect(readBill(`Erika Musterfrau\n\n${line}`).profileId).toBe(
      expectedProfileId,
    );
  });
});
