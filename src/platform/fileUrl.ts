const FILE_SCHEME = 'file://';
const DEFAULT_PDF_FILE_NAME = 'Beleg.pdf';

export function toFileUrl(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** react-native-fs accepts `file:` URLs but does not percent-decode them. */
export function toFilePath(fileUrl: string): string {
  return decodeURIComponent(fileUrl.slice(FILE_SCHEME.length));
}

/** Returns a default name when `url` ends in an id, as many `content:` URLs do. */
export function getPdfFileName(url: string): string {
  const encodedPath = url.replace(/[?#].*/, '');
  try {
    const match = /[^/:]+\.pdf$/i.exec(decodeURIComponent(encodedPath));
    return match?.[0] ?? DEFAULT_PDF_FILE_NAME;
  } catch {
    // Another app built `url`, so its percent-encoding can be malformed.
    return DEFAULT_PDF_FILE_NAME;
  }
}
