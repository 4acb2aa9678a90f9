// `step` is the result of `selectGuideStep`.
import {
  CUBE_ROTATION_MOVES,
  DEFAULT_VIEW_ANGLES,
  STAGE_VIEW_ANGLES,
  applyMove,
  applyViewMove,
  getCenterIndex,
  getHomeIndexes,
  getPieceStickerIndexes,
  getViewIndex,
  getViewMove,
  getViewStickers,
  invertMove,
  maskStickersForGoal,
} from '../../engine';
import {REST_FRAME, createMoveSegments, createStaticSegment, createTiltSegment} from '../../scene';

/** The time that the child gets for each quarter turn, after it is shown. */
export const CHILD_TURN_MS = 2200;

const STAGE_HIGHLIGHT_MS = 1800;

function findRotationMove({stickers, previousOrientation, orientation}) {
  const previousCube = {stickers, orientation: previousOrientation};
  return CUBE_ROTATION_MOVES.find(
    move =>
      move.face === 'y' &&
      applyViewMove(previousCube, move).orientation.frontFace === orientation.frontFace,
  );
}

/** Returns the move or cube rotation that `step` asks for, as the child sees it, or null. */
export function getStepViewMove(step) {
  if (step.phase === 'rotation') {
    return findRotationMove(step);
  }
  if (step.phase !== 'move') {
    return null;
  }
  const viewMove = getViewMove(step.move, step.orientation);
  // A half turn is its own inverse, but undoing it shows the opposite arrow.
  return step.isReversed && viewMove.turns === 2 ? {...viewMove, turns: -2} : viewMove;
}

function getPieceMarks(stickers, {move, orientation, isReversed}) {
  if (move.targetStickerIndex === null || isReversed) {
    return {};
  }
  const homeIndexes = getHomeIndexes(stickers);
  const slot = getPieceStickerIndexes(move.targetStickerIndex);
  return {
    markedIndexes: slot.map(index => getViewIndex(homeIndexes.indexOf(index), orientation)),
    destinationIndexes: slot.map(index => getViewIndex(index, orientation)),
  };
}

function getStartFrame(step) {
  const {phase, move, orientation, previousOrientation} = step;
  const stickers = applyMove(step.stickers, invertMove(move));
  const marks =
    phase === 'rotation'
      ? {markedIndexes: [getViewIndex(getCenterIndex(orientation.frontFace), previousOrientation)]}
      : getPieceMarks(stickers, step);
  return {...REST_FRAME, ...marks, viewStickers: getViewStickers(stickers, previousOrientation)};
}

/** Returns the animation of `step` at normal speed. */
export function createStepSegments(step) {
  const {phase, stickers, orientation, completedStage} = step;
  const viewMove = getStepViewMove(step);
  if (viewMove) {
    const skippedSegments = step.skippedStep
      ? [...createStepSegments(step.skippedStep), createStaticSegment({}, CHILD_TURN_MS)]
      : [];
    return [...skippedSegments, ...createMoveSegments(getStartFrame(step), viewMove)];
  }
  const viewStickers = getViewStickers(stickers, orientation);
  if (phase !== 'stageEnd') {
    return [createStaticSegment({...REST_FRAME, viewStickers})];
  }
  const stageStickers = getViewStickers(maskStickersForGoal(stickers, completedStage), orientation);
  return [
    createStaticSegment({...REST_FRAME, viewStickers: stageStickers}),
    createTiltSegment(DEFAULT_VIEW_ANGLES, STAGE_VIEW_ANGLES[completedStage]),
    createStaticSegment({}, STAGE_HIGHLIGHT_MS),
    createStaticSegment({viewStickers}),
  ];
}
