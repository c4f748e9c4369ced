import { wrapText } from './wrapText';

describe('wrapText', () => {
  it.each([
    ['Praxis', ['Praxis']],
    ['Praxis am Ring', ['Praxis am', 'Ring']],
    ['Müller-Schmidt', ['Müller-', 'Schmidt']],
    ['Gemeinschaftspraxis', ['Gemeinscha', 'ftspraxis']],
  ])('wraps %j at 10 characters', (text, expectedLines) => {
    expect(wrapText(text, 10, line => line.length)).toEqual(expectedLines);
  });
});
