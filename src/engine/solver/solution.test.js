// The guide derives its progress from `stage`, so these rules hold for every kind of solution.
import seedrandom from 'seedrandom';
import {
  SOLVED_STICKERS,
  STAGES,
  applyMoves,
  createRandomStickers,
  createScramble,
  getOppositeFace,
  invertMoves,
  isStageComplete,
} from '../cube';
import {listSolutionStates, recoverSolution, solveCube} from '.';

const getRandom = seedrandom('solution');

function createFullSolution() {
  return solveCube(createRandomStickers(getRandom));
}

function createShortSolution() {
  return solveCube(applyMoves(SOLVED_STICKERS, createScramble(4, getRandom)));
}

function createUndoSolution() {
  const scramble = createScramble(20, getRandom);
  return {sourceState: applyMoves(SOLVED_STICKERS, scramble), moves: invertMoves(scramble)};
}

function recoverAtEveryStep(solution, strayMoveCount) {
  return listSolutionStates(solution).map((state, currentIndex) => {
    const stickers = applyMoves(state, createScramble(strayMoveCount, getRandom));
    return recoverSolution({...solution, currentIndex}, stickers);
  });
}

describe.each([
  ['full solutions', Array.from({length: 40}, createFullSolution)],
  ['short solutions', Array.from({length: 40}, createShortSolution)],
  ['recoveries from one stray move', recoverAtEveryStep(createFullSolution(), 1)],
  ['recoveries from two stray moves', recoverAtEveryStep(createFullSolution(), 2)],
  ['recoveries onto moves without a stage', recoverAtEveryStep(createUndoSolution(), 1)],
])('%s', (_, solutions) => {
  const steps = solutions.flatMap(solution => {
    const states = listSolutionStates(solution);
    return solution.moves.map((move, index) => ({
      ...move,
      nextStage: solution.moves[index + 1]?.stage,
      stickersAfter: states[index + 1],
    }));
  });

  test('end in a solved cube', () => {
    const endStates = solutions.map(({sourceState, moves}) => applyMoves(sourceState, moves));
    expect(new Set(endStates)).toEqual(new Set([SOLVED_STICKERS]));
  });

  test('never return to an earlier stage', () => {
    const backwardSteps = steps.filter(
      ({stage, nextStage}) => nextStage && STAGES.indexOf(nextStage) < STAGES.indexOf(stage),
    );
    expect(backwardSteps).toEqual([]);
  });

  test('complete each stage with its last move', () => {
    const lastSteps = steps.filter(({stage, nextStage}) => stage !== nextStage);
    expect(lastSteps.filter(step => !isStageComplete(step.stickersAfter, step.stage))).toEqual([]);
  });

  test('never turn the back layer', () => {
    expect(steps.filter(({face, frontFace}) => face === getOppositeFace(frontFace))).toEqual([]);
  });
});
