import {getCubeIndex, getFaceStickerIndexes} from '../cube';

/** The orientation of each capture, a quarter rotation apart; `frontFace` faces the camera. */
export const SCAN_STEPS = [
  {topFace: 'F', frontFace: 'D'},
  {topFace: 'U', frontFace: 'F'},
  {topFace: 'U', frontFace: 'R'},
  {topFace: 'U', frontFace: 'B'},
  {topFace: 'U', frontFace: 'L'},
  {topFace: 'R', frontFace: 'U'},
];

/** Returns the sticker indexes that a photograph of a cube in `orientation` shows, row by row. */
export function getCaptureStickerIndexes(orientation) {
  return getFaceStickerIndexes('F').map(viewIndex => getCubeIndex(viewIndex, orientation));
}
