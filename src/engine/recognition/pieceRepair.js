import {
  CORNER_SLOTS,
  EDGE_SLOTS,
  SOLVED_STICKERS,
  getPermutationParity,
  writePieces,
} from '../cube';
import {createRange, findMinimum, getSum} from './arrays';
import {solveAssignment} from './assignment';

/** Returns `options[slotIndex][pieceIndex]`: `{pieceIndex, twist, cost}` at the cheapest twist. */
function listPieceOptions(slots, getStickerCost) {
  // A solved cube with every piece twisted alike holds the letters of each piece at that twist.
  const twistedCubes = slots[0].map((_, twist) => {
    const pieces = slots.map((_slot, pieceIndex) => ({pieceIndex, twist}));
    return writePieces(SOLVED_STICKERS, slots, pieces);
  });
  return slots.map(slot =>
    slots.map((homeSlot, pieceIndex) => {
      const costs = twistedCubes.map(cube =>
        getSum(slot.map((index, offset) => getStickerCost(index, cube[homeSlot[offset]]))),
      );
      const cost = Math.min(...costs);
      return {pieceIndex, twist: costs.indexOf(cost), cost};
    }),
  );
}

function getTotalCost(pieces) {
  return getSum(pieces.map(({cost}) => cost));
}

function listSwaps(pieces, options) {
  return createRange(pieces.length).flatMap(first =>
    createRange(first).map(second => {
      const swapped = [...pieces];
      swapped[first] = options[first][pieces[second].pieceIndex];
      swapped[second] = options[second][pieces[first].pieceIndex];
      return swapped;
    }),
  );
}

/** Returns the cheapest assignment of pieces and its cheapest swap, indexed by their parity. */
function assignPiecesByParity(slots, getStickerCost) {
  const options = listPieceOptions(slots, getStickerCost);
  const pieceIndexes = solveAssignment(options.map(row => row.map(({cost}) => cost)));
  const pieces = pieceIndexes.map((pieceIndex, slotIndex) => options[slotIndex][pieceIndex]);
  const swapped = findMinimum(listSwaps(pieces, options), getTotalCost);
  return getPermutationParity(pieces) === 0 ? [pieces, swapped] : [swapped, pieces];
}

/**
 * Returns `{stickers, cost}`: the cube of 20 distinct real pieces with matching permutation parity
 * that fits `getStickerCost(stickerIndex, face)` best. Twist and flip stay as read, because
 * repairing them turns a physically twisted corner into a different, legal cube.
 */
export function repairPieces(getStickerCost) {
  const corners = assignPiecesByParity(CORNER_SLOTS, getStickerCost);
  const edges = assignPiecesByParity(EDGE_SLOTS, getStickerCost);
  const getParityCost = parity => getTotalCost([...corners[parity], ...edges[parity]]);
  const parity = findMinimum([0, 1], getParityCost);
  const withCorners = writePieces(SOLVED_STICKERS, CORNER_SLOTS, corners[parity]);
  return {
    stickers: writePieces(withCorners, EDGE_SLOTS, edges[parity]),
    cost: getParityCost(parity),
  };
}
