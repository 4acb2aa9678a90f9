import {FACES, STICKER_COUNT, STICKER_INDEXES} from '../cube';
import {measureColorDistances} from './colorModel';
import {resolveCube} from './resolveCube';

function createNetLayout(centerColors) {
  return {
    colorScheme: Object.fromEntries(FACES.map((face, index) => [face, centerColors[index]])),
    sampleIndexes: STICKER_INDEXES,
  };
}

/**
 * Reads a cube from 54 `[r, g, b]` in URFDLB order, whatever color each center has. Faces keep
 * their order but may be rotated. `corrections` maps an index of `colorSamples` to a face letter.
 * Returns `{stickers, colorScheme, confidences, unconfirmedIndexes, rotatedFaces, ambiguousFaces,
 * sampleIndexes}`; `sampleIndexes` maps each sticker index to its index in `colorSamples`.
 */
export function recognizeCube(colorSamples, corrections = {}) {
  if (colorSamples.length !== STICKER_COUNT) {
    throw new Error(`colorSamples has ${colorSamples.length} entries; expected ${STICKER_COUNT}`);
  }
  const measuredDistances = measureColorDistances(colorSamples);
  const listLayouts = centerColors => [createNetLayout(centerColors)];
  const uncorrected = resolveCube({measuredDistances, corrections: {}, listLayouts});
  if (Object.keys(corrections).length === 0) {
    return uncorrected;
  }
  // A face letter names a color only once the centers are named.
  const {colorScheme} = uncorrected;
  return resolveCube({
    measuredDistances,
    corrections: STICKER_INDEXES.map(index => colorScheme[corrections[index]]),
    listLayouts: () => [{colorScheme, sampleIndexes: STICKER_INDEXES}],
  });
}
