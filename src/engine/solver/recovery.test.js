import seedrandom from 'seedrandom';
import {
  SOLVED_STICKERS,
  applyMoves,
  createRandomStickers,
  createScramble,
  formatMoves,
  invertMoves,
  parseMoves,
} from '../cube';
import {findRejoinMoves, listSolutionStates, recoverSolution, solveCube} from '.';

const FULL_SOLUTION = solveCube(createRandomStickers(seedrandom('recovery')));

// Sune with face L in front.
const SUNE_SOLUTION = solveCube(createStickersSolvedBy("F U F' U F U2 F'"));

function createStickersSolvedBy(notation) {
  return applyMoves(SOLVED_STICKERS, invertMoves(parseMoves(notation)));
}

function recoverSune(currentIndex, madeNotation) {
  const stickers = applyMoves(SUNE_SOLUTION.sourceState, parseMoves(madeNotation));
  return recoverSolution({...SUNE_SOLUTION, currentIndex}, stickers).moves;
}

describe('recoverSolution', () => {
  test.each([0, 1, 2])('adds at most %i steps after that many stray moves', strayMoveCount => {
    const getRandom = seedrandom('stray moves');
    const extraStepCounts = listSolutionStates(FULL_SOLUTION).map((state, currentIndex) => {
      const stickers = applyMoves(state, createScramble(strayMoveCount, getRandom));
      const {moves} = recoverSolution({...FULL_SOLUTION, currentIndex}, stickers);
      return moves.length - (FULL_SOLUTION.moves.length - currentIndex);
    });
    expect(Math.max(...extraStepCounts)).toBe(strayMoveCount);
  });

  test('corrects a turn in the opposite direction with one half turn', () => {
    expect(formatMoves(recoverSune(1, "F'"))).toBe("F2 U F' U F U2 F'");
  });

  test('keeps the remaining moves when solving again is equally short', () => {
    expect(recoverSune(5, "F U F' U")).toEqual(SUNE_SOLUTION.moves.slice(4));
  });

  test('gives a correction the stage that it interrupts', () => {
    expect(recoverSune(2, 'F D')[0]).toMatchObject({face: 'D', turns: -1, stage: 'solved'});
  });

  test('keeps the held frontFace for a correction', () => {
    expect(recoverSune(2, 'F D')[0].frontFace).toBe('L');
  });

  test('rotates the cube only for the correction of a back-layer turn', () => {
    const frontFaces = recoverSune(2, 'F R').map(move => move.frontFace);
    expect(frontFaces.join('')).toBe('FLLLLLL');
  });

  test('keeps the held frontFace when it solves again', () => {
    const stickers = createStickersSolvedBy('D F D');
    const {moves} = recoverSolution({...SUNE_SOLUTION, currentIndex: 1}, stickers);
    expect(moves.map(move => move.frontFace)).toEqual(['L', 'L', 'L']);
  });

  test('solves an unrelated cube again', () => {
    const stickers = createRandomStickers(seedrandom('unrelated'));
    expect(recoverSolution(FULL_SOLUTION, stickers)).toEqual(solveCube(stickers));
  });

  test('solves again when that is shorter than rejoining', () => {
    const moves = parseMoves("R U R' U' ".repeat(5));
    const sourceState = applyMoves(SOLVED_STICKERS, invertMoves(moves));
    expect(formatMoves(recoverSolution({sourceState, moves}, sourceState).moves)).toBe("U R U' R'");
  });

  test('returns no moves for a solved cube', () => {
    expect(recoverSolution(FULL_SOLUTION, SOLVED_STICKERS).moves).toEqual([]);
  });

  test('throws on an invalid cube', () => {
    expect(() => recoverSolution(FULL_SOLUTION, 'U'.repeat(54))).toThrow('colorCount');
  });
});

describe('findRejoinMoves', () => {
  const notation = 'B R D L F';
  const solution = {sourceState: createStickersSolvedBy(notation), moves: parseMoves(notation)};

  test.each([
    ['B R', 'D L F'],
    ["B R'", 'R2 D L F'],
    ['B U F', "F' U' R D L F"],
    ['B R D L F', ''],
  ])('after %s returns "%s"', (madeNotation, expectedNotation) => {
    const stickers = applyMoves(solution.sourceState, parseMoves(madeNotation));
    expect(formatMoves(findRejoinMoves(solution, stickers))).toBe(expectedNotation);
  });

  test('returns null after three stray moves', () => {
    const stickers = applyMoves(solution.sourceState, parseMoves('U F U'));
    expect(findRejoinMoves(solution, stickers)).toBeNull();
  });
});
