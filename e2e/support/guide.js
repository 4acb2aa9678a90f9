import Cube from 'cubejs';
import {STANDARD_COLOR_SCHEME, getFaceByColor} from '../../src/engine';
import {CAPTION_MOVES} from '../../test/captionMoves';
import {getVisibleText, tapButtons, tapGuardedButton} from './app';

// The side faces in the order in which a spin to the left brings them to the front.
const SIDE_FACES = ['F', 'R', 'B', 'L'];

export async function resumeGuide(page) {
  await tapButtons(page, 'Solve My Cube', 'Continue');
  await tapGuardedButton(page, 'Before the turn');
}

export async function readStepNumber(page) {
  return Number((await getVisibleText(page, /^Step \d+ of/).textContent()).split(' ')[1]);
}

export async function readFrontFace(page) {
  const [colorName] = (await getVisibleText(page, /looks at you$/).textContent()).split(' ');
  return getFaceByColor(STANDARD_COLOR_SCHEME, colorName.toLowerCase());
}

/**
 * Goes from step 0 to the final question, and applies only what each caption says to a cubejs cube
 * that starts as `stickers`. Returns that cube.
 */
export async function followCaptions(page, stickers) {
  const cube = Cube.fromString(stickers);
  let frontIndex = SIDE_FACES.indexOf(await readFrontFace(page));

  function applyNotation([letter, suffix = '']) {
    if (letter === 'y') {
      frontIndex += suffix ? -1 : 1;
    } else if (SIDE_FACES.includes(letter)) {
      cube.move(
        SIDE_FACES.at((frontIndex + SIDE_FACES.indexOf(letter)) % SIDE_FACES.length) + suffix,
      );
    } else {
      cube.move(letter + suffix);
    }
  }

  while (!(await getVisibleText(page, 'Is your cube solved?').isVisible())) {
    const notation = CAPTION_MOVES[await page.getByRole('heading', {level: 2}).textContent()];
    const repeatCount = (await getVisibleText(page, '2 times').isVisible()) ? 2 : 1;
    if (notation) {
      Array(repeatCount).fill(notation).forEach(applyNotation);
    }
    await tapGuardedButton(page, /^(Ready|Yes|Keep going)$/);
  }
  return cube;
}
