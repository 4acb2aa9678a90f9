import {STICKERS_PER_FACE} from '../cube';
import {findMinimum, getSum, splitIntoChunks} from './arrays';
import {
  convertToPoint,
  createPoint,
  getDistance,
  getMaxChannel,
  getMinChannel,
  getSaturation,
  mapColors,
} from './colorSpace';

const WHITE = {hue: 0, saturation: 0, value: 1};

/** How the common kinds of cube look to a camera. They only start the estimate of the means. */
const PALETTES = {
  classicStickers: {
    white: WHITE,
    yellow: {hue: 50, saturation: 0.8, value: 0.7},
    blue: {hue: -140, saturation: 0.8, value: 0.4},
    green: {hue: 155, saturation: 0.8, value: 0.4},
    red: {hue: 2, saturation: 0.9, value: 0.55},
    orange: {hue: 13, saturation: 0.9, value: 0.75},
  },
  fluorescentStickers: {
    white: WHITE,
    yellow: {hue: 65, saturation: 0.45, value: 0.9},
    blue: {hue: -140, saturation: 0.7, value: 0.55},
    green: {hue: 165, saturation: 0.65, value: 0.55},
    red: {hue: -5, saturation: 0.7, value: 0.5},
    orange: {hue: 5, saturation: 0.7, value: 1},
  },
  stickerless: {
    white: WHITE,
    yellow: {hue: 60, saturation: 0.8, value: 1.05},
    blue: {hue: -155, saturation: 0.9, value: 0.85},
    green: {hue: 125, saturation: 0.8, value: 0.9},
    red: {hue: -2, saturation: 0.85, value: 1},
    orange: {hue: 20, saturation: 0.85, value: 1.15},
  },
};

// Without a cost for tinted light, any face of one color would be a white face under a lamp.
const TINT_WEIGHT = 2;

/** The faces need not show a white sticker, so neutral gray is a candidate too. */
function listWhiteCandidates(samples) {
  const level = Math.max(...samples.map(getMaxChannel));
  const palestSamples = splitIntoChunks(samples, STICKERS_PER_FACE).map(faceSamples =>
    findMinimum(faceSamples, sample => -getMinChannel(sample)),
  );
  return [...palestSamples, [level, level, level]];
}

function getPaletteError(points, referencePoints) {
  const targets = Object.values(referencePoints);
  return getSum(
    points.map(point => Math.min(...targets.map(target => getDistance(point, target))) ** 2),
  );
}

/**
 * Returns the `{whiteSample, referencePoints}` under which `samples`, one to six faces, look most
 * like a cube: the color of a white sticker in this light, and a palette as points by color name.
 */
export function estimateCalibration(samples) {
  const palettes = Object.values(PALETTES).map(palette =>
    mapColors(colorName => createPoint(palette[colorName])),
  );
  const calibrations = listWhiteCandidates(samples).flatMap(whiteSample => {
    const points = samples.map(sample => convertToPoint(sample, whiteSample));
    const tintCost = TINT_WEIGHT * getSaturation(whiteSample) ** 2;
    return palettes.map(referencePoints => ({
      whiteSample,
      referencePoints,
      cost: getPaletteError(points, referencePoints) + tintCost,
    }));
  });
  return findMinimum(calibrations, ({cost}) => cost);
}
