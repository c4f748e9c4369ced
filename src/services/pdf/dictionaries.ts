import { PDFArray, PDFDict, PDFName, type PDFObject } from '@cantoo/pdf-lib';
import { getEntry } from './text/pdfObjects';

export function findDictionary(
  parent: PDFDict | undefined,
  key: string,
): PDFDict | undefined {
  const value = getEntry(parent, key);
  return value instanceof PDFDict ? value : undefined;
}

export function ensureDictionary(parent: PDFDict, key: string): PDFDict {
  const dictionary = findDictionary(parent, key) ?? parent.context.obj({});
  parent.set(PDFName.of(key), dictionary);
  return dictionary;
}

/** Leaves the references in the array at `key` unresolved. */
export function listItems(
  parent: PDFDict | undefined,
  key: string,
): PDFObject[] {
  const value = getEntry(parent, key);
  return value instanceof PDFArray ? value.asArray() : [];
}

export function appendItems(
  parent: PDFDict,
  key: string,
  items: PDFObject[],
): void {
  parent.set(
    PDFName.of(key),
    parent.context.obj([...listItems(parent, key), ...items]),
  );
}
