import Cube from 'cubejs';
import seedrandom from 'seedrandom';
import {
  FACE_MOVES,
  SOLVED_STICKERS,
  STAGES,
  applyMoves,
  createRandomStickers,
  formatMoves,
  getPieceStickerIndexes,
  getViewMove,
  invertMoves,
  isStageComplete,
  parseMoves,
  pickRandomItem,
  swapStickers,
} from '../cube';
import {countFrontFaceChanges} from './frontFaces';
import {getSlotStage} from './locations';
import {ALGORITHMS, getGuideOrientation, listSolutionStates, solveCube} from '.';

const PIECE_STAGES = ['cross', 'firstLayer', 'secondLayer'];

const getRandom = seedrandom('solveCube');
const SOLUTIONS = Array.from({length: 100}, () => solveCube(createRandomStickers(getRandom)));
const ALL_MOVES = SOLUTIONS.flatMap(({moves}) => moves);
const VARIANTS = ALGORITHMS.flatMap(({id, stage, variants}) =>
  variants.map(variant => ({algorithmId: id, stage, variantId: variant.id, moves: variant.moves})),
);

function solveScramble(notation) {
  return solveCube(applyMoves(SOLVED_STICKERS, parseMoves(notation)));
}

function getHeldMove(move) {
  return getViewMove(move, getGuideOrientation(move.frontFace));
}

/** Splits the algorithm moves of a solution into one list per execution of an algorithm. */
function listAlgorithmExecutions(moves) {
  const startIndex = moves.findIndex(move => move.algorithmId);
  if (startIndex === -1) {
    return [];
  }
  const variant = VARIANTS.find(({algorithmId}) => algorithmId === moves[startIndex].algorithmId);
  const endIndex = startIndex + variant.moves.length;
  return [moves.slice(startIndex, endIndex), ...listAlgorithmExecutions(moves.slice(endIndex))];
}

describe('on random cubes', () => {
  const executions = SOLUTIONS.flatMap(({moves}) => listAlgorithmExecutions(moves));

  test('the moves solve a cubejs cube', () => {
    const solved = SOLUTIONS.filter(({sourceState, moves}) =>
      Cube.fromString(sourceState).move(formatMoves(moves)).isSolved(),
    );
    expect(solved).toHaveLength(100);
  });

  test('the same cube gets the same solution', () => {
    expect(solveCube(SOLUTIONS[0].sourceState)).toEqual(SOLUTIONS[0]);
  });

  test('a solution is unchanged by JSON serialization', () => {
    expect(JSON.parse(JSON.stringify(SOLUTIONS[0]))).toStrictEqual(SOLUTIONS[0]);
  });

  test('the mean step count is at most 52', () => {
    expect(ALL_MOVES.length / SOLUTIONS.length).toBeLessThanOrEqual(52);
  });

  test('no solution has more than 70 steps', () => {
    expect(Math.max(...SOLUTIONS.map(({moves}) => moves.length))).toBeLessThanOrEqual(70);
  });

  test('frontFace changes at most 6 times on average', () => {
    const changeCount = SOLUTIONS.reduce((sum, {moves}) => sum + countFrontFaceChanges(moves), 0);
    expect(changeCount / SOLUTIONS.length).toBeLessThanOrEqual(6);
  });

  test('after the cross, a move outside an algorithm turns the top layer', () => {
    const setupMoves = ALL_MOVES.filter(move => move.stage !== 'cross' && !move.algorithmId);
    expect(new Set(setupMoves.map(move => move.face))).toEqual(new Set(['U']));
  });

  test('the algorithms used are exactly the listed variants, intact and in their stage', () => {
    const used = executions.map(
      moves => `${moves[0].stage} ${moves[0].algorithmId} ${formatMoves(moves.map(getHeldMove))}`,
    );
    const listed = VARIANTS.map(
      ({stage, algorithmId, moves}) => `${stage} ${algorithmId} ${formatMoves(moves)}`,
    );
    expect(new Set(used)).toEqual(new Set(listed));
  });

  test('frontFace never changes inside an algorithm', () => {
    expect(executions.filter(moves => countFrontFaceChanges(moves) > 0)).toEqual([]);
  });

  test('a move of the first two layers targets a piece of its stage', () => {
    const moves = ALL_MOVES.filter(move => PIECE_STAGES.includes(move.stage));
    expect(moves.filter(move => getSlotStage(move.targetStickerIndex) !== move.stage)).toEqual([]);
  });

  test('a last-layer move has no target', () => {
    const moves = ALL_MOVES.filter(move => !PIECE_STAGES.includes(move.stage));
    expect(new Set(moves.map(move => move.targetStickerIndex))).toEqual(new Set([null]));
  });

  test('the target piece is home when the target changes', () => {
    const unplacedIndexes = SOLUTIONS.flatMap(solution => {
      const states = listSolutionStates(solution);
      return solution.moves.flatMap(({targetStickerIndex}, moveIndex) => {
        const nextTarget = solution.moves[moveIndex + 1]?.targetStickerIndex;
        if (targetStickerIndex === null || targetStickerIndex === nextTarget) {
          return [];
        }
        return getPieceStickerIndexes(targetStickerIndex).filter(
          index => states[moveIndex + 1][index] !== SOLVED_STICKERS[index],
        );
      });
    });
    expect(unplacedIndexes).toEqual([]);
  });
});

