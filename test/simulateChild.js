// A child who follows the guide with a real cube, makes incorrect moves at random, compares the
// cube with the screen after every step, and corrects only by choosing from the pictures. The
// incorrect moves are modeled here on the cube as held, independently of `listIncorrectMoves`.
import {
  SOLVED_STICKERS,
  applyMove,
  applyMoves,
  getCubeMove,
  getLayerRotation,
  getMoveForLayerRotation,
  getViewMove,
  invertMove,
  pickRandomItem,
} from '../src/engine/cube';
import {
  getGuideOrientation,
  listIncorrectMoves,
  recoverSolution,
  solveCube,
} from '../src/engine/solver';
import {getVisibleStickers} from '../src/engine/solver/incorrectMoves';

const INCORRECT_MOVE_PROBABILITY = 0.1;

/** An attempt is `{viewMoves, frontFace}`: what the child turns, and how the cube is held. */
function listIncorrectAttempts(viewMove, frontFace, previousFrontFace) {
  const rotation = getLayerRotation(viewMove);
  const oppositeLayerMove = getMoveForLayerRotation({...rotation, layers: [-rotation.layers[0]]});
  const incorrectTurns =
    viewMove.turns === 2
      ? [[{...viewMove, turns: 1}]]
      : [[invertMove(viewMove)], [viewMove, viewMove]];
  const attempts = [[], [oppositeLayerMove], ...incorrectTurns].map(viewMoves => ({
    viewMoves,
    frontFace,
  }));
  return previousFrontFace === frontFace
    ? attempts
    : [...attempts, {viewMoves: [viewMove], frontFace: previousFrontFace}];
}

/** Returns the `cubeMoves` that the child makes for the next step of `solution`. */
function attemptStep({moves, currentIndex}, getRandom) {
  const move = moves[currentIndex];
  const previousMove = moves[currentIndex - 1] ?? move;
  const viewMove = getViewMove(move, getGuideOrientation(move.frontFace));
  const isIncorrect = getRandom() < INCORRECT_MOVE_PROBABILITY;
  const {viewMoves, frontFace} = isIncorrect
    ? pickRandomItem(
        listIncorrectAttempts(viewMove, move.frontFace, previousMove.frontFace),
        getRandom,
      )
    : {viewMoves: [viewMove], frontFace: move.frontFace};
  const orientation = getGuideOrientation(frontFace);
  return {isIncorrect, cubeMoves: viewMoves.map(madeMove => getCubeMove(madeMove, orientation))};
}

/** Returns the first state on screen that looks like `realStickers`, or undefined. */
function findMatchingStickers(solution, expectedStickers, realStickers) {
  const {frontFace} = solution.moves[solution.currentIndex - 1];
  const isMatch = stickers =>
    getVisibleStickers(stickers, frontFace) === getVisibleStickers(realStickers, frontFace);
  if (isMatch(expectedStickers)) {
    return expectedStickers;
  }
  return listIncorrectMoves(solution, solution.currentIndex)
    .map(({stickers}) => stickers)
    .find(isMatch);
}

/**
 * Returns `{isSolved, turnCount, stepCount, incorrectMoveCount, ambiguousMatchCount}`. `turnCount`
 * counts the layer turns made and `stepCount` the steps shown. A match is ambiguous when the chosen
 * picture differs from the real cube in hidden stickers. The child stops when no picture matches.
 */
export function simulateChild(sourceState, getRandom) {
  const counts = {turnCount: 0, stepCount: 0, incorrectMoveCount: 0, ambiguousMatchCount: 0};
  let solution = {...solveCube(sourceState), currentIndex: 0};
  let realStickers = sourceState;
  let guideStickers = sourceState;
  while (solution.currentIndex < solution.moves.length) {
    const {isIncorrect, cubeMoves} = attemptStep(solution, getRandom);
    const expectedStickers = applyMove(guideStickers, solution.moves[solution.currentIndex]);
    realStickers = applyMoves(realStickers, cubeMoves);
    solution = {...solution, currentIndex: solution.currentIndex + 1};
    counts.turnCount += cubeMoves.length;
    counts.stepCount += 1;
    counts.incorrectMoveCount += Number(isIncorrect);

    guideStickers = findMatchingStickers(solution, expectedStickers, realStickers);
    if (!guideStickers) {
      break;
    }
    counts.ambiguousMatchCount += Number(guideStickers !== realStickers);
    if (guideStickers !== expectedStickers) {
      solution = {...recoverSolution(solution, guideStickers), currentIndex: 0};
    }
  }
  return {isSolved: realStickers === SOLVED_STICKERS, ...counts};
}
