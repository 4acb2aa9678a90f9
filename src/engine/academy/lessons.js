import {SOLVED_STICKERS, applyMoves, invertMoves, parseMoves} from '../cube';
import {ALGORITHMS} from '../solver';

/**
 * The spec's `Lesson` records, plus `solutionMoves`, whose moves name their `algorithmId`.
 * Each start state is the solved cube with the lesson's solution undone.
 */
export const LESSONS = [
  createLesson('firstTurn', 'One little turn', 'cross', ['F']),
  createLesson('halfTurn', 'Two times', 'cross', ['R2']),
  createLesson('matchCenter', 'Match the middle', 'cross', ['U F2']),
  createLesson('twoEdges', 'Two go home', 'cross', ['U F2 R2']),
  createLesson('rightCorner', 'The Elevator', 'firstLayer', [getAlgorithm('cornerInsert')]),
  createLesson('leftCorner', 'Left Elevator', 'firstLayer', [
    getAlgorithm('cornerInsert', 'mirror'),
  ]),
  createLesson('frontCorner', 'Backward Elevator', 'firstLayer', [
    'U',
    getAlgorithm('cornerInsert', 'inverse'),
  ]),
  createLesson('leftFrontCorner', 'Backward on the left', 'firstLayer', [
    "U'",
    getAlgorithm('cornerInsert', 'mirrorInverse'),
  ]),
  createLesson('rightEdge', 'The Slide', 'secondLayer', ['U', getAlgorithm('edgeInsert')]),
  createLesson('leftEdge', 'Left Slide', 'secondLayer', [
    "U'",
    getAlgorithm('edgeInsert', 'mirror'),
  ]),
  createLesson('topLine', 'The Sunrise', 'topCross', [getAlgorithm('topCross')]),
  createLesson('topAngle', 'Backward Sunrise', 'topCross', [getAlgorithm('topCross', 'inverse')]),
  createLesson('lastTurn', 'The last turn', 'solved', ['U']),
  createLesson('cornerTwist', 'The Fish', 'solved', [getAlgorithm('sune')]),
  createLesson('cornerCycle', 'The Merry-Go-Round', 'solved', [getAlgorithm('cornerCycle'), 'U']),
  createLesson('wholeCube', 'A whole cube', 'solved', [
    'U F2 R2',
    getAlgorithm('cornerInsert', 'mirror'),
    getAlgorithm('cornerInsert'),
    'U',
    getAlgorithm('edgeInsert'),
    'U',
    getAlgorithm('topCross'),
    getAlgorithm('sune'),
  ]),
];

function getAlgorithm(algorithmId, variantId = 'base') {
  const {variants} = ALGORITHMS.find(({id}) => id === algorithmId);
  return variants.find(({id}) => id === variantId).moves.map(move => ({...move, algorithmId}));
}

/** Each of `solutionParts` is move notation or a list of moves. */
function createLesson(id, title, goal, solutionParts) {
  const solutionMoves = solutionParts.flatMap(part =>
    typeof part === 'string' ? parseMoves(part) : part,
  );
  return {
    id,
    title,
    goal,
    solutionMoves,
    startState: applyMoves(SOLVED_STICKERS, invertMoves(solutionMoves)),
    // A swipe is one quarter turn, so a half turn counts twice.
    parMoves: solutionMoves.reduce((sum, {turns}) => sum + Math.abs(turns), 0),
  };
}

export function getLesson(lessonId) {
  return LESSONS.find(({id}) => id === lessonId);
}

/** Returns the lesson that follows `lessonId`, or undefined after the last. */
export function getFollowingLesson(lessonId) {
  return LESSONS[LESSONS.indexOf(getLesson(lessonId)) + 1];
}