describe('on nearly solved cubes', () => {
  test('a solved cube gets no moves', () => {
    expect(solveCube(SOLVED_STICKERS)).toEqual({sourceState: SOLVED_STICKERS, moves: []});
  });

  test.each([1, 2, 3, 4])('a cube %i turns from solved takes at most that many', turnCount => {
    const getScrambleRandom = seedrandom(`short ${turnCount}`);
    const solutions = Array.from({length: 30}, () => {
      const scramble = Array.from({length: turnCount}, () =>
        pickRandomItem(FACE_MOVES, getScrambleRandom),
      );
      return solveCube(applyMoves(SOLVED_STICKERS, scramble));
    });
    const endStates = solutions.map(({sourceState, moves}) =>
      applyMoves(sourceState, moves.slice(0, turnCount)),
    );
    expect(new Set(endStates)).toEqual(new Set([SOLVED_STICKERS]));
  });

  test('a turn of face B is made with another face in front', () => {
    expect(solveScramble('B').moves).toMatchObject([{face: 'B', turns: -1, frontFace: 'R'}]);
  });

  test('turns of three side faces need no cube rotation', () => {
    expect(solveScramble('F L B').moves.map(move => move.frontFace)).toEqual(['L', 'L', 'L']);
  });

  test('a move has the first stage that has not been reached', () => {
    const stages = solveScramble("U R U' R'").moves.map(move => move.stage);
    expect(stages).toEqual(['firstLayer', 'firstLayer', 'firstLayer', 'solved']);
  });

  test.each(VARIANTS)('$algorithmId $variantId alone solves its own case', ({moves}) => {
    const solution = solveCube(applyMoves(SOLVED_STICKERS, invertMoves(moves)));
    expect(formatMoves(solution.moves)).toBe(formatMoves(moves));
  });
});

test.each(STAGES.slice(0, -1))('a cube that starts with %s complete skips that stage', stage => {
  const completedStages = STAGES.slice(0, STAGES.indexOf(stage) + 1);
  const moves = SOLUTIONS.slice(0, 10).flatMap(solution => {
    const stickers = listSolutionStates(solution).find(state => isStageComplete(state, stage));
    return solveCube(stickers).moves;
  });
  expect(moves.filter(move => completedStages.includes(move.stage))).toEqual([]);
});

test.each([
  ['invalidFormat', 'UUU'],
  ['edgeFlip', swapStickers(SOLVED_STICKERS, 7, 19)],
])('throws on a cube with errorCode %s', (errorCode, stickers) => {
  expect(() => solveCube(stickers)).toThrow(errorCode);
});
