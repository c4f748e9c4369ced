import {
  PDFBool,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFString,
  type PDFDocument,
  type PDFObjectCopier,
} from '@cantoo/pdf-lib';
import {
  appendItems,
  ensureDictionary,
  findDictionary,
  listItems,
} from './dictionaries';
import { getElements, getEntry, getName } from './text/pdfObjects';

// The keys are those of ISO 32000-1, 12.7: AP is a stored appearance, DA the
// default appearance, DR the default resources and FT the field type.

const NEED_APPEARANCES = PDFName.of('NeedAppearances');
/** Text and choice fields, whose appearance a viewer generates from the value. */
const VARIABLE_TEXT_TYPES = ['Tx', 'Ch'];

/**
 * A PDF has one form, so this keeps the field names, font names and settings of
 * `sourceForm` from affecting the other documents in `output`.
 */
export function mergeForm(
  output: PDFDocument,
  sourceForm: PDFDict,
  copier: PDFObjectCopier,
): void {
  const outputForm = ensureDictionary(output.catalog, 'AcroForm');
  const formIndex = listItems(outputForm, 'Fields').length;

  // Fields with the same full name share one value, so each form gets its own root.
  const rootField = output.context.obj({
    T: PDFString.of(`form${formIndex}`),
    Kids: listItems(sourceForm, 'Fields').map(copier.copy),
    DA: getEntry(sourceForm, 'DA'),
    Q: getEntry(sourceForm, 'Q'),
  });
  const rootReference = output.context.register(rootField);
  for (const field of listFields(rootField, 'Kids')) {
    field.set(PDFName.of('Parent'), rootReference);
  }
  mergeFonts(outputForm, sourceForm, rootField, copier);
  mergeNeedAppearances(outputForm, sourceForm, rootField);
  appendItems(outputForm, 'Fields', [rootReference]);
}

function mergeFonts(
  outputForm: PDFDict,
  sourceForm: PDFDict,
  rootField: PDFDict,
  copier: PDFObjectCopier,
): void {
  const sourceFonts = findDictionary(findDictionary(sourceForm, 'DR'), 'Font');
  const outputFonts = ensureDictionary(
    ensureDictionary(outputForm, 'DR'),
    'Font',
  );
  for (const [sourceName, font] of sourceFonts?.entries() ?? []) {
    const outputName = outputFonts.has(sourceName)
      ? outputFonts.uniqueKey(sourceName.decodeText())
      : sourceName;
    outputFonts.set(outputName, copier.copy(font));
    if (outputName !== sourceName) {
      renameFont(rootField, sourceName, outputName);
    }
  }
}

/**
 * The flag makes viewers redraw every field of the file, which can blank those
 * of a form that does not set it. So it is kept only while all forms agree.
 */
function mergeNeedAppearances(
  outputForm: PDFDict,
  sourceForm: PDFDict,
  rootField: PDFDict,
): void {
  const earlierFields = listFields(outputForm, 'Fields');
  const isSetInSource = needsAppearances(sourceForm);
  if (earlierFields.length === 0) {
    outputForm.set(NEED_APPEARANCES, outputForm.context.obj(isSetInSource));
  } else if (isSetInSource !== needsAppearances(outputForm)) {
    outputForm.delete(NEED_APPEARANCES);
    for (const staleField of isSetInSource ? [rootField] : earlierFields) {
      removeTextAppearances(staleField);
    }
  }
}

/** Whether `form` declares its stored appearances missing or stale. */
function needsAppearances(form: PDFDict): boolean {
  return form.lookup(NEED_APPEARANCES) === PDFBool.True;
}

function listFields(parent: PDFDict, key: 'Fields' | 'Kids'): PDFDict[] {
  return getElements(getEntry(parent, key)).filter(
    field => field instanceof PDFDict,
  );
}

/** Edits the default appearance of `field` and its descendants. */
function renameFont(field: PDFDict, oldName: PDFName, newName: PDFName): void {
  const appearance = getEntry(field, 'DA');
  if (appearance instanceof PDFString || appearance instanceof PDFHexString) {
    const operators = appearance
      .decodeText()
      .replace(`${oldName.asString()} `, `${newName.asString()} `);
    field.set(PDFName.of('DA'), PDFString.of(operators));
  }
  for (const child of listFields(field, 'Kids')) {
    renameFont(child, oldName, newName);
  }
}

/** Viewers generate a missing appearance even without NeedAppearances. */
function removeTextAppearances(field: PDFDict, inheritedType = ''): void {
  const fieldType = getName(getEntry(field, 'FT')) ?? inheritedType;
  if (VARIABLE_TEXT_TYPES.includes(fieldType)) {
    field.delete(PDFName.of('AP'));
  }
  for (const child of listFields(field, 'Kids')) {
    removeTextAppearances(child, fieldType);
  }
}
