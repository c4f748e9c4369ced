import { createJoinLink, encodeJoinCode, parseJoinCode } from './joinCode';

const CODE = '7KQ2M9XD4TFAR6WB1HZC8NPE30GJ';

it('encodes all byte values as 32 equally frequent characters', () => {
  const text = encodeJoinCode(
    Uint8Array.from({ length: 256 }, (_, index) => index),
  );

  expect(new Set(text).size).toBe(32);
  expect(text).toBe(text.slice(0, 32).repeat(8));
});

it('groups the code in a join link', () => {
  expect(createJoinLink(CODE)).toBe(
    'belegklar://join/7KQ2-M9XD-4TFA-R6WB-1HZC-8NPE-30GJ',
  );
});

it.each([
  ['lower case', CODE.toLowerCase()],
  ['spaces and dashes', ' 7KQ2 M9XD–4TFA-R6WB\n1HZC 8NPE 30GJ '],
  ['letters that resemble digits', '7KQ2M9XD4TFAR6WBlHZC8NPE3OGJ'],
  ['a link', createJoinLink(CODE)],
  [
    'a pasted message',
    `Invitation: ${createJoinLink(CODE)}\n\nValid for 24 hours.`,
  ],
])('parses %s', (_, text) => {
  expect(parseJoinCode(text)).toBe(CODE);
});

it.each([
  '',
  CODE.slice(1),
  `${CODE}7`,
  `U${CODE.slice(1)}`,
  'belegklar://join/',
])('rejects "%s"', text => {
  expect(parseJoinCode(text)).toBeUndefined();
});
