import {getNeighborFaces} from './geometry';

export const COLOR_NAMES = ['white', 'yellow', 'blue', 'green', 'red', 'orange'];

/** A color scheme maps each face letter to one of `COLOR_NAMES`. */
export const STANDARD_COLOR_SCHEME = {
  U: 'yellow',
  R: 'red',
  F: 'blue',
  D: 'white',
  L: 'orange',
  B: 'green',
};

/** Returns the color name of each sticker, or 'unset'. */
export function getColorNames(stickers, colorScheme) {
  return [...stickers].map(face => colorScheme[face] ?? 'unset');
}

/** Returns the center colors at the `{top, right, bottom, left}` of `face`. */
export function getNeighborColors(face, colorScheme) {
  const sides = Object.entries(getNeighborFaces(face));
  return Object.fromEntries(sides.map(([side, neighbor]) => [side, colorScheme[neighbor]]));
}

export function getFaceByColor(colorScheme, colorName) {
  return Object.keys(colorScheme).find(face => colorScheme[face] === colorName);
}
