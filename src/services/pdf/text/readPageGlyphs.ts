import {
  type ContentStreamOperand,
  type ContentStreamOperation,
  mergeIntoTypedArray,
  parseContentStream,
  PDFArray,
  type PDFPage,
} from '@cantoo/pdf-lib';
import { createFontDecoder } from './fontDecoder';
import type { Glyph } from './glyph';
import { createInterpreter, type Interpreter } from './interpreter';
import { createMatrix, multiplyMatrices, translateMatrix } from './matrix';
import {
  decodeStream,
  getElements,
  getEntry,
  getName,
  getNumbers,
  type OptionalObject,
} from './pdfObjects';
import { showText } from './showText';

// These limits bound the time for one page, and end the recursion of cyclic forms.
const MAX_FORM_COUNT = 200;
const MAX_CONTENT_BYTE_COUNT = 500_000;

/**
 * Interprets the text operators of `page`. pdf-lib's `extractContents` is not
 * sufficient: it reports one position per text object and no widths, which
 * loses table columns, and it decodes every image.
 */
export function readPageGlyphs(page: PDFPage): Glyph[] {
  const interpreter = createInterpreter(page.node.Resources());
  const contents = page.node.Contents();
  runStreams(
    interpreter,
    contents instanceof PDFArray ? getElements(contents) : [contents],
  );
  return interpreter.page.glyphs;
}

function runStreams(interpreter: Interpreter, streams: OptionalObject[]): void {
  const { page } = interpreter;
  const parts = streams.flatMap(stream => {
    const bytes = decodeStream(stream, MAX_CONTENT_BYTE_COUNT - page.byteCount);
    page.byteCount += bytes.length;
    return [bytes, '\n'];
  });
  for (const operation of parseContentStream(mergeIntoTypedArray(...parts))) {
    runOperation(interpreter, operation);
  }
}

/** Applies one operator of ISO 32000-1, sections 8.4.4, 8.10, 9.3 and 9.4. */
function runOperation(
  interpreter: Interpreter,
  { name, args }: ContentStreamOperation,
): void {
  const { state } = interpreter;
  const numbers = args.filter(operand => typeof operand === 'number');
  const [first = 0, second = 0] = numbers;
  switch (name) {
    case 'q': // save the graphics state
      interpreter.stateStack.push({ ...state });
      break;
    case 'Q': // restore it
      interpreter.state = interpreter.stateStack.pop() ?? state;
      break;
    case 'cm': // transform the coordinates
      state.matrix = multiplyMatrices(createMatrix(numbers), state.matrix);
      break;
    case 'Do': // paint an XObject
      runForm(interpreter, getResource(interpreter, 'XObject', args[0]));
      break;
    case 'Tf': // set the font
      selectFont(interpreter, getResource(interpreter, 'Font', args[0]));
      state.fontSize = first;
      break;
    case 'Tc':
      state.characterSpacing = first;
      break;
    case 'Tw':
      state.wordSpacing = first;
      break;
    case 'Tz':
      state.horizontalScale = first / 100;
      break;
    case 'TL':
      state.leading = first;
      break;
    case 'BT': // begin text, with no operands and so the identity matrix
    case 'Tm': // set the text matrix
      interpreter.lineMatrix = createMatrix(numbers);
      startLine(interpreter, 0, 0);
      break;
    case 'TD': // move to a new line and set the leading
      state.leading = -second;
      startLine(interpreter, first, second);
      break;
    case 'Td': // move to a new line
      startLine(interpreter, first, second);
      break;
    case 'T*': // next line
    case "'": // next line and show a string
      startLine(interpreter, 0, -state.leading);
      showText(interpreter, args[0]);
      break;
    case '"': // the same, with spacing
      state.wordSpacing = first;
      state.characterSpacing = second;
      runOperation(interpreter, { name: "'", args: args.slice(2) });
      break;
    case 'Tj': // show a string
    case 'TJ': // show strings with kerning
      showText(interpreter, args[0]);
      break;
  }
}

function getResource(
  { resources }: Interpreter,
  category: 'Font' | 'XObject',
  operand?: ContentStreamOperand,
): OptionalObject {
  const name =
    typeof operand === 'object' && 'value' in operand && operand.value;
  return typeof name === 'string'
    ? getEntry(getEntry(resources, category), name)
    : undefined;
}

function selectFont({ page, state }: Interpreter, font: OptionalObject): void {
  state.decodeText = page.decoders.get(font) ?? createFontDecoder(font);
  page.decoders.set(font, state.decodeText);
}

function runForm(interpreter: Interpreter, form: OptionalObject): void {
  const { page, state } = interpreter;
  const isForm = getName(getEntry(form, 'Subtype')) === 'Form';
  if (!isForm || page.formCount >= MAX_FORM_COUNT) {
    return;
  }
  page.formCount += 1;
  const formMatrix = createMatrix(getNumbers(getEntry(form, 'Matrix')));
  const formInterpreter = {
    ...interpreter,
    resources: getEntry(form, 'Resources') ?? interpreter.resources,
    state: { ...state, matrix: multiplyMatrices(formMatrix, state.matrix) },
    stateStack: [],
  };
  runStreams(formInterpreter, [form]);
}

function startLine(interpreter: Interpreter, x: number, y: number): void {
  interpreter.lineMatrix = translateMatrix(interpreter.lineMatrix, x, y);
  interpreter.textMatrix = interpreter.lineMatrix;
}
