import {
  PDFArray,
  PDFBool,
  PDFDict,
  PDFName,
  PDFObjectCopier,
  PDFPage,
  PDFPageLeaf,
  PDFString,
  type PDFDocument,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { AppError } from '../../domain/errors';
import { loadPdf } from './loadPdf';
import { getEntry } from './text/pdfObjects';

/**
 * Adds all pages of `pdfBytes`. `PDFDocument.copyPages` would drop the form and
 * the layer settings, which decide how those pages look. One copier serves all
 * three, so that they keep referring to the same objects.
 */
export async function appendPdf(
  output: PDFDocument,
  pdfBytes: Uint8Array,
): Promise<void> {
  const source = await loadPdf(pdfBytes);
  const copier = PDFObjectCopier.for(source.context, output.context);
  for (const sourcePage of source.getPages()) {
    const pageReference = copier.copy(sourcePage.ref);
    const pageNode = output.context.lookup(pageReference);
    if (!(pageNode instanceof PDFPageLeaf)) {
      throw new AppError(
        'pdf_damaged',
        `Object ${sourcePage.ref.tag} is not a page`,
      );
    }
    output.addPage(PDFPage.of(pageNode, pageReference, output));
  }

  const form = findDictionary(source.catalog, 'AcroForm');
  if (form) {
    mergeForm(output, form, copier);
  }
  const layers = findDictionary(source.catalog, 'OCProperties');
  if (layers) {
    mergeLayers(output, copier.copy(layers));
  }
}

function mergeForm(
  output: PDFDocument,
  sourceForm: PDFDict,
  copier: PDFObjectCopier,
): void {
  const { context, catalog } = output;
  const outputForm = ensureDictionary(catalog, 'AcroForm');

  // Fields with the same full name share one value, so each form gets its own root.
  const fields = listItems(sourceForm, 'Fields').map(copier.copy);
  const rootField = context.obj({
    T: PDFString.of(`form${listItems(outputForm, 'Fields').length}`),
    Kids: fields,
    // The fields inherit the form's default appearance and alignment.
    DA: getEntry(sourceForm, 'DA'),
    Q: getEntry(sourceForm, 'Q'),
  });
  const rootReference = context.register(rootField);
  for (const field of fields.map(reference => context.lookup(reference))) {
    if (field instanceof PDFDict) {
      field.set(PDFName.of('Parent'), rootReference);
    }
  }
  appendItems(outputForm, 'Fields', [rootReference]);

  const sourceFonts = findDictionary(findDictionary(sourceForm, 'DR'), 'Font');
  const outputFonts = ensureDictionary(
    ensureDictionary(outputForm, 'DR'),
    'Font',
  );
  for (const [fontName, font] of sourceFonts?.entries() ?? []) {
    if (!outputFonts.has(fontName)) {
      outputFonts.set(fontName, copier.copy(font));
    }
  }
  if (getEntry(sourceForm, 'NeedAppearances') === PDFBool.True) {
    outputForm.set(PDFName.of('NeedAppearances'), PDFBool.True);
  }
}

/** `layers` is an `OCProperties` dictionary that is already copied to `output`. */
function mergeLayers(output: PDFDocument, layers: PDFDict): void {
  const groups = listItems(layers, 'OCGs');
  const defaults = findDictionary(layers, 'D');
  const hiddenGroups =
    getEntry(defaults, 'BaseState') === PDFName.of('OFF')
      ? groups.filter(group => !listItems(defaults, 'ON').includes(group))
      : listItems(defaults, 'OFF');

  const outputLayers = ensureDictionary(output.catalog, 'OCProperties');
  const outputDefaults = ensureDictionary(outputLayers, 'D');
  appendItems(outputLayers, 'OCGs', groups);
  appendItems(outputDefaults, 'OFF', hiddenGroups);
  appendItems(outputDefaults, 'AS', listItems(defaults, 'AS'));
  appendItems(outputDefaults, 'Order', listItems(defaults, 'Order'));
}

function findDictionary(
  parent: PDFDict | undefined,
  key: string,
): PDFDict | undefined {
  const value = getEntry(parent, key);
  return value instanceof PDFDict ? value : undefined;
}

function ensureDictionary(parent: PDFDict, key: string): PDFDict {
  const dictionary = findDictionary(parent, key) ?? parent.context.obj({});
  parent.set(PDFName.of(key), dictionary);
  return dictionary;
}

function listItems(parent: PDFDict | undefined, key: string): PDFObject[] {
  const value = getEntry(parent, key);
  return value instanceof PDFArray ? value.asArray() : [];
}

function appendItems(parent: PDFDict, key: string, items: PDFObject[]): void {
  parent.set(
    PDFName.of(key),
    parent.context.obj([...listItems(parent, key), ...items]),
  );
}
