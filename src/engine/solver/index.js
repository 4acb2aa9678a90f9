export {ALGORITHMS} from './algorithms';
export {listIncorrectMoves} from './incorrectMoves';
export {findRejoinMoves, recoverSolution} from './recovery';
export {solveCube} from './solveCube';
