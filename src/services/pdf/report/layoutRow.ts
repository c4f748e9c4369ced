import type { ColorName } from '../../../constants/colors';
import type { TableCell, TableColumn } from './report';
import type { ReportFonts } from './reportFonts';
import { wrapText } from './wrapText';

// All lengths are PDF points. Offsets run from a row's top left corner.

const CELL_PADDING = 5;
const LINE_HEIGHT_FACTOR = 1.3;

interface TextStyle {
  weight: keyof ReportFonts;
  fontSize: number;
  color: ColorName;
}

interface RowStyle extends TextStyle {
  paddingTop: number;
  paddingBottom: number;
  backgroundColor?: ColorName;
  borderColor?: ColorName;
}

const BODY: RowStyle = {
  weight: 'regular',
  fontSize: 9,
  color: 'textPrimary',
  paddingTop: 4,
  paddingBottom: 4,
};
const EMPHASIS: RowStyle = { ...BODY, weight: 'semiBold' };
const DETAIL: RowStyle = { ...BODY, fontSize: 8, color: 'textSecondary' };

const ROW_STYLES = {
  title: { ...EMPHASIS, fontSize: 20, color: 'primary', paddingBottom: 0 },
  subtitle: { ...DETAIL, fontSize: 10, paddingBottom: 0 },
  sectionTitle: { ...EMPHASIS, fontSize: 12, paddingTop: 16, paddingBottom: 6 },
  columnTitles: {
    ...EMPHASIS,
    fontSize: 8,
    backgroundColor: 'primaryContainer',
  },
  body: { ...BODY, borderColor: 'inputBorder' },
  total: { ...EMPHASIS, backgroundColor: 'background' },
  note: { ...DETAIL, paddingTop: 8, paddingBottom: 0 },
} satisfies Record<string, RowStyle>;

interface TextLine {
  text: string;
  style: TextStyle;
  left: number;
  top: number;
}

export interface RowLayout {
  style: RowStyle;
  height: number;
  lines: TextLine[];
}

export interface LayoutContext {
  fonts: ReportFonts;
  contentWidth: number;
}

type Column = Omit<TableColumn, 'title'>;

/** Wraps each of `cells` to its column. Without `columns`, one cell fills the row. */
export function layoutRow(
  { fonts, contentWidth }: LayoutContext,
  styleName: keyof typeof ROW_STYLES,
  cells: readonly TableCell[],
  columns: readonly Column[] = [{ widthWeight: 1 }],
): RowLayout {
  const style = ROW_STYLES[styleName];
  const widthPerWeight = contentWidth / sumWeights(columns);
  const lines = columns.flatMap((column, columnIndex) =>
    layoutCell(fonts, cells[columnIndex] ?? '', style, {
      left:
        sumWeights(columns.slice(0, columnIndex)) * widthPerWeight +
        CELL_PADDING,
      width: column.widthWeight * widthPerWeight - 2 * CELL_PADDING,
      isRightAligned: column.isRightAligned,
    }),
  );
  const textBottom = Math.max(
    0,
    ...lines.map(line => line.top + getLineHeight(line.style)),
  );
  return { style, lines, height: textBottom + style.paddingBottom };
}

function layoutCell(
  fonts: ReportFonts,
  cell: TableCell,
  rowStyle: RowStyle,
  box: { left: number; width: number; isRightAligned?: boolean },
): TextLine[] {
  const paragraphs = [cell].flat().filter(paragraph => paragraph !== '');
  const lines: TextLine[] = [];
  let top = rowStyle.paddingTop;
  for (const [paragraphIndex, paragraph] of paragraphs.entries()) {
    const baseStyle = paragraphIndex === 0 ? rowStyle : DETAIL;
    const font = fonts[baseStyle.weight];
    const printableText = font.toPrintableText(paragraph);
    // A number that is too wide shrinks, because a wrapped one is misread.
    const isNumber = box.isRightAligned && !printableText.includes(' ');
    const style = isNumber
      ? limitFontSize(
          baseStyle,
          box.width / font.measureWidth(printableText, 1),
        )
      : baseStyle;
    const measureWidth = (text: string) =>
      font.measureWidth(text, style.fontSize);
    for (const text of wrapText(printableText, box.width, measureWidth)) {
      const indent = box.isRightAligned ? box.width - measureWidth(text) : 0;
      lines.push({ text, style, left: box.left + indent, top });
      top += getLineHeight(style);
    }
  }
  return lines;
}

function limitFontSize(style: TextStyle, maxFontSize: number): TextStyle {
  return style.fontSize <= maxFontSize
    ? style
    : { ...style, fontSize: Math.floor(maxFontSize) };
}

function getLineHeight({ fontSize }: TextStyle): number {
  return fontSize * LINE_HEIGHT_FACTOR;
}

function sumWeights(columns: readonly Column[]): number {
  return columns.reduce((total, column) => total + column.widthWeight, 0);
}
