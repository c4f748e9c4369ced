/** Adjacent words of one line, such as a table cell. Lengths are in points. */
export interface TextCell {
  text: string;
  left: number;
  right: number;
  fontSize: number;
}

export interface TextLine {
  /** Increases downwards from an arbitrary origin. */
  baseline: number;
  /** From left to right. */
  cells: TextCell[];
}

export interface TextPage {
  /** From top to bottom. */
  lines: TextLine[];
}

/** The text layer of a document, rotated upright. */
export interface DocumentText {
  pages: TextPage[];
}
