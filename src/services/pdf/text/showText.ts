import type { ContentStreamOperand } from '@cantoo/pdf-lib';
import { getTextOrigin } from './glyph';
import type { Interpreter } from './interpreter';
import { createMatrix, multiplyMatrices, translateMatrix } from './matrix';

/** About one page of fine print. Strings beyond it are skipped. */
const MAX_PAGE_GLYPH_COUNT = 15_000;

/** `operand` is a string, a kerning offset in 1/1000 em, or an array of both. */
export function showText(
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
  const { page, state, textMatrix } = interpreter;
  const isOverLimit = page.glyphs.length + bytes.length > MAX_PAGE_GLYPH_COUNT;
  if (isOverLimit || state.fontSize === 0) {
    return;
  }
  const { fontSize, horizontalScale, characterSpacing, wordSpacing } = state;
  const fontMatrix = createMatrix([fontSize * horizontalScale, 0, 0, fontSize]);
  const origin = getTextOrigin(
    multiplyMatrices(fontMatrix, multiplyMatrices(textMatrix, state.matrix)),
  );
  let offsetEm = 0;
  for (const { text, width, hasWordSpacing } of state.decodeText(bytes)) {
    page.glyphs.push({
      text,
      angleDegrees: origin.angleDegrees,
      left: origin.left + offsetEm * origin.emWidth,
      right: origin.left + (offsetEm + width) * origin.emWidth,
      baseline: origin.baseline,
      fontSize: origin.fontSize,
    });
    const spacing = characterSpacing + (hasWordSpacing ? wordSpacing : 0);
    offsetEm += width + spacing / fontSize;
  }
  advanceText(interpreter, offsetEm * fontSize);
}

function advanceText(interpreter: Interpreter, distance: number): void {
  const x = distance * interpreter.state.horizontalScale;
  interpreter.textMatrix = translateMatrix(interpreter.textMatrix, x, 0);
}
