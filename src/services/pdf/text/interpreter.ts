import type { FontDecoder } from './fontDecoder';
import type { Glyph } from './glyph';
import { IDENTITY_MATRIX, type Matrix } from './matrix';
import type { OptionalObject } from './pdfObjects';

/** The parameters that the `q` operator saves and `Q` restores. */
interface GraphicsState {
  matrix: Matrix;
  decodeText: FontDecoder;
  fontSize: number;
  characterSpacing: number;
  wordSpacing: number;
  horizontalScale: number;
  leading: number;
}

export interface Interpreter {
  resources: OptionalObject;
  state: GraphicsState;
  stateStack: GraphicsState[];
  textMatrix: Matrix;
  lineMatrix: Matrix;
  /** Shared between a page and its form XObjects. */
  page: {
    glyphs: Glyph[];
    decoders: Map<OptionalObject, FontDecoder>;
    formCount: number;
    byteCount: number;
  };
}

export function createInterpreter(resources: OptionalObject): Interpreter {
  return {
    resources,
    state: {
      matrix: IDENTITY_MATRIX,
      decodeText: () => [],
      fontSize: 0,
      characterSpacing: 0,
      wordSpacing: 0,
      horizontalScale: 1,
      leading: 0,
    },
    stateStack: [],
    textMatrix: IDENTITY_MATRIX,
    lineMatrix: IDENTITY_MATRIX,
    page: { glyphs: [], decoders: new Map(), formCount: 0, byteCount: 0 },
  };
}
