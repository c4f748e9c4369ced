import {
  PDFBool,
  PDFDict,
  PDFDocument,
  PDFName,
  StandardFonts,
} from '@cantoo/pdf-lib';
import { parsePdf } from '../../../test/export/parsePdf';
import { createPdfWriter } from './pdfWriter';

const NEED_APPEARANCES = PDFName.of('NeedAppearances');

/** One text field "patient" with a stored appearance, in the font resource "F1". */
async function buildFormPdf({
  value = 'Anna',
  fontName = StandardFonts.Helvetica,
  needsAppearances = false,
} = {}): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const form = pdf.getForm();
  const field = form.createTextField('patient');
  field.setText(value);
  field.addToPage(pdf.addPage());
  field.acroField.setDefaultAppearance('/F1 12 Tf');
  const font = await pdf.embedFont(fontName);
  form.acroForm.dict.set(
    PDFName.of('DR'),
    pdf.context.obj({ Font: { F1: font.ref } }),
  );
  form.acroForm.dict.set(NEED_APPEARANCES, pdf.context.obj(needsAppearances));
  return pdf.save({ updateFieldAppearances: false });
}

async function mergeForms(
  ...forms: Parameters<typeof buildFormPdf>[0][]
): Promise<Uint8Array> {
  const writer = await createPdfWriter();
  for (const form of forms) {
    await writer.appendDocument('pdf', await buildFormPdf(form));
  }
  return writer.saveBytes();
}

async function loadForm(bytes: Uint8Array) {
  return (await PDFDocument.load(bytes)).getForm();
}

it('keeps the values of two fields with the same name', async () => {
  const bytes = await mergeForms({ value: 'Anna' }, { value: 'Mia' });

  expect(parsePdf(bytes).pages.flatMap(page => page.fields)).toEqual([
    { fieldName: 'form0.patient', fieldValue: 'Anna' },
    { fieldName: 'form1.patient', fieldValue: 'Mia' },
  ]);
});

it('keeps the font of a field when an earlier form uses its resource name', async () => {
  const form = await loadForm(
    await mergeForms(
      { fontName: StandardFonts.ZapfDingbats },
      { fontName: StandardFonts.Courier },
    ),
  );

  const appearance = form
    .getField('form1.patient')
    .acroField.getDefaultAppearance();
  const resourceName = appearance?.match(/\/(\S+)/)?.[1] ?? '';
  const font = form.acroForm.dict
    .lookup(PDFName.of('DR'), PDFDict)
    .lookup(PDFName.of('Font'), PDFDict)
    .lookup(PDFName.of(resourceName), PDFDict);
  expect(font.get(PDFName.of('BaseFont'))).toBe(PDFName.of('Courier'));
});

it.each([
  [true, true, true],
  [true, false, false],
  [false, true, false],
])(
  'merges NeedAppearances %s and %s to %s',
  async (isSetInFirst, isSetInSecond, isExpected) => {
    const form = await loadForm(
      await mergeForms(
        { needsAppearances: isSetInFirst },
        { needsAppearances: isSetInSecond },
      ),
    );

    expect(form.acroForm.dict.get(NEED_APPEARANCES) === PDFBool.True).toBe(
      isExpected,
    );
  },
);

it.each([
  [true, true, []],
  [true, false, ['form0.patient']],
  [false, true, ['form1.patient']],
])(
  'with NeedAppearances %s and %s, removes the appearances of %j',
  async (isSetInFirst, isSetInSecond, expectedNames) => {
    const form = await loadForm(
      await mergeForms(
        { needsAppearances: isSetInFirst },
        { needsAppearances: isSetInSecond },
      ),
    );

    const fieldsWithoutAppearance = form
      .getFields()
      .filter(field => field.needsAppearancesUpdate());
    expect(fieldsWithoutAppearance.map(field => field.getName())).toEqual(
      expectedNames,
    );
  },
);
