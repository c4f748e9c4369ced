import { getPdfFileName, toFilePath, toFileUrl } from './fileUrl';

const PATH = '/cache/Müller #1 70%.pdf';
const FILE_URL = 'file:///cache/M%C3%BCller%20%231%2070%25.pdf';

describe('toFileUrl', () => {
  it('percent-encodes each path segment', () => {
    expect(toFileUrl(PATH)).toBe(FILE_URL);
  });
});

describe('toFilePath', () => {
  it('percent-decodes the path', () => {
    expect(toFilePath(FILE_URL)).toBe(PATH);
  });
});

describe('getPdfFileName', () => {
  it.each([
    [FILE_URL, 'Müller #1 70%.pdf'],
    ['content://files/document/primary%3ADownload%2FArzt.PDF', 'Arzt.PDF'],
    ['content://files/document/primary%3AArzt.pdf', 'Arzt.pdf'],
    ['content://mail/Bescheid.pdf?account=1', 'Bescheid.pdf'],
  ])('reads the name in %s', (url, expectedFileName) => {
    expect(getPdfFileName(url)).toBe(expectedFileName);
  });

  it.each(['content://mail/attachments/42', 'content://mail/70%.pdf'])(
    'returns the default name for %s',
    url => {
      expect(getPdfFileName(url)).toBe('Beleg.pdf');
    },
  );
});
