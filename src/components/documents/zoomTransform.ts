export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Scales about the centre of the viewport, then translates by `x` and `y`. */
export interface ZoomTransform extends Point {
  scale: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 6;

/** Keeps the content under `focalPoint`, in viewport coordinates, at its position. */
export function applyZoom(
  transform: ZoomTransform,
  viewport: Size,
  scaleFactor: number,
  focalPoint: Point,
): ZoomTransform {
  const scale = clampValue(transform.scale * scaleFactor, 1, MAX_SCALE);
  const growth = scale / transform.scale - 1;
  return applyPan({ ...transform, scale }, viewport, {
    x: (viewport.width / 2 + transform.x - focalPoint.x) * growth,
    y: (viewport.height / 2 + transform.y - focalPoint.y) * growth,
  });
}

/** Stops where an edge of the content reaches the same edge of `viewport`. */
export function applyPan(
  { scale, x, y }: ZoomTransform,
  viewport: Size,
  offset: Point,
): ZoomTransform {
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return {
    scale,
    x: clampValue(x + offset.x, -maxX, maxX),
    y: clampValue(y + offset.y, -maxY, maxY),
  };
}

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}
