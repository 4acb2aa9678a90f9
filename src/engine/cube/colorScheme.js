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

export function getFaceByColor(colorScheme, colorName) {
  return Object.keys(colorScheme).find(face => colorScheme[face] === colorName);
}
