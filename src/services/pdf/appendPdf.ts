import {
  PDFName,
  PDFObjectCopier,
  PDFPage,
  PDFPageLeaf,
  type PDFDict,
  type PDFDocument,
} from '@cantoo/pdf-lib';
import { AppError } from '../../domain/errors';
import {
  appendItems,
  ensureDictionary,
  findDictionary,
  listItems,
} from './dictionaries';
import { loadPdf } from './loadPdf';
import { mergeForm } from './mergeForm';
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
