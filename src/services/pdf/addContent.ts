import type { PDFOperator, PDFPage } from '@cantoo/pdf-lib';

/**
 * Adds `operators` to `page` uncompressed. The page's own drawing methods always
 * compress, which is slow without a JIT compiler and saves only kilobytes.
 */
export function addContent(
  page: PDFPage,
  operators: readonly PDFOperator[],
): void {
  const { context } = page.doc;
  page.node.addContentStream(
    context.register(context.stream(operators.join('\n'))),
  );
}
