import {
  copyStringIntoBuffer,
  PDFRawStream,
  PDFStream,
  type PDFContext,
} from '@cantoo/pdf-lib';

const STREAM_START = '\nstream\n';
const STREAM_END = '\nendstream';

/**
 * pdf-lib serializes a stream byte by byte, which takes most of an export's
 * time without a JIT compiler. This subclass writes the same bytes in one call.
 */
class BlockCopyStream extends PDFStream {
  private readonly contents: Uint8Array;

  constructor({ dict, contents }: PDFRawStream) {
    super(dict);
    this.contents = contents;
  }

  override getContentsSize(): number {
    return this.contents.length;
  }

  override copyBytesInto(buffer: Uint8Array, startOffset: number): number {
    this.updateDict();
    let offset = startOffset + this.dict.copyBytesInto(buffer, startOffset);
    offset += copyStringIntoBuffer(STREAM_START, buffer, offset);
    buffer.set(this.contents, offset);
    offset += this.contents.length;
    offset += copyStringIntoBuffer(STREAM_END, buffer, offset);
    return offset - startOffset;
  }
}

/** Call it last before saving: the replacements support only serialization. */
export function replaceRawStreams(context: PDFContext): void {
  for (const [reference, object] of context.enumerateIndirectObjects()) {
    if (object instanceof PDFRawStream) {
      context.assign(reference, new BlockCopyStream(object));
    }
  }
}
