// Generates what a camera sees of a cube: samples, captures and RGBA images. Equal options give
// equal results. Every function that takes `options` reads these fields, all optional:
// `colorScheme`, `lighting` (of LIGHTINGS), `cubeStyle` (of CUBE_STYLES), `logoColor` (`[r, g, b]`
// printed on the white center), `orientations` (one per capture), `seed`, and `blends`, which maps
// a sticker index to the `{colorName, fraction}` that is mixed into its color.
import seedrandom from 'seedrandom';
import {
  CENTER_CELL_INDEX,
  FACES,
  STANDARD_COLOR_SCHEME,
  STICKER_INDEXES,
  addVectors,
  getNeighborFaces,
  permuteStickers,
  scaleVector,
} from '../src/engine/cube';
import {SCAN_STEPS, classifyFace, getCaptureStickerIndexes} from '../src/engine/recognition';

/** A legal cube whose faces fit together in only one way. */
export const SCRAMBLED_STICKERS = 'FLLRUFBFUBLDRRDBFFDDRBFURULFLULDUDRDLBRRLULDUFBUBBFRDB';

const EVEN_EXPOSURES = [1, 1, 1, 1, 1, 1];

/** `tint` scales the channels, `exposures` the faces (URFDLB); `noise` is in 8-bit levels. */
export const LIGHTINGS = {
  daylight: {tint: [1, 1, 1], exposures: EVEN_EXPOSURES, noise: 4},
  warmLamp: {tint: [1, 0.8, 0.55], exposures: EVEN_EXPOSURES, noise: 4},
  blueShade: {tint: [0.7, 0.85, 1], exposures: EVEN_EXPOSURES, noise: 4},
  dim: {tint: [0.3, 0.28, 0.25], exposures: EVEN_EXPOSURES, noise: 2},
  unevenExposure: {tint: [1, 0.95, 0.85], exposures: [0.8, 1.15, 0.5, 0.7, 0.55, 1], noise: 4},
  dark: {tint: [0.03, 0.03, 0.03], exposures: EVEN_EXPOSURES, noise: 2},
};

const STICKER_COLORS = {
  white: [235, 235, 230],
  yellow: [230, 210, 40],
  blue: [20, 70, 175],
  green: [20, 150, 75],
  red: [180, 25, 35],
  orange: [240, 105, 25],
};

const PLASTIC_COLORS = {
  white: [220, 220, 220],
  yellow: [215, 230, 45],
  blue: [15, 120, 215],
  green: [45, 205, 70],
  red: [225, 35, 45],
  orange: [250, 110, 35],
};

/** `borderFraction` is the part of a cell's width that shows `bodyColor` at each side. */
export const CUBE_STYLES = {
  blackBody: {colors: STICKER_COLORS, bodyColor: [18, 18, 18], borderFraction: 0.09},
  whiteBody: {colors: STICKER_COLORS, bodyColor: [240, 240, 238], borderFraction: 0.12},
  stickerless: {colors: PLASTIC_COLORS, bodyColor: [60, 60, 60], borderFraction: 0.02},
};

export const MIRRORED_COLOR_SCHEME = {...STANDARD_COLOR_SCHEME, R: 'orange', L: 'red'};
export const WHITE_OPPOSITE_BLUE_COLOR_SCHEME = {...STANDARD_COLOR_SCHEME, U: 'blue', F: 'yellow'};

const DEFAULT_OPTIONS = {
  colorScheme: STANDARD_COLOR_SCHEME,
  lighting: LIGHTINGS.daylight,
  cubeStyle: CUBE_STYLES.blackBody,
  logoColor: null,
  orientations: SCAN_STEPS,
  seed: 'scan',
  blends: {},
};

// Large enough to cover most of the sampled area, so the median is the logo's color.
const LOGO_RADIUS_FRACTION = 0.22;
const MAX_CELL_SHADING = 0.1;

function getStickerColor(colors, colorName, blend = {colorName, fraction: 0}) {
  return addVectors(
    scaleVector(colors[colorName], 1 - blend.fraction),
    scaleVector(colors[blend.colorName], blend.fraction),
  );
}

