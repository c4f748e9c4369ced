import { applyPan, applyZoom, IDENTITY_TRANSFORM } from './zoomTransform';

const VIEWPORT = { width: 400, height: 600 };
const CENTER = { x: 200, y: 300 };

describe('applyZoom', () => {
  it('keeps the content under the focal point across steps', () => {
    const focalPoint = { x: 100, y: 100 };
    const firstStep = applyZoom(IDENTITY_TRANSFORM, VIEWPORT, 2, focalPoint);

    expect(applyZoom(firstStep, VIEWPORT, 2, focalPoint)).toEqual({
      scale: 4,
      x: 300,
      y: 600,
    });
  });

  it('limits the scale to 6', () => {
    expect(applyZoom(IDENTITY_TRANSFORM, VIEWPORT, 100, CENTER).scale).toBe(6);
  });

  it('zooms out no further than the centred, whole image', () => {
    expect(
      applyZoom({ scale: 2, x: 80, y: 50 }, VIEWPORT, 0.1, CENTER),
    ).toEqual(IDENTITY_TRANSFORM);
  });
});

describe('applyPan', () => {
  it('stops at the edges', () => {
    expect(
      applyPan({ scale: 2, x: 0, y: 0 }, VIEWPORT, { x: 999, y: -999 }),
    ).toEqual({ scale: 2, x: 200, y: -300 });
  });
});
