import { buildFileName } from './fileName';

describe('buildFileName', () => {
  it.each([
    ['Dr. Şahin-Łukasz', 'PKV-Dr-Şahin-Łukasz.pdf'],
    ['../../a\\b:c?%20', 'PKV-a-b-c-20.pdf'],
    ['🦷', 'PKV.pdf'],
    [null, 'PKV.pdf'],
    ['a'.repeat(80), `PKV-${'a'.repeat(40)}.pdf`],
  ])('turns the segment %j into %s', (segment, expectedName) => {
    expect(buildFileName(['PKV', segment], 'pdf')).toBe(expectedName);
  });
});
