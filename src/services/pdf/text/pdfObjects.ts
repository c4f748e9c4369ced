import {
  decodePDFRawStream,
  PDFArray,
  PDFDict,
  PDFName,
  PDFNumber,
  type PDFObject,
  PDFRawStream,
} from '@cantoo/pdf-lib';

// Unlike pdf-lib's typed lookups, these accessors never throw on a type mismatch.

export type OptionalObject = PDFObject | undefined;

/** Resolves `key` in a dictionary or in the dictionary of a stream. */
export function getEntry(object: OptionalObject, key: string): OptionalObject {
  const dictionary = object instanceof PDFRawStream ? object.dict : object;
  return dictionary instanceof PDFDict
    ? dictionary.lookup(PDFName.of(key))
    : undefined;
}

export function getElements(object: OptionalObject): OptionalObject[] {
  return object instanceof PDFArray
    ? object.asArray().map((_, index) => object.lookup(index))
    : [];
}

export function getName(object: OptionalObject): string | undefined {
  return object instanceof PDFName ? object.decodeText() : undefined;
}

export function getNumber(object: OptionalObject): number | undefined {
  return object instanceof PDFNumber ? object.asNumber() : undefined;
}

export function getNumbers(object: OptionalObject): number[] {
  return getElements(object).map(element => getNumber(element) ?? 0);
}

/**
 * Returns no bytes for a stream that exceeds `maxByteCount`, without inflating
 * the rest of it.
 */
export function decodeStream(
  object: OptionalObject,
  maxByteCount: number,
): Uint8Array {
  if (!(object instanceof PDFRawStream)) {
    return new Uint8Array();
  }
  const bytes = decodePDFRawStream(object).getBytes(maxByteCount + 1);
  return bytes.length > maxByteCount ? new Uint8Array() : new Uint8Array(bytes);
}
