// The square of map coordinates that the viewport shows: all nine rings and a small margin.
export const MAP_BOUNDS = {left: -1.8, top: -1.944, size: 3.6};

export const STICKER_RADIUS = 0.1;

export function getMapPoint({x, y}) {
  return {x: MAP_BOUNDS.left + x * MAP_BOUNDS.size, y: MAP_BOUNDS.top + y * MAP_BOUNDS.size};
}

export function getViewportPoint({x, y}) {
  return {x: (x - MAP_BOUNDS.left) / MAP_BOUNDS.size, y: (y - MAP_BOUNDS.top) / MAP_BOUNDS.size};
}

/** Returns the angle at the middle of the long arc on which `ring` carries no sticker. */
export function getEmptyArcAngle({center}) {
  return Math.atan2(center.y, center.x);
}
