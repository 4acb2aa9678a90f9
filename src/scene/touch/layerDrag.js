// A long swipe along a hint's arrow must not overshoot, so a drag stops at one quarter turn.
const MAX_QUARTER_TURNS = 1;

function getOffset(from, to) {
  return {x: to.x - from.x, y: to.y - from.y};
}

/** Returns the signed length of `offset` along `travel`. */
function projectOffset(offset, travel) {
  return (offset.x * travel.x + offset.y * travel.y) / Math.hypot(travel.x, travel.y);
}

function chooseDragOption(dragOptions, startPoint, point) {
  const offset = getOffset(startPoint, point);
  const alignments = dragOptions.map(option =>
    Math.abs(projectOffset(offset, option.getTravel(startPoint))),
  );
  return dragOptions[alignments.indexOf(Math.max(...alignments))];
}

/** Returns the signed whole count nearest to `quarterTurns`; below 45 degrees it is 0. */
export function getSnapTurnCount(quarterTurns) {
  const turnCount = Math.round(Math.abs(quarterTurns));
  return turnCount === 0 ? 0 : Math.sign(quarterTurns) * turnCount;
}

/**
 * Returns a function from each next point of a drag to its `{axis, layers, quarterTurns}`.
 * The first point chooses among `dragOptions` for the whole drag.
 */
export function createLayerDrag(dragOptions, startPoint) {
  let option = null;
  let previousPoint = startPoint;
  let quarterTurns = 0;

  return point => {
    option ??= chooseDragOption(dragOptions, startPoint, point);
    const travel = option.getTravel(previousPoint);
    quarterTurns +=
      projectOffset(getOffset(previousPoint, point), travel) / Math.hypot(travel.x, travel.y);
    previousPoint = point;
    return {
      axis: option.axis,
      layers: option.layers,
      quarterTurns: Math.max(-MAX_QUARTER_TURNS, Math.min(MAX_QUARTER_TURNS, quarterTurns)),
    };
  };
}
