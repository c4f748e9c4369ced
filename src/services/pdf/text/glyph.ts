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

/** `matrix` maps the glyph's em square to the page. `width` is in em. */
export function createGlyph(
  text: string,
  width: number,
  matrix: Matrix,
): Glyph {
  const [a, b, c, d, x, y] = matrix;
  const angleDegrees =
    (Math.round((Math.atan2(b, a) * 180) / Math.PI) + 360) % 360;
  const angle = (angleDegrees * Math.PI) / 180;
  const left = x * Math.cos(angle) + y * Math.sin(angle);
  return {
    text,
    angleDegrees,
    left,
    right: left + width * Math.hypot(a, b),
    baseline: x * Math.sin(angle) - y * Math.cos(angle),
    fontSize: Math.hypot(c, d),
  };
}
