import expectedBills from '../../../test/fixtures/bills/expected.json';
import { buildCandidateBill } from '../../../test/fixtures/buildCandidateBill';
import expectedNotices from '../../../test/fixtures/notices/expected.json';
import { readFixture } from '../../../test/fixtures/readFixture';
import { extractBill } from '../../domain/extraction/extractBill';
import {
  type CandidateBill,
  extractNotice,
} from '../../domain/extraction/extractNotice';
import { sumCents } from '../../domain/money';
import { readPdfText } from './readPdfText';

interface ExpectedItem {
  patientName: string;
  billDate: string;
  claimedCents: number;
  reimbursedCents: number;
}

const OTHER_BILL_COUNT = 20;
const PROFILES = [
  'Erika',
  'Martin',
  'Lena',
  'Paul',
  'Sabine',
  'Gerda',
  'Thomas',
].map(name => ({ id: name, name }));

function getFirstName(name: string): string {
  return name.replace(/ .*/, '');
}

/** The other bills come first and reuse the amounts that the notice prints. */
function buildCandidateBills(items: ExpectedItem[]): CandidateBill[] {
  const printedCents = items.flatMap(item => [
    item.claimedCents,
    item.reimbursedCents,
  ]);
  const otherBills = Array.from({ length: OTHER_BILL_COUNT }, (_, index) =>
    buildCandidateBill({
      billId: `other-${index}`,
      billDate: '2026-01-02',
      amountCents: printedCents[index] ?? 1000 * index,
    }),
  );
  const answeredBills = items.map((item, index) =>
    buildCandidateBill({
      billId: `bill-${index}`,
      profileName: getFirstName(item.patientName),
      billDate: item.billDate,
      amountCents: item.claimedCents,
    }),
  );
  return [...otherBills, ...answeredBills];
}

describe('fixture documents', () => {
  it.each(Object.entries(expectedBills))(
    'reads every field of the bill %s',
    async (fileName, { patientName, ...expectedFields }) => {
      const text = await readPdfText(readFixture(`bills/${fileName}`));

      const bill = extractBill(text, {
        profiles: PROFILES,
        knownProviders: [],
      });

      expect(bill).toEqual({
        ...expectedFields,
        profileId: patientName === null ? null : getFirstName(patientName),
      });
    },
  );

  it.each(Object.entries(expectedNotices))(
    'matches the notice %s among twenty other bills',
    async (fileName, { items, ...expectedFields }) => {
      const text = await readPdfText(readFixture(`notices/${fileName}`));

      const notice = extractNotice(text, buildCandidateBills(items));

      const deductibleWithheldCents = sumCents(
        notice.withholdings,
        withholding => withholding.amountCents,
      );
      expect({ ...notice, deductibleWithheldCents }).toMatchObject({
        ...expectedFields,
        items: items.map(({ claimedCents, reimbursedCents }, index) => ({
          billId: `bill-${index}`,
          claimedCents,
          reimbursedCents,
        })),
      });
    },
  );
});
