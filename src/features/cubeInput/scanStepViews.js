import {
  CUBE_ROTATION_MOVES,
  SCAN_STEPS,
  STANDARD_COLOR_SCHEME,
  applyMove,
  getCenterIndex,
  getColorNames,
  getFaceStickers,
  getNeighborColors,
  getViewStickers,
  FACES,
} from '../../engine';
import {BLANK_STICKERS} from '../../store';

/**
 * Returns how a standard cube looks at a scan step. `rotationMove` leads there from
 * `previousViewStickers`; both are undefined at the first step.
 */
export function getScanStepView(stepIndex) {
  const viewStickers = getViewStickers(BLANK_STICKERS, SCAN_STEPS[stepIndex]);
  const colorNames = getColorNames(viewStickers, STANDARD_COLOR_SCHEME);
  const centerColors = Object.fromEntries(
    FACES.map(face => [face, colorNames[getCenterIndex(face)]]),
  );
  const previousStep = SCAN_STEPS[stepIndex - 1];
  const previousViewStickers = previousStep && getViewStickers(BLANK_STICKERS, previousStep);
  return {
    viewStickers,
    previousViewStickers,
    rotationMove:
      previousStep &&
      CUBE_ROTATION_MOVES.find(move => applyMove(previousViewStickers, move) === viewStickers),
    frontColor: centerColors.F,
    topColor: centerColors.U,
    neighborColors: getNeighborColors('F', centerColors),
    blankColorNames: getFaceStickers(colorNames, 'F'),
  };
}
