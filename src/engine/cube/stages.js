import {SOLVED_STICKERS, STICKER_GEOMETRY, STICKER_INDEXES, isCenterIndex} from './geometry';
import {EDGE_SLOTS} from './pieces';
import {AXES} from './vectors';

/** The solver's stages in order. Each is also a lesson goal, and includes the ones before it. */
export const STAGES = ['cross', 'firstLayer', 'secondLayer', 'topCross', 'solved'];

const EDGE_INDEXES = EDGE_SLOTS.flat();

const STAGE_STICKER_INDEXES = Object.fromEntries(
  STAGES.map((stage, stageIndex) => [
    stage,
    STICKER_INDEXES.filter(index => STAGES.indexOf(getStickerStage(index)) <= stageIndex),
  ]),
);

/** Returns the first stage that requires the sticker at `stickerIndex` to be solved. */
function getStickerStage(stickerIndex) {
  const {face, position} = STICKER_GEOMETRY[stickerIndex];
  const isEdge = EDGE_INDEXES.includes(stickerIndex);
  if (isCenterIndex(stickerIndex)) {
    return 'cross';
  }
  if (position[AXES.y] === -1) {
    return isEdge ? 'cross' : 'firstLayer';
  }
  if (position[AXES.y] === 0) {
    return 'secondLayer';
  }
  return isEdge && face === 'U' ? 'topCross' : 'solved';
}

/** Returns the sticker indexes that are solved once `stage` is complete, centers included. */
export function getStageStickerIndexes(stage) {
  return STAGE_STICKER_INDEXES[stage];
}

export function isStageComplete(stickers, stage) {
  return STAGE_STICKER_INDEXES[stage].every(index => stickers[index] === SOLVED_STICKERS[index]);
}
