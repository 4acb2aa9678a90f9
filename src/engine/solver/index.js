export {ALGORITHMS} from './algorithms';
export {getGuideOrientation} from './frontFaces';
export {listIncorrectMoves} from './incorrectMoves';
export {findRejoinMoves, recoverSolution} from './recovery';
export {listSolutionStates} from './solution';
export {solveCube} from './solveCube';
