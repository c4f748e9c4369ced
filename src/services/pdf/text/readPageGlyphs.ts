import {
  type ContentStreamOperand,
  type ContentStreamOperation,
  mergeIntoTypedArray,
  parseContentStream,
  PDFArray,
  type PDFPage,
} from '@cantoo/pdf-lib';
import { createFontDecoder, type FontDecoder } from './fontDecoder';
import {
  createMatrix,
  IDENTITY_MATRIX,
  type Matrix,
  multiplyMatrices,
  translateMatrix,
} from './matrix';
import {
  decodeStream,
  getElements,
  getEntry,
  getName,
  getNumbers,
  type OptionalObject,
} from './pdfObjects';
import { createGlyph, type Glyph } from './glyph';

/** The parameters that the `q` operator saves and `Q` restores. */
interface GraphicsState {
  matrix: Matrix;
  decodeText: FontDecoder;
  fontSize: number;
  characterSpacing: number;
  wordSpacing: number;
  horizontalScale: number;
  leading: number;
}

interface Interpreter {
  resources: OptionalObject;
  state: GraphicsState;
  stateStack: GraphicsState[];
  textMatrix: Matrix;
  lineMatrix: Matrix;
  /** Shared between a page and its form XObjects. */
  page: {
    glyphs: Glyph[];
    decoders: Map<OptionalObject, FontDecoder>;
    formCount: number;
    byteCount: number;
  };
}

// These limits bound the time for one page, and end the recursion of cyclic forms.
const MAX_FORM_COUNT = 200;
const MAX_CONTENT_BYTE_COUNT = 1_000_000;

/**
 * Interprets the text operators of `page`. pdf-lib's `extractContents` is not
 * sufficient: it reports one position per text object and no widths, which
 * loses table columns, and it decodes every image.
 */
export function readPageGlyphs(page: PDFPage): Glyph[] {
  const interpreter: Interpreter = {
    resources: page.node.Resources(),
    state: {
      matrix: IDENTITY_MATRIX,
      decodeText: () => [],
      fontSize: 0,
      characterSpacing: 0,
      wordSpacing: 0,
      horizontalScale: 1,
      leading: 0,
    },
    stateStack: [],
    textMatrix: IDENTITY_MATRIX,
    lineMatrix: IDENTITY_MATRIX,
    page: { glyphs: [], decoders: new Map(), formCount: 0, byteCount: 0 },
  };
  const contents = page.node.Contents();
  runStreams(
    interpreter,
    contents instanceof PDFArray ? getElements(contents) : [contents],
  );
  return interpreter.page.glyphs;
}

function runStreams(interpreter: Interpreter, streams: OptionalObject[]): void {
  const parts = streams.flatMap(stream => [decodeStream(stream), '\n']);
  const byteCount = parts.reduce((sum, part) => sum + part.length, 0);
  if (interpreter.page.byteCount + byteCount > MAX_CONTENT_BYTE_COUNT) {
    return;
  }
  interpreter.page.byteCount += byteCount;
  for (const operation of parseContentStream(mergeIntoTypedArray(...parts))) {
    runOperation(interpreter, operation);
  }
}

function runOperation(
  interpreter: Interpreter,
  { name, args }: ContentStreamOperation,
): void {
  const { state } = interpreter;
  const numbers = args.filter(operand => typeof operand === 'number');
  const [first = 0, second = 0] = numbers;
  switch (name) {
    case 'q':
      interpreter.stateStack.push({ ...state });
      break;
    case 'Q':
      interpreter.state = interpreter.stateStack.pop() ?? state;
      break;
    case 'cm':
      state.matrix = multiplyMatrices(createMatrix(numbers), state.matrix);
      break;
    case 'Do':
      runForm(interpreter, getResource(interpreter, 'XObject', args[0]));
      break;
    case 'Tf':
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
    case 'BT':
    case 'Tm':
      interpreter.lineMatrix = createMatrix(numbers);
      startLine(interpreter, 0, 0);
      break;
    case 'TD':
      state.leading = -second;
      startLine(interpreter, first, second);
      break;
    case 'Td':
      startLine(interpreter, first, second);
      break;
    case 'T*':
    case "'":
      startLine(interpreter, 0, -state.leading);
      showText(interpreter, args[0]);
      break;
    case '"':
      state.wordSpacing = first;
      state.characterSpacing = second;
      runOperation(interpreter, { name: "'", args: args.slice(2) });
      break;
    case 'Tj':
    case 'TJ':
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

/** `operand` is a string, a kerning offset in 1/1000 em, or an array of both. */
function showText(
  interpreter: Interpreter,
  operand?: ContentStreamOperand,
): void {
  if (Array.isArray(operand)) {
    for (const element of operand) {
      showText(interpreter, element);
    }
  } else if (typeof operand === 'number') {
    advanceText(interpreter, (-operand / 1000) * interpreter.state.fontSize);
  } else if (
    typeof operand === 'object' &&
    'bytes' in operand &&
    operand.bytes instanceof Uint8Array
  ) {
    showString(interpreter, operand.bytes);
  }
}

function showString(interpreter: Interpreter, bytes: Uint8Array): void {
  const { page, state } = interpreter;
  const { fontSize, horizontalScale, characterSpacing, wordSpacing } = state;
  const fontMatrix = createMatrix([fontSize * horizontalScale, 0, 0, fontSize]);
  for (const { text, width, hasWordSpacing } of state.decodeText(bytes)) {
    const matrix = multiplyMatrices(interpreter.textMatrix, state.matrix);
    page.glyphs.push(
      createGlyph(text, width, multiplyMatrices(fontMatrix, matrix)),
    );
    const spacing = characterSpacing + (hasWordSpacing ? wordSpacing : 0);
    advanceText(interpreter, width * fontSize + spacing);
  }
}

function advanceText(interpreter: Interpreter, distance: number): void {
  const x = distance * interpreter.state.horizontalScale;
  interpreter.textMatrix = translateMatrix(interpreter.textMatrix, x, 0);
}
