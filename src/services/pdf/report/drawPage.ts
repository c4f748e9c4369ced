import {
  beginText,
  colorString,
  colorToComponents,
  endText,
  fill,
  moveText,
  rectangle,
  setFillingRgbColor,
  setFontAndSize,
  showText,
  type PDFDocument,
  type PDFOperator,
} from '@cantoo/pdf-lib';
import { LIGHT_COLORS, type ColorName } from '../../../constants/colors';
import { memoize } from '../../../utils/memoize';
import { addContent } from '../addContent';
import { PAGE_MARGIN, type PageLayout } from './layoutReport';
import type { RowLayout } from './layoutRow';
import type { ReportFonts } from './reportFonts';

const BORDER_WIDTH = 0.4;

/** Emits operators directly, because `drawText` shapes each text again. */
export function drawPage(
  output: PDFDocument,
  { width, height, rows, footer }: PageLayout,
  fonts: ReportFonts,
): void {
  const page = output.addPage([width, height]);
  const fontNames = {
    regular: page.node.newFontDictionary('R', fonts.regular.reference),
    semiBold: page.node.newFontDictionary('B', fonts.semiBold.reference),
  };
  const getColorOperator = memoize(createColorOperator);
  const operators: PDFOperator[] = [];

  function fillBand(color: ColorName, bottomY: number, bandHeight: number) {
    operators.push(
      getColorOperator(color),
      rectangle(
        PAGE_MARGIN,
        roundOperand(bottomY),
        roundOperand(width - 2 * PAGE_MARGIN),
        roundOperand(bandHeight),
      ),
      fill(),
    );
  }

  function drawRow(row: RowLayout, topY: number) {
    const { backgroundColor, borderColor } = row.style;
    if (backgroundColor) {
      fillBand(backgroundColor, topY - row.height, row.height);
    }
    if (borderColor) {
      fillBand(borderColor, topY - row.height, BORDER_WIDTH);
    }
    row.lines.forEach(({ text, style, left, top }, lineIndex) => {
      if (style !== row.lines[lineIndex - 1]?.style) {
        operators.push(
          getColorOperator(style.color),
          setFontAndSize(fontNames[style.weight], style.fontSize),
        );
      }
      operators.push(
        beginText(),
        moveText(
          roundOperand(PAGE_MARGIN + left),
          roundOperand(topY - top - style.fontSize),
        ),
        showText(fonts[style.weight].encodeText(text)),
        endText(),
      );
    });
  }

  // The y axis of a PDF page points up.
  let topY = height - PAGE_MARGIN;
  for (const row of rows) {
    drawRow(row, topY);
    topY -= row.height;
  }
  drawRow(footer, PAGE_MARGIN + footer.style.paddingTop);
  addContent(page, operators);
}

function createColorOperator(color: ColorName): PDFOperator {
  const [red = 0, green = 0, blue = 0] = colorToComponents(
    colorString(LIGHT_COLORS[color]).rgb,
  );
  return setFillingRgbColor(
    roundOperand(red),
    roundOperand(green),
    roundOperand(blue),
  );
}

/** Two decimals keep the page's content stream short. */
function roundOperand(operand: number): number {
  return Math.round(operand * 100) / 100;
}
