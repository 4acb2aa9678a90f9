// A touch target is `{stickerIndex, dragOptions}`. Each drag option is `{axis, layers, getTravel}`;
// `getTravel(point)` is the viewport vector that a finger at `point` covers in one quarter turn.
import {
  AXES,
  STICKER_GEOMETRY,
  addVectors,
  getFaceStickerIndexes,
  getStickerPlane,
  getTravelDirection,
  getVisibleFaces,
  projectPoint,
  projectSquare,
} from '../../engine';

// A swipe of one sticker turns the layer by 56 degrees, which is past the snap threshold.
const STICKERS_PER_QUARTER_TURN = 1.6;

// The viewport fraction that a drag beside the cube covers in one quarter turn.
const ROTATION_TRAVEL = 0.36;

// A fingertip on the cube's outline still means the cube.
const TOUCH_SQUARE_SIZES = [1, 1.2];

const ALL_LAYERS = [-1, 0, 1];

function isInsideClockwisePolygon(corners, {x, y}) {
  return corners.every((corner, index) => {
    const previous = corners.at(index - 1);
    return (corner.x - previous.x) * (y - previous.y) >= (corner.y - previous.y) * (x - previous.x);
  });
}

function findStickerIndex(point, viewAngles) {
  const visibleIndexes = getVisibleFaces(viewAngles).flatMap(getFaceStickerIndexes);
  for (const size of TOUCH_SQUARE_SIZES) {
    const stickerIndex = visibleIndexes.find(index =>
      isInsideClockwisePolygon(projectSquare(getStickerPlane(index), size, viewAngles), point),
    );
    if (stickerIndex !== undefined) {
      return stickerIndex;
    }
  }
  return null;
}

function listLayerOptions(stickerIndex, viewAngles) {
  const {position, normal} = STICKER_GEOMETRY[stickerIndex];
  const {center} = getStickerPlane(stickerIndex);
  const start = projectPoint(center, viewAngles);
  return Object.values(AXES)
    .filter(axis => normal[axis] === 0)
    .map(axis => {
      const end = projectPoint(
        addVectors(center, getTravelDirection(normal, {axis, quarterTurns: 1})),
        viewAngles,
      );
      const travel = {
        x: (end.x - start.x) * STICKERS_PER_QUARTER_TURN,
        y: (end.y - start.y) * STICKERS_PER_QUARTER_TURN,
      };
      return {axis, layers: [position[axis]], getTravel: () => travel};
    });
}

// A vertical drag moves the nearer side face along with the finger.
function listCubeRotationOptions(point, viewAngles) {
  const sideSign = Math.sign(viewAngles.yawDegrees);
  const frontEdge = projectPoint([1.5 * sideSign, 0, 1.5], viewAngles);
  const isBesideSideFace = (point.x - frontEdge.x) * sideSign > 0;
  const verticalOption = isBesideSideFace
    ? {axis: AXES.z, getTravel: () => ({x: 0, y: ROTATION_TRAVEL * sideSign})}
    : {axis: AXES.x, getTravel: () => ({x: 0, y: -ROTATION_TRAVEL})};
  const horizontalOption = {axis: AXES.y, getTravel: () => ({x: -ROTATION_TRAVEL, y: 0})};
  return [horizontalOption, verticalOption].map(option => ({...option, layers: ALL_LAYERS}));
}

/** Returns the touch target at `point`: a sticker's two layers, or beside the cube the whole cube. */
export function pickCubeTarget({point, viewAngles}) {
  const stickerIndex = findStickerIndex(point, viewAngles);
  const dragOptions =
    stickerIndex === null
      ? listCubeRotationOptions(point, viewAngles)
      : listLayerOptions(stickerIndex, viewAngles);
  return {stickerIndex, dragOptions};
}
