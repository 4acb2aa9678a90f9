import {STICKER_GEOMETRY} from '../../engine';
import {capitalizeText} from './formatting';

/** Per move letter: the captions of the clockwise and the counterclockwise move. */
const MOVE_CAPTIONS = {
  R: ['Right side up', 'Right side down'],
  L: ['Left side down', 'Left side up'],
  U: ['Top to the left', 'Top to the right'],
  D: ['Bottom to the right', 'Bottom to the left'],
  F: ['Front rolls right', 'Front rolls left'],
  B: ['Back rolls left', 'Back rolls right'],
  M: ['Middle down', 'Middle up'],
  E: ['Middle to the right', 'Middle to the left'],
  S: ['Middle rolls right', 'Middle rolls left'],
  x: ['Tip the cube up', 'Tip the cube down'],
  y: ['Spin the cube left', 'Spin the cube right'],
  z: ['Roll the cube right', 'Roll the cube left'],
};

export function isHalfTurn(move) {
  return Math.abs(move.turns) === 2;
}

/** Names one quarter turn of `viewMove`, as the child sees the cube. */
export function getMoveCaption(viewMove) {
  const [clockwiseCaption, counterclockwiseCaption] = MOVE_CAPTIONS[viewMove.face];
  return viewMove.turns > 0 ? clockwiseCaption : counterclockwiseCaption;
}

export function getMoveSentence(viewMove) {
  return `${getMoveCaption(viewMove)}${isHalfTurn(viewMove) ? ', two times' : ''}.`;
}

export function getStageTitle(stage, colorScheme) {
  return {
    cross: `${capitalizeText(colorScheme.D)} cross`,
    firstLayer: 'First layer',
    secondLayer: 'Middle layer',
    topCross: `${capitalizeText(colorScheme.U)} cross`,
    solved: 'The big finish',
  }[stage];
}

export function getCellLabel(stickerIndex, colorName, isFlagged) {
  const {row, column} = STICKER_GEOMETRY[stickerIndex];
  const color = colorName === 'unset' ? 'empty' : colorName;
  return `row ${row + 1}, column ${column + 1}: ${color}${isFlagged ? ', check this one' : ''}`;
}
