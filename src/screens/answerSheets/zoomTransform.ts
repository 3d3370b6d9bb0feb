import { clamp } from 'react-native-reanimated';

const MAX_SCALE = 6;

type Point = { x: number; y: number };
type Size = { width: number; height: number };

/** `x` and `y` are the offset of the content's center from the viewport's center. */
type Zoom = Point & { scale: number };

/** Moves the content by `distance`, as far as it still covers the viewport. */
export function panZoom(zoom: Zoom, distance: Point, viewport: Size): Zoom {
  'worklet';
  const maxX = (viewport.width * (zoom.scale - 1)) / 2;
  const maxY = (viewport.height * (zoom.scale - 1)) / 2;
  return {
    x: clamp(zoom.x + distance.x, -maxX, maxX),
    y: clamp(zoom.y + distance.y, -maxY, maxY),
    scale: zoom.scale,
  };
}

/** Scales the content so that the part under `focalPoint` stays there. */
export function scaleZoom(
  zoom: Zoom,
  requestedScale: number,
  focalPoint: Point,
  viewport: Size,
): Zoom {
  'worklet';
  const scale = clamp(requestedScale, 1, MAX_SCALE);
  const shiftFactor = 1 - scale / zoom.scale;
  const distance = {
    x: (focalPoint.x - viewport.width / 2 - zoom.x) * shiftFactor,
    y: (focalPoint.y - viewport.height / 2 - zoom.y) * shiftFactor,
  };
  return panZoom({ x: zoom.x, y: zoom.y, scale }, distance, viewport);
}
