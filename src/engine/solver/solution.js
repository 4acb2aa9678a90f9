import {FACE_MOVES, STAGES, applyMove, getCubeMove, isStageComplete} from '../cube';
import {assignFrontFaces, getGuideOrientation} from './frontFaces';

export const TOP_LAYER_SEQUENCES = FACE_MOVES.filter(({face}) => face === 'U').map(move => [move]);

/** Converts `viewMoves`, made with `frontFace` in front, to the frame of `stickers`. */
export function convertViewMoves(viewMoves, frontFace) {
  const orientation = getGuideOrientation(frontFace);
  return viewMoves.map(move => ({...move, ...getCubeMove(move, orientation), frontFace}));
}

/** Returns the stickers after 0, 1, ... all moves of a solution. */
export function listSolutionStates({sourceState, moves}) {
  const states = [sourceState];
  moves.forEach((move, index) => states.push(applyMove(states[index], move)));
  return states;
}

/** Gives each move the first stage that no state before it has completed. */
export function assignStages(sourceState, moves) {
  const states = listSolutionStates({sourceState, moves});
  return moves.map((move, index) => {
    const earlierStates = states.slice(0, index + 1);
    const isOpen = stage => !earlierStates.some(state => isStageComplete(state, stage));
    return {...move, stage: STAGES.find(isOpen) ?? 'solved'};
  });
}

/** Builds a solution from `moves` that have a `stage`, filling in the fields that they lack. */
export function createSolution(sourceState, moves, initialFrontFaces) {
  return {
    sourceState,
    moves: assignFrontFaces(moves, initialFrontFaces).map(move => ({
      face: move.face,
      turns: move.turns,
      stage: move.stage,
      frontFace: move.frontFace,
      algorithmId: move.algorithmId ?? null,
      targetStickerIndex: move.targetStickerIndex ?? null,
    })),
  };
}
