import {
  COLOR_NAMES,
  STANDARD_COLOR_SCHEME,
  STICKER_GEOMETRY,
  STICKER_INDEXES,
  isCenterIndex,
} from '../../src/engine';
import {getButton} from './app';

function getNetCell(page, stickerIndex) {
  const {face, row, column} = STICKER_GEOMETRY[stickerIndex];
  return getButton(
    page,
    new RegExp(
      `^Flat cube, ${STANDARD_COLOR_SCHEME[face]} side, row ${row + 1}, column ${column + 1}`,
    ),
  );
}

export function selectColor(page, colorName) {
  return page.getByRole('radio', {name: new RegExp(`^${colorName}`, 'i')}).tap();
}

/** Paints `stickers` onto the blank net, one color at a time. */
export async function paintCube(page, stickers) {
  for (const colorName of COLOR_NAMES) {
    await selectColor(page, colorName);
    const indexes = STICKER_INDEXES.filter(
      index => STANDARD_COLOR_SCHEME[stickers[index]] === colorName && !isCenterIndex(index),
    );
    for (const index of indexes) {
      await getNetCell(page, index).tap();
    }
  }
}
