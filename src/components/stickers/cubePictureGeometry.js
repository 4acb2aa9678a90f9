// SVG path data for `CubePicture`, in a viewport that is `VIEWPORT_UNITS` square.
import {
  ARROW_OUTLINES,
  AXES,
  CUBE_HALF_SIZE,
  STICKER_GEOMETRY,
  getArrows,
  getCenterIndex,
  getFaceStickerIndexes,
  getStickerPlane,
  getVisibleFaces,
  projectPlanePoint,
  projectSquare,
  scaleVector,
} from '../../engine';
import {STICKER_SHAPE} from '../../theme/stickerThemes';
import {STICKER_UNITS} from './StickerShape';

const VIEWPORT_UNITS = 100;
const CUBIE_SIZE = 1.03;
const CUBIE_CORNER_FRACTION = 0.2;
const STICKER_CORNER_FRACTION = 0.27;
const MARKER_SIZE = 0.97;

// The core is slightly smaller than the cube, and fills the gaps between the rounded cubies.
const CORE_SCALE = 0.96;

const blockCache = new Map();

function formatPoint({x, y}) {
  return `${(x * VIEWPORT_UNITS).toFixed(2)} ${(y * VIEWPORT_UNITS).toFixed(2)}`;
}

function interpolatePoint(from, to, fraction) {
  return {x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction};
}

function createPolygonPath(points) {
  return `M${points.map(formatPoint).join('L')}Z`;
}

function createRoundedPath(corners, cornerFraction) {
  const curves = corners.map((corner, index) => {
    const start = interpolatePoint(corner, corners.at(index - 1), cornerFraction);
    const end = interpolatePoint(corner, corners[(index + 1) % corners.length], cornerFraction);
    return `${formatPoint(start)}Q${formatPoint(corner)} ${formatPoint(end)}`;
  });
  return `M${curves.join('L')}Z`;
}

/** Returns the affine transform that maps a flat sticker shape onto the projected `corners`. */
function createArtTransform([topLeft, topRight, bottomRight, bottomLeft]) {
  const scale = VIEWPORT_UNITS / STICKER_UNITS;
  const xAxis = `${(topRight.x - topLeft.x) * scale} ${(topRight.y - topLeft.y) * scale}`;
  const yAxis = `${(bottomLeft.x - topLeft.x) * scale} ${(bottomLeft.y - topLeft.y) * scale}`;
  return `matrix(${xAxis} ${yAxis} ${formatPoint(interpolatePoint(topLeft, bottomRight, 0.5))})`;
}

function createBodyPath(stickerIndex, viewAngles) {
  const plane = getStickerPlane(stickerIndex);
  const corePlane = {...plane, center: scaleVector(plane.center, CORE_SCALE)};
  return (
    createPolygonPath(projectSquare(corePlane, CORE_SCALE, viewAngles)) +
    createRoundedPath(projectSquare(plane, CUBIE_SIZE, viewAngles), CUBIE_CORNER_FRACTION)
  );
}

function createSticker(index, viewAngles) {
  const plane = getStickerPlane(index);
  const corners = projectSquare(plane, STICKER_SHAPE.size, viewAngles);
  return {
    index,
    isShaded: STICKER_GEOMETRY[index].normal[AXES.x] !== 0,
    path: createRoundedPath(corners, STICKER_CORNER_FRACTION),
    markerPath: createRoundedPath(
      projectSquare(plane, MARKER_SIZE, viewAngles),
      STICKER_CORNER_FRACTION,
    ),
    artTransform: createArtTransform(corners),
  };
}

function createBlock(layers, viewAngles) {
  const indexes = getVisibleFaces(viewAngles)
    .flatMap(getFaceStickerIndexes)
    .filter(index => layers.includes(STICKER_GEOMETRY[index].position[AXES.y]));
  return {
    bodyPath: indexes.map(index => createBodyPath(index, viewAngles)).join(''),
    stickers: indexes.map(index => createSticker(index, viewAngles)),
  };
}

function createTwistedBlocks(viewAngles, topLayerDegrees) {
  const lowerBlock = createBlock([-1, 0], viewAngles);
  const cutPlane = {...getStickerPlane(getCenterIndex('U')), center: [0, CUBE_HALF_SIZE - 1, 0]};
  const cutPath = createRoundedPath(
    projectSquare(cutPlane, 2 * CUBE_HALF_SIZE, viewAngles),
    CUBIE_CORNER_FRACTION / 3,
  );
  return [
    {...lowerBlock, bodyPath: lowerBlock.bodyPath + cutPath},
    createBlock([1], {...viewAngles, yawDegrees: viewAngles.yawDegrees + topLayerDegrees}),
  ];
}

/** Returns the rigid blocks of the cube in drawing order, each `{bodyPath, stickers}`. */
export function getPictureBlocks(viewAngles, topLayerDegrees) {
  const key = `${viewAngles.yawDegrees}:${viewAngles.pitchDegrees}:${topLayerDegrees}`;
  if (!blockCache.has(key)) {
    const blocks =
      topLayerDegrees === 0
        ? [createBlock([-1, 0, 1], viewAngles)]
        : createTwistedBlocks(viewAngles, topLayerDegrees);
    blockCache.set(key, blocks);
  }
  return blockCache.get(key);
}

export function getArrowPaths(viewMove, viewAngles) {
  return getArrows(viewMove, viewAngles).map(({shape, plane}) => ({
    shape,
    path: createPolygonPath(
      ARROW_OUTLINES[shape].map(point => projectPlanePoint(plane, point, viewAngles)),
    ),
  }));
}
