import sharp from 'sharp';
import {
  COLOR_NAMES,
  DEFAULT_VIEW_ANGLES,
  MAP_REST_POSITIONS,
  STANDARD_COLOR_SCHEME,
  getFaceByColor,
  getFaceStickerIndexes,
  getStickerPlane,
  projectPlanePoint,
} from '../../src/engine';
import {getViewportPoint} from '../../src/features/academy/circleMap/mapViewport';
import {getCube, getMap, getPagePoints} from './practice';

const STICKER_RGB = {
  white: [255, 255, 255],
  yellow: [255, 231, 74],
  blue: [47, 107, 238],
  green: [18, 184, 134],
  red: [217, 37, 53],
  orange: [255, 138, 20],
};
const MAX_COLOR_DISTANCE = 60;

// An arrow or a center dot covers part of a sticker, so each one is sampled on a grid.
const GRID_STEPS = [-1, -0.5, 0, 0.5, 1];
const SAMPLE_GRID = GRID_STEPS.flatMap(x => GRID_STEPS.map(y => [x, y]));
const CUBE_SAMPLE_RADIUS = 0.3;
const MAP_SAMPLE_RADIUS = 0.05;

const VISIBLE_INDEXES = ['U', 'R', 'F'].flatMap(getFaceStickerIndexes);

function findCommonestColor(pixels) {
  const isColor = (rgb, name) =>
    Math.hypot(...STICKER_RGB[name].map((value, channel) => value - rgb[channel])) <
    MAX_COLOR_DISTANCE;
  const counts = COLOR_NAMES.map(name => pixels.filter(rgb => isColor(rgb, name)).length);
  const maxCount = Math.max(...counts);
  return maxCount > 0 ? COLOR_NAMES[counts.indexOf(maxCount)] : null;
}

/** Returns one face letter, or "?", for each list of viewport points in `pointGroups`. */
async function readStickers(locator, pointGroups) {
  const points = await getPagePoints(locator, pointGroups.flat());
  const screenshot = await locator.page().screenshot({scale: 'css'});
  const {data, info} = await sharp(screenshot).raw().toBuffer({resolveWithObject: true});
  const pixels = points.map(({x, y}) =>
    data.subarray((Math.floor(y) * info.width + Math.floor(x)) * info.channels),
  );
  return pointGroups
    .map(group => findCommonestColor(pixels.splice(0, group.length)))
    .map(colorName => getFaceByColor(STANDARD_COLOR_SCHEME, colorName) ?? '?')
    .join('');
}

/** Returns the 54 stickers that the Circle Map shows on screen. */
export function readMapStickers(page) {
  const pointGroups = MAP_REST_POSITIONS.map(center =>
    SAMPLE_GRID.map(([x, y]) =>
      getViewportPoint({x: center.x + x * MAP_SAMPLE_RADIUS, y: center.y + y * MAP_SAMPLE_RADIUS}),
    ),
  );
  return readStickers(getMap(page), pointGroups);
}

/** Returns the 27 stickers of the top, right and front faces that the 3D cube shows on screen. */
export function readCubeStickers(page) {
  const pointGroups = VISIBLE_INDEXES.map(getStickerPlane).map(plane =>
    SAMPLE_GRID.map(([x, y]) =>
      projectPlanePoint(
        plane,
        [x * CUBE_SAMPLE_RADIUS, y * CUBE_SAMPLE_RADIUS],
        DEFAULT_VIEW_ANGLES,
      ),
    ),
  );
  return readStickers(getCube(page), pointGroups);
}

export function getVisibleStickers(viewStickers) {
  return viewStickers.slice(0, VISIBLE_INDEXES.length);
}
