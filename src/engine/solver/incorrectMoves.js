import {
  applyMove,
  applyMoves,
  getCubeMove,
  getFaceStickers,
  getOppositeFace,
  getViewMove,
  getViewStickers,
  invertMove,
} from '../cube';
import {getGuideOrientation} from './frontFaces';

const VISIBLE_FACES = ['U', 'F', 'R'];

/** Returns the 27 stickers of the top, front and right faces with `frontFace` in front. */
export function getVisibleStickers(stickers, frontFace) {
  const viewStickers = getViewStickers(stickers, getGuideOrientation(frontFace));
  return VISIBLE_FACES.map(face => getFaceStickers(viewStickers, face)).join('');
}

/** Returns `{kind, moves}` for what a child is likely to do in place of `move`. */
function listSubstitutions(move, previousFrontFace) {
  const substitutions = [
    {kind: 'oppositeDirection', moves: [invertMove(move)]},
    {kind: 'skipped', moves: []},
    ...(move.turns === 2
      ? [
          {kind: 'incomplete', moves: [{face: move.face, turns: 1}]},
          {kind: 'incompleteInverse', moves: [{face: move.face, turns: -1}]},
        ]
      : [{kind: 'repeated', moves: [move, move]}]),
    // The opposite layer follows the same arrow, which is the inverse as seen from its own face.
    {kind: 'oppositeLayer', moves: [invertMove({...move, face: getOppositeFace(move.face)})]},
  ];
  if (previousFrontFace !== move.frontFace) {
    const viewMove = getViewMove(move, getGuideOrientation(move.frontFace));
    const cubeMove = getCubeMove(viewMove, getGuideOrientation(previousFrontFace));
    substitutions.push({kind: 'rotationSkipped', moves: [cubeMove]});
  }
  return substitutions;
}

/**
 * Returns `{kind, stickers}` for the likely incorrect moves at `stepNumber` (1 to the move count).
 * Each result differs in its visible stickers from the others and from the correct state.
 */
export function listIncorrectMoves({sourceState, moves}, stepNumber) {
  const move = moves[stepNumber - 1];
  if (!move) {
    throw new RangeError(`stepNumber ${stepNumber} is outside 1..${moves.length}`);
  }
  const previousMoves = moves.slice(0, stepNumber - 1);
  const previousStickers = applyMoves(sourceState, previousMoves);
  const previousFrontFace = (previousMoves.at(-1) ?? move).frontFace;
  const candidates = listSubstitutions(move, previousFrontFace).map(substitution => ({
    kind: substitution.kind,
    stickers: applyMoves(previousStickers, substitution.moves),
  }));
  const correctView = getVisibleStickers(applyMove(previousStickers, move), move.frontFace);
  const views = candidates.map(({stickers}) => getVisibleStickers(stickers, move.frontFace));
  return candidates.filter(
    (_, index) => views[index] !== correctView && views.indexOf(views[index]) === index,
  );
}
