// A layout is `{colorScheme, sampleIndexes}`: the color of each face, and for each sticker index
// the index of the sample that shows it. `isCaptureOrder` marks the layout that follows the arrows.
import {
  COLOR_NAMES,
  FACES,
  STANDARD_COLOR_SCHEME,
  STICKERS_PER_FACE,
  STICKER_GEOMETRY,
  STICKER_INDEXES,
  getCenterIndex,
  getCubeIndex,
  getFaceByColor,
  getNeighborFaces,
  getOppositeFace,
} from '../cube';
import {findMinimum} from './arrays';
import {SCAN_STEPS, getCaptureStickerIndexes} from './scanSteps';

/** Returns the capture and the cell of a sample, when samples are listed in capture order. */
export function getSampleSource(sampleIndex) {
  return {
    captureIndex: Math.floor(sampleIndex / STICKERS_PER_FACE),
    cellIndex: sampleIndex % STICKERS_PER_FACE,
  };
}

/** Returns the layout in which capture `i` was taken in `orientations[i]`. */
function createLayout(orientations, centerColors) {
  const stickerIndexes = orientations.flatMap(getCaptureStickerIndexes);
  const capturedFaces = orientations.map(({frontFace}) => frontFace);
  return {
    colorScheme: Object.fromEntries(
      FACES.map(face => [face, centerColors[capturedFaces.indexOf(face)]]),
    ),
    sampleIndexes: STICKER_INDEXES.map(index => stickerIndexes.indexOf(index)),
  };
}

/**
 * Rotates the whole cube so that white is on D and the side color that is first in `COLOR_NAMES`
 * is on F. A cube then has one color scheme, however it was held.
 */
function normalizeLayout({colorScheme, sampleIndexes}) {
  const topFace = getOppositeFace(getFaceByColor(colorScheme, 'white'));
  const sideFaces = Object.values(getNeighborFaces(topFace));
  const frontFace = findMinimum(sideFaces, face => COLOR_NAMES.indexOf(colorScheme[face]));
  const cubeIndexes = STICKER_INDEXES.map(index => getCubeIndex(index, {topFace, frontFace}));
  const getColor = face => colorScheme[STICKER_GEOMETRY[cubeIndexes[getCenterIndex(face)]].face];
  return {
    colorScheme: Object.fromEntries(FACES.map(face => [face, getColor(face)])),
    sampleIndexes: cubeIndexes.map(index => sampleIndexes[index]),
  };
}

function findStandardStep(colorName) {
  return SCAN_STEPS.find(({frontFace}) => STANDARD_COLOR_SCHEME[frontFace] === colorName);
}

/**
 * Returns the layout by center color in the standard scheme, then the layout in capture order
 * where that differs. `centerColors` holds six distinct colors in capture order.
 */
export function listLayouts(centerColors) {
  const standardSteps = centerColors.map(findStandardStep);
  const standardLayout = createLayout(standardSteps, centerColors);
  if (standardSteps.every((step, index) => step === SCAN_STEPS[index])) {
    return [standardLayout];
  }
  const captureOrderLayout = normalizeLayout(createLayout(SCAN_STEPS, centerColors));
  return [standardLayout, {...captureOrderLayout, isCaptureOrder: true}];
}
