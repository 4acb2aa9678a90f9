// The search tracks each piece by its location: the sticker index at which its reference sticker
// lies. One number thus gives both the slot and the twist, and any move sequence is one lookup.
import {
  CORNER_SLOTS,
  EDGE_SLOTS,
  STAGES,
  STICKER_INDEXES,
  getMovePermutation,
  getPieceStickerIndexes,
  getStageStickerIndexes,
  invertMove,
  readPieces,
} from '../cube';

/** Per piece index, the location of that piece on a solved cube. */
export const HOME_LOCATIONS = [...CORNER_SLOTS, ...EDGE_SLOTS].map(slot => slot[0]);

/** Returns the stage that completes the slot at `location`. */
export function getSlotStage(location) {
  const slot = getPieceStickerIndexes(location);
  return STAGES.find(stage => slot.every(index => getStageStickerIndexes(stage).includes(index)));
}

export function listStagePieceIndexes(stage) {
  return [...HOME_LOCATIONS.keys()].filter(index => getSlotStage(HOME_LOCATIONS[index]) === stage);
}

/** Returns the location of every piece of `stickers`, by piece index. */
export function readLocations(stickers) {
  return [CORNER_SLOTS, EDGE_SLOTS].flatMap(slots => {
    const locations = [];
    readPieces(stickers, slots).forEach(({pieceIndex, twist}, slotIndex) => {
      locations[pieceIndex] = slots[slotIndex][twist];
    });
    return locations;
  });
}

export function moveLocations(locations, destinations) {
  return locations.map(location => destinations[location]);
}

/** Returns, for each location, the location to which `moves` carry it. */
export function getDestinations(moves) {
  return moves
    .map(move => getMovePermutation(invertMove(move)))
    .reduce(moveLocations, STICKER_INDEXES);
}
