import type { PageRange } from '../db/schema';

export const PAGE_SIZE = 30;

export interface Page {
  hasNextPage: boolean;
}

export function getPageRange(pageIndex: number): PageRange {
  return { offset: pageIndex * PAGE_SIZE, limit: PAGE_SIZE };
}

/** A full page may be followed by an empty one. */
export function hasNextPage(rows: readonly unknown[]): boolean {
  return rows.length === PAGE_SIZE;
}
