import { PageSizes } from '@cantoo/pdf-lib';
import { layoutRow, type LayoutContext, type RowLayout } from './layoutRow';
import type { Report, Table } from './report';
import type { ReportFonts } from './reportFonts';

export const PAGE_MARGIN = 40;

const FOOTER_HEIGHT = 16;
const FOOTER_COLUMNS = [
  { widthWeight: 4 },
  { widthWeight: 1, isRightAligned: true },
];

export interface PageLayout {
  width: number;
  height: number;
  rows: RowLayout[];
  footer: RowLayout;
}

/** Rows that no page break may separate. */
interface RowGroup {
  rows: RowLayout[];
  /** Precedes `rows` when they start a page. */
  repeatedHeader?: RowLayout[];
}

export function layoutReport(report: Report, fonts: ReportFonts): PageLayout[] {
  const [shortEdge, longEdge] = PageSizes.A4;
  const [width, height] =
    report.orientation === 'portrait'
      ? [shortEdge, longEdge]
      : [longEdge, shortEdge];
  const context = { fonts, contentWidth: width - 2 * PAGE_MARGIN };

  const heading = [
    layoutRow(context, 'title', [report.title]),
    layoutRow(context, 'subtitle', [report.subtitle]),
  ];
  const pages = paginateGroups(
    [
      { rows: heading },
      ...report.tables.flatMap(table =>
        layoutTable(context, table, report.continuationLabel),
      ),
      { rows: layoutNotes(context, report) },
    ],
    height - 2 * PAGE_MARGIN - FOOTER_HEIGHT,
  );

  return pages.map((rows, pageIndex) => {
    const pageNumber = report.formatPageNumber(pageIndex + 1, pages.length);
    const footerCells = [report.footer, pageNumber];
    const footer = layoutRow(context, 'note', footerCells, FOOTER_COLUMNS);
    return { width, height, rows, footer };
  });
}

function layoutNotes(context: LayoutContext, report: Report): RowLayout[] {
  const tableTexts = report.tables.flatMap(table => [
    table.title,
    ...table.rows.flat(2),
  ]);
  const notes = tableTexts.every(context.fonts.regular.canPrint)
    ? report.notes
    : [...report.notes, report.substitutionNote];
  if (notes.length === 0) {
    return [];
  }
  return [
    layoutRow(context, 'sectionTitle', [report.notesTitle]),
    ...notes.map(note => layoutRow(context, 'note', [note])),
  ];
}

/** Keeps the header with the first row, and the total with the last. */
function layoutTable(
  context: LayoutContext,
  { title, columns, rows, totalRow }: Table,
  continuationLabel: string,
): RowGroup[] {
  const columnTitles = columns.map(column => column.title);
  const columnTitleRow = layoutRow(
    context,
    'columnTitles',
    columnTitles,
    columns,
  );
  const header = [layoutRow(context, 'sectionTitle', [title]), columnTitleRow];
  const repeatedHeader = [
    layoutRow(context, 'sectionTitle', [`${title} ${continuationLabel}`]),
    columnTitleRow,
  ];
  return rows.map((cells, rowIndex) => {
    const groupRows = [layoutRow(context, 'body', cells, columns)];
    if (totalRow && rowIndex === rows.length - 1) {
      groupRows.push(layoutRow(context, 'total', totalRow, columns));
    }
    return rowIndex === 0
      ? { rows: [...header, ...groupRows] }
      : { rows: groupRows, repeatedHeader };
  });
}

function paginateGroups(
  groups: readonly RowGroup[],
  maxHeight: number,
): RowLayout[][] {
  const fullPages: RowLayout[][] = [];
  let currentPage: RowLayout[] = [];
  for (const { rows, repeatedHeader = [] } of groups) {
    if (sumHeights(currentPage) + sumHeights(rows) > maxHeight) {
      fullPages.push(currentPage);
      currentPage = [...repeatedHeader];
    }
    currentPage.push(...rows);
  }
  return [...fullPages, currentPage];
}

function sumHeights(rows: readonly RowLayout[]): number {
  return rows.reduce((total, row) => total + row.height, 0);
}
