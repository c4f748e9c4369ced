// Prints what pdf.js reads from the PDF on stdin, as the JSON of a `ParsedPdf`.
import { buffer } from 'node:stream/consumers';
import { getDocumentProxy } from 'unpdf';

const bytes = new Uint8Array(await buffer(process.stdin));
const pdf = await getDocumentProxy(bytes, { verbosity: 0 });

const pages = [];
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
  const page = await pdf.getPage(pageNumber);
  const { items } = await page.getTextContent();
  const { width, height } = page.getViewport({ scale: 1 });
  const annotations = await page.getAnnotations();
  pages.push({
    text: items
      .map(item => item.str)
      .join(' ')
      .replace(/\s+/g, ' ')
      .trim(),
    isPortrait: height > width,
    fields: annotations.map(({ fieldName, fieldValue }) => ({
      fieldName,
      fieldValue,
    })),
  });
}
const layers = [...(await pdf.getOptionalContentConfig())].map(([, group]) => ({
  name: group.name,
  isVisible: group.visible,
}));
console.log(JSON.stringify({ pages, layers }));
