import {FACES, getOppositeFace} from '../cube';

export const FRONT_FACES = ['F', 'R', 'B', 'L'];

// Per turned face, the front faces that keep it off the back.
const ALLOWED_FRONT_FACES = Object.fromEntries(
  FACES.map(face => [face, FRONT_FACES.filter(frontFace => frontFace !== getOppositeFace(face))]),
);

/** The guide always holds U on top. */
export function getGuideOrientation(frontFace) {
  return {topFace: 'U', frontFace};
}

/**
 * Splits `moves` into the fewest runs that need no cube rotation, as `{moveCount, frontFaces}`.
 * The first run is held with one of `initialFrontFaces` and may be empty. A move that already has
 * a `frontFace` allows only that one.
 */
export function listFrontFaceRuns(moves, initialFrontFaces) {
  let run = {moveCount: 0, frontFaces: initialFrontFaces};
  const runs = [run];
  for (const move of moves) {
    const allowedFaces = move.frontFace ? [move.frontFace] : ALLOWED_FRONT_FACES[move.face];
    const sharedFaces = run.frontFaces.filter(face => allowedFaces.includes(face));
    if (sharedFaces.length > 0) {
      run.moveCount += 1;
      run.frontFaces = sharedFaces;
    } else {
      run = {moveCount: 1, frontFaces: allowedFaces};
      runs.push(run);
    }
  }
  return runs;
}

/** Gives every move a `frontFace`, with no back-layer turn and the fewest cube rotations. */
export function assignFrontFaces(moves, initialFrontFaces) {
  const frontFaces = listFrontFaceRuns(moves, initialFrontFaces).flatMap(run =>
    Array(run.moveCount).fill(run.frontFaces[0]),
  );
  return moves.map((move, index) => ({...move, frontFace: frontFaces[index]}));
}

/** Returns the number of cube rotations between the `moves` of a solution. */
export function countFrontFaceChanges(moves) {
  return listFrontFaceRuns(moves, FRONT_FACES).length - 1;
}
