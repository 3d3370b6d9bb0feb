import { panZoom, scaleZoom } from './zoomTransform';

const VIEWPORT = { width: 400, height: 600 };

it('keeps the content under the focal point while scaling', () => {
  const zoom = scaleZoom({ x: 0, y: 0, scale: 1 }, 2, { x: 100, y: 100 }, VIEWPORT);

  expect(zoom).toEqual({ x: 100, y: 200, scale: 2 });
});

it.each([
  [0.5, 1],
  [50, 6],
])('limits the scale %d to %d', (requestedScale, expectedScale) => {
  const zoom = scaleZoom({ x: 0, y: 0, scale: 2 }, requestedScale, { x: 0, y: 0 }, VIEWPORT);

  expect(zoom.scale).toBe(expectedScale);
});

it("stops panning at the content's edges", () => {
  const zoom = panZoom({ x: 0, y: 0, scale: 2 }, { x: 1000, y: -1000 }, VIEWPORT);

  expect(zoom).toEqual({ x: 200, y: -300, scale: 2 });
});
