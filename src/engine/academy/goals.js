import {UNSET_STICKER, getHomeIndexes, getStageStickerIndexes} from '../cube';

/** Returns `stickers` with those that `goal` does not need unset, wherever they are. */
export function maskStickersForGoal(stickers, goal) {
  const goalIndexes = getStageStickerIndexes(goal);
  return getHomeIndexes(stickers)
    .map((homeIndex, index) => (goalIndexes.includes(homeIndex) ? stickers[index] : UNSET_STICKER))
    .join('');
}