/** Returns a function from a cell and a position in it (0 to 1) to the photographed `[r, g, b]`. */
function createFaceShader(stickers, orientation, options) {
  const {colorScheme, lighting, cubeStyle, logoColor, seed, blends} = {
    ...DEFAULT_OPTIONS,
    ...options,
  };
  const getRandom = seedrandom.alea(`${seed} ${orientation.frontFace}`);
  const exposure = lighting.exposures[FACES.indexOf(orientation.frontFace)];
  const cells = getCaptureStickerIndexes(orientation).map(index => ({
    colorName: colorScheme[stickers[index]],
    blend: blends[index],
    gain: exposure * (1 - MAX_CELL_SHADING * getRandom()),
  }));

  function getSurfaceColor(cellIndex, x, y) {
    const {colorName, blend} = cells[cellIndex];
    if (Math.min(x, y, 1 - x, 1 - y) < cubeStyle.borderFraction) {
      return cubeStyle.bodyColor;
    }
    const hasLogo = logoColor && colorName === 'white' && cellIndex === CENTER_CELL_INDEX;
    const isOnLogo = hasLogo && Math.hypot(x - 0.5, y - 0.5) < LOGO_RADIUS_FRACTION;
    return isOnLogo ? logoColor : getStickerColor(cubeStyle.colors, colorName, blend);
  }

  return (cellIndex, x, y) =>
    getSurfaceColor(cellIndex, x, y).map((level, channel) => {
      const noise = (2 * getRandom() - 1) * lighting.noise;
      const litLevel = level * lighting.tint[channel] * cells[cellIndex].gain + noise;
      return Math.min(Math.max(Math.round(litLevel), 0), 255);
    });
}

/** Returns the nine samples of the face that `orientation` shows, row by row. */
export function createFaceSamples(stickers, orientation, options = {}) {
  const getColor = createFaceShader(stickers, orientation, options);
  return Array.from({length: 9}, (_, cellIndex) => getColor(cellIndex, 0.5, 0.5));
}

/** Returns `{data, width, height}`: an RGBA image of one face, `options.size` pixels square. */
export function createFaceImage(stickers, orientation, {size = 120, ...options} = {}) {
  const getColor = createFaceShader(stickers, orientation, options);
  const data = new Uint8Array(size * size * 4);
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const x = ((column + 0.5) * 3) / size;
      const y = ((row + 0.5) * 3) / size;
      const color = getColor(Math.floor(y) * 3 + Math.floor(x), x % 1, y % 1);
      data.set([...color, 255], (row * size + column) * 4);
    }
  }
  return {data, width: size, height: size};
}

/** Returns 54 samples in URFDLB order, as `recognizeCube` takes them. */
export function createCubeSamples(stickers, options = {}) {
  return FACES.flatMap(face =>
    createFaceSamples(stickers, {topFace: getNeighborFaces(face).top, frontFace: face}, options),
  );
}

/** Returns the captures that accepting each of `faces` (lists of nine samples) in turn leaves. */
export function captureFaces(faces) {
  const captures = [];
  for (const samples of faces) {
    captures.push({samples, ...classifyFace(samples, captures), corrections: {}});
  }
  return captures;
}

/** Returns one capture per entry of `options.orientations`, as `assembleScan` takes them. */
export function createCaptures(stickers, options = {}) {
  const {orientations} = {...DEFAULT_OPTIONS, ...options};
  return captureFaces(
    orientations.map(orientation => createFaceSamples(stickers, orientation, options)),
  );
}

/** Returns the source index of each sticker when the piece in `slot` is twisted or flipped. */
export function getTwistIndexes(slot) {
  return STICKER_INDEXES.map(index =>
    slot.includes(index) ? slot.at(slot.indexOf(index) - 1) : index,
  );
}

/** Returns `stickers` with the piece in `slot` twisted (a corner) or flipped (an edge). */
export function twistPiece(stickers, slot) {
  return permuteStickers(stickers, getTwistIndexes(slot));
}

/** Returns `orientation` with the cube rolled about the camera axis by 0 to 3 `quarterTurns`. */
export function rollOrientation({topFace, frontFace}, quarterTurns) {
  const neighborFaces = Object.values(getNeighborFaces(frontFace));
  const topIndex = (neighborFaces.indexOf(topFace) + quarterTurns) % neighborFaces.length;
  return {topFace: neighborFaces[topIndex], frontFace};
}

/** Returns the `blends` that move a red and an orange sticker toward each other by `fraction`. */
export function createRedOrangeBlends({redIndex, orangeIndex, fraction}) {
  return {[redIndex]: {colorName: 'orange', fraction}, [orangeIndex]: {colorName: 'red', fraction}};
}
