import type { BillCategory } from '../../src/domain/records/bill';
import type { ProfileInput } from '../../src/domain/records/profile';

// A fictional household. Each date is a number of days before today.

export type DemoPerson = 'Anna' | 'Jonas' | 'Mia';

export interface DemoBill {
  daysAgo: number;
  person: DemoPerson;
  provider: keyof typeof PROVIDER_CATEGORIES;
  cents: number;
  dueInDays?: number;
  isDocumentMissing?: boolean;
  /** What the benefits office paid less than expected, and why. */
  reduction?: { cents: number; reason: string; isAccepted?: boolean };
}

interface DemoAnswer {
  daysAgo: number;
  withheldCents?: number;
}

export interface DemoSubmission {
  /** Absent for bills that are not submitted yet. */
  daysAgo?: number;
  answers?: { benefits?: DemoAnswer; insurer?: DemoAnswer };
  bills: DemoBill[];
}

export const DEMO_PROFILES: (Pick<ProfileInput, 'relation' | 'benefitRate'> & {
  name: DemoPerson;
})[] = [
  { name: 'Anna', relation: 'self', benefitRate: 70 },
  { name: 'Jonas', relation: 'spouse', benefitRate: 70 },
  { name: 'Mia', relation: 'child', benefitRate: 80 },
];

export const PROVIDER_CATEGORIES = {
  'Hausarztpraxis Nord': 'doctor',
  'Kinderarztpraxis Süd': 'doctor',
  'Labor Dr. Winter': 'doctor',
  'Löwen-Apotheke': 'pharmacy',
  'Optik Seeberg': 'aids',
  'Physio am Park': 'other',
  'Radiologie am Markt': 'hospital',
  'Zahnarztpraxis am Ring': 'dentist',
} satisfies Record<string, BillCategory>;

// prettier-ignore
export const DEMO_SUBMISSIONS: DemoSubmission[] = [
  {
    bills: [
      { daysAgo: 2, person: 'Mia', provider: 'Kinderarztpraxis Süd', cents: 14_235, dueInDays: 12 },
      { daysAgo: 4, person: 'Anna', provider: 'Physio am Park', cents: 19_800 },
      { daysAgo: 19, person: 'Anna', provider: 'Löwen-Apotheke', cents: 3_449, isDocumentMissing: true },
    ],
  },
  {
    daysAgo: 3,
    bills: [
      { daysAgo: 6, person: 'Jonas', provider: 'Optik Seeberg', cents: 31_265 },
      { daysAgo: 7, person: 'Anna', provider: 'Labor Dr. Winter', cents: 16_412 },
    ],
  },
  {
    daysAgo: 33,
    answers: { benefits: { daysAgo: 11, withheldCents: 5_000 } },
    bills: [
      { daysAgo: 40, person: 'Anna', provider: 'Zahnarztpraxis am Ring', cents: 28_700,
        reduction: { cents: 4_200, reason: 'Material nur anteilig beihilfefähig' } },
      { daysAgo: 52, person: 'Mia', provider: 'Löwen-Apotheke', cents: 8_876 },
      { daysAgo: 60, person: 'Jonas', provider: 'Hausarztpraxis Nord', cents: 9_300 },
    ],
  },
  {
    daysAgo: 41,
    answers: { insurer: { daysAgo: 27 } },
    bills: [
      { daysAgo: 48, person: 'Anna', provider: 'Radiologie am Markt', cents: 61_600 },
    ],
  },
  {
    daysAgo: 120,
    answers: { benefits: { daysAgo: 92, withheldCents: 7_000 }, insurer: { daysAgo: 108 } },
    bills: [
      { daysAgo: 126, person: 'Mia', provider: 'Zahnarztpraxis am Ring', cents: 48_730 },
      { daysAgo: 141, person: 'Anna', provider: 'Physio am Park', cents: 19_800,
        reduction: { cents: 1_890, reason: 'Höchstbetrag überschritten', isAccepted: true } },
      { daysAgo: 155, person: 'Jonas', provider: 'Zahnarztpraxis am Ring', cents: 13_654 },
      { daysAgo: 170, person: 'Anna', provider: 'Hausarztpraxis Nord', cents: 7_843 },
    ],
  },
  {
    daysAgo: 230,
    answers: { benefits: { daysAgo: 205 }, insurer: { daysAgo: 219 } },
    bills: [
      { daysAgo: 236, person: 'Mia', provider: 'Kinderarztpraxis Süd', cents: 21_176 },
      { daysAgo: 238, person: 'Mia', provider: 'Löwen-Apotheke', cents: 2_795 },
      { daysAgo: 262, person: 'Anna', provider: 'Zahnarztpraxis am Ring', cents: 118_420 },
      { daysAgo: 281, person: 'Jonas', provider: 'Labor Dr. Winter', cents: 11_208 },
    ],
  },
  {
    daysAgo: 335,
    answers: { insurer: { daysAgo: 320 } },
    bills: [
      { daysAgo: 341, person: 'Mia', provider: 'Optik Seeberg', cents: 12_025 },
    ],
  },
];
