import type { Matrix } from './matrix';

/** Coordinates are points on axes rotated by `angleDegrees`, so the glyph is upright. */
export interface Glyph {
  text: string;
  angleDegrees: number;
  left: number;
  right: number;
  /** Increases downwards. */
  baseline: number;
  fontSize: number;
}

/** The start of a string, on the axes of its glyphs. */
interface TextOrigin extends Omit<Glyph, 'text' | 'right'> {
  emWidth: number;
}

/** `matrix` maps the em square of the first glyph to the page. */
export function getTextOrigin(matrix: Matrix): TextOrigin {
  const [a, b, c, d, x, y] = matrix;
  const angleDegrees =
    (Math.round((Math.atan2(b, a) * 180) / Math.PI) + 360) % 360;
  const angle = (angleDegrees * Math.PI) / 180;
  return {
    angleDegrees,
    left: x * Math.cos(angle) + y * Math.sin(angle),
    baseline: x * Math.sin(angle) - y * Math.cos(angle),
    emWidth: Math.hypot(a, b),
    fontSize: Math.hypot(c, d),
  };
}
