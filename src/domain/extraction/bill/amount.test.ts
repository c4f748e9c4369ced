import { buildDocumentText } from '../../../../test/fixtures/buildDocumentText';
import { analyzeLayout } from '../layout';
import { findBillAmount } from './amount';

function readAmount(...pages: string[]): number | null {
  return findBillAmount(analyzeLayout(buildDocumentText(...pages)));
}

describe('findBillAmount', () => {
  it.each([
    ['1.234,56 €', 123_456],
    ['EUR 1 234,56', 123_456],
    ['1,234.56', 123_456],
    ['95,- €', 9500],
    ['180 Euro', 18_000],
    ['*****53,62', 5362],
  ])('parses the format %s', (text, expectedCents) => {
    expect(readAmount(`Rechnungsbetrag | ${text}`)).toBe(expectedCents);
  });

  it.each([
    ['a label above the value', 'Zu zahlen\n75,00 €'],
    ['dot leaders', 'Endsumme ........ 75,00'],
    [
      'a tax remark',
      'Summe netto | 63,03\nGesamtbetrag inkl. 19 % MwSt. | 75,00',
    ],
    [
      'a payment request',
      'Bitte überweisen Sie den Betrag von\n75,00 € auf unser Konto.',
    ],
    ['a sentence without a label', 'Ich stelle Ihnen 75 Euro in Rechnung.'],
    ['an unlabelled column sum', 'Massage | 50,00\nFango | 25,00\n| 75,00'],
    [
      'a reduction',
      'Gesamtbetrag | 100,00\nMinderung § 6a | 25,00\nVerbleiben | 75,00',
    ],
    ['a surcharge', 'Summe | 70,00\nAuslagen | 5,00\nErgibt | 75,00'],
    ['section totals', 'Summe | 50,00\nSumme | 25,00\nSumme | 75,00'],
    [
      'a care insurance share',
      'Gesamtbetrag | 175,00\nAnteil Pflegekasse | 100,00\nIhr Eigenanteil | 75,00',
    ],
    [
      'a down payment',
      'Gesamtpreis | 75,00\nAnzahlung | 30,00\nNoch zu zahlen | 45,00',
    ],
    [
      'arrears',
      'Rechnungsbetrag | 75,00\nMahngebühr | 2,50\nZu zahlen | 77,50',
    ],
    ['a settled balance', 'Endpreis | 75,00\nNoch zu zahlen | 0,00'],
    [
      'a partial payment',
      'Gesamtbetrag | 75,00\nBezahlt | 25,00\nZu zahlen | 50,00',
    ],
    [
      'an estimated own share',
      'Gesamtbetrag | 75,00\nVoraussichtlicher Zuschuss | 50,00\nEigenanteil | 25,00',
    ],
    [
      'an instalment offer',
      'Gesamt | 75,00\nBei Ratenzahlung beträgt der Gesamtbetrag 81,00 €',
    ],
    ['net, tax and gross columns', 'Summe | 63,03 | 11,97 | 75,00'],
    [
      'an unknown payment label',
      'Gesamthonorar | 75,00\nVorab | 25,00\nRestforderung | 50,00',
    ],
    [
      'a direct payment by the insurer',
      'Gesamtbetrag | 150,00\nKostenübernahme | -75,00\nSelbstzahleranteil | 75,00',
    ],
    ['the tax amount in its label', 'Summe inkl. MwSt. (11,97 €) | 75,00'],
    [
      'earlier partial bills',
      'Betrag dieser Rechnung | 75,00\nBisher berechnet | 200,00',
    ],
    ['cash tendered', 'Total | 75,00\nGegeben | 100,00\nRückgeld | 25,00'],
  ])('finds the total with %s', (_, page) => {
    expect(readAmount(page)).toBe(7500);
  });

  it('skips a sum that is carried over to the next page', () => {
    expect(readAmount('Summe | 40,00', 'Übertrag | 40,00\nSumme | 75,00')).toBe(
      7500,
    );
  });

  it.each([
    ['conflicting totals', 'Rechnungsbetrag | 75,00\nRechnungsbetrag | 80,00'],
    ['only a subtotal', 'Zwischensumme | 75,00'],
    [
      'only the balance after a down payment',
      'Anzahlung | 30,00\nNoch zu zahlen | 45,00',
    ],
    ['only a column title', 'Ziffer | Leistung | Gesamt\n1 | Beratung | 10,72'],
    ['an undecodable digit', 'Rechnungsbetrag | \uFFFD75,00'],
  ])('returns null for %s', (_, page) => {
    expect(readAmount(page)).toBeNull();
  });
});
