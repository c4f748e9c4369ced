import { buildDocumentText } from '../../../../test/fixtures/buildDocumentText';
import { analyzeLayout } from '../layout';
import { findDueDate } from './dueDate';

function readDueDate(
  page: string,
  billDate: string | null = '2026-03-02',
): string | null {
  return findDueDate(analyzeLayout(buildDocumentText(page)), billDate);
}

describe('findDueDate', () => {
  it.each([
    'Zahlungsziel: 16.03.2026',
    'Zahlbar bis\n16.03.26',
    'Bitte überweisen Sie den Betrag bis zum\n16. März 2026.',
    'Den Ausgleich erbitten wir bis Montag, den 16.03.2026.',
    'Der Betrag wird am 16.03.2026 fällig.',
    'Zahlbar bis 09.03.2026 mit 2 % Skonto, bis 16.03.2026 ohne Abzug',
  ])('reads the printed date in %j', page => {
    expect(readDueDate(page)).toBe('2026-03-16');
  });

  it.each([
    ['Zahlbar innerhalb von 14 Tagen.', '2026-03-16'],
    ['Bitte überweisen Sie binnen 14\nTagen.', '2026-03-16'],
    ['Bitte zahlen Sie in den nächsten drei Wochen.', '2026-03-23'],
    ['Der Betrag ist innerhalb eines Monats zu zahlen.', '2026-04-02'],
    ['Zahlungsbedingungen: 8 Tage 3 % Skonto, 30 Tage netto', '2026-04-01'],
  ])('adds the term in %j to the bill date', (page, expectedDate) => {
    expect(readDueDate(page)).toBe(expectedDate);
  });

  it.each([
    'Der Betrag ist sofort fällig.',
    'Betrag erhalten. Garantie bis 02.03.2028.',
    'Betrag für die Zeit vom 01.03.2026 bis 31.03.2026',
    'Einwände gegen den Betrag bitte innerhalb von 14 Tagen.',
    'Ohne Zahlung geraten Sie 30 Tage nach Zugang in Verzug.',
    'Zahlbar bis 16.02.2026',
    'Die erste Rate zahlen Sie bis 16.03.2026.',
  ])('returns null for %j', page => {
    expect(readDueDate(page)).toBeNull();
  });

  it('returns null for a term without a bill date', () => {
    expect(readDueDate('Zahlbar innerhalb von 14 Tagen.', null)).toBeNull();
  });
});
