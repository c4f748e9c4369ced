import type { Language } from '../../../domain/language';

export interface TableColumn {
  title: string;
  /** The column's share of the page width, relative to the other columns. */
  widthWeight: number;
  isRightAligned?: boolean;
}

/** The first string is the cell's text. Any others are smaller lines below it. */
export type TableCell = string | string[];

export interface Table {
  /** Repeated with the column titles on each page of the table. */
  title: string;
  columns: TableColumn[];
  rows: TableCell[][];
  totalRow?: TableCell[];
}

/** The content of a generated A4 document, with all texts translated. */
export interface Report {
  language: Language;
  orientation: 'portrait' | 'landscape';
  title: string;
  subtitle: string;
  tables: Table[];
  notesTitle: string;
  /** Paragraphs after the last table. */
  notes: string[];
  /** Added to `notes` when the font lacks a character of the tables. */
  substitutionNote: string;
  /** Follows a table's title on its later pages. */
  continuationLabel: string;
  footer: string;
  formatPageNumber: (pageNumber: number, pageCount: number) => string;
}
