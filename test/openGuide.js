import {solveCube} from '../src/engine';
import {renderApp, tapButtons} from './renderApp';
import {createStoredGuide} from './storedStates';
import {SCRAMBLED_STICKERS} from './syntheticScan';

export const SOLUTION = solveCube(SCRAMBLED_STICKERS);
export const STEP_COUNT = SOLUTION.moves.length;

/** Returns the first step for whose `(move, nextMove)` the predicate holds. */
export function findStepNumber(isMatch) {
  return SOLUTION.moves.findIndex((move, index) => isMatch(move, SOLUTION.moves[index + 1])) + 1;
}

/** A quarter turn whose next two steps keep its front face and its stage. */
export const PLAIN_STEP = findStepNumber(move => move.algorithmId === 'cornerInsert');

/** Opens the guide of `SOLUTION` at `stepNumber`. */
export async function openGuide(stepNumber, {settings = {}, playbackSpeed = 1, ...options} = {}) {
  const guide = {...createStoredGuide(SCRAMBLED_STICKERS, stepNumber), playbackSpeed};
  const app = await renderApp({stored: {guide, settings}, ...options});
  await tapButtons('Solve My Cube', 'Continue', 'Before the turn');
  return app;
}
