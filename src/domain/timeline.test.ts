import { buildBill } from '../../test/builders';
import { listTimelineEvents } from './timeline';

function listKinds(overrides: Parameters<typeof buildBill>[0]): string[] {
  return listTimelineEvents(buildBill({ insurerRate: 0, ...overrides })).map(
    event => event.kind,
  );
}

it('lists the events of both payers by date', () => {
  const bill = buildBill({
    paidDate: '2026-10-20',
    benefits: { submittedDate: '2026-10-05' },
    insurer: { submittedDate: '2026-10-03' },
    items: [
      {
        payer: 'insurer',
        noticeId: 'notice-2',
        noticeDate: '2026-10-15',
        reimbursedCents: 3_000,
      },
      { noticeDate: '2026-11-12', reimbursedCents: 7_000 },
    ],
  });

  expect(listTimelineEvents(bill)).toMatchObject([
    { date: '2026-10-01', kind: 'billed' },
    { date: '2026-10-03', kind: 'submitted', payer: 'insurer' },
    { date: '2026-10-05', kind: 'submitted', payer: 'benefits' },
    { date: '2026-10-15', kind: 'answered', payer: 'insurer' },
    { date: '2026-10-20', kind: 'paid' },
    { date: '2026-11-12', kind: 'answered', payer: 'benefits' },
    { date: '2026-11-12', kind: 'settled' },
  ]);
});

it('sums the items of one notice into one answer', () => {
  const bill = buildBill({
    items: [{ reimbursedCents: 4_200 }, { reimbursedCents: 2_800 }],
  });

  expect(listTimelineEvents(bill)).toMatchObject([
    { kind: 'billed' },
    { kind: 'answered', reimbursedCents: 7_000 },
  ]);
});

it('settles a bill when its discrepancy is accepted', () => {
  const kinds = listKinds({
    items: [{ reimbursedCents: 6_000 }],
    benefits: { objectedDate: '2026-11-15', acceptedDate: '2026-11-20' },
  });

  expect(kinds).toEqual([
    'billed',
    'answered',
    'objected',
    'accepted',
    'settled',
  ]);
});

it.each([
  ['is not submitted', {}],
  ['awaits an answer', { benefits: { submittedDate: '2026-10-05' } }],
  ['has an open discrepancy', { items: [{ reimbursedCents: 6_000 }] }],
  ['is unpaid', { dueDate: '2026-12-01', items: [{ reimbursedCents: 7_000 }] }],
])('does not settle a bill that %s', (_, overrides) => {
  expect(listKinds(overrides)).not.toContain('settled');
});
