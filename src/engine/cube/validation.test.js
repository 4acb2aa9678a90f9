import * as fc from 'fast-check';
import seedrandom from 'seedrandom';
import {
  CORNER_SLOTS,
  EDGE_SLOTS,
  FACES,
  FACE_MOVES,
  SOLVED_STICKERS,
  STICKER_INDEXES,
  applyMoves,
  createRandomStickers,
  isCenterIndex,
  pickRandomItem,
  replaceSticker,
  swapStickers,
  validateCube,
} from '.';

const PAINTABLE_INDEXES = STICKER_INDEXES.filter(index => !isCenterIndex(index));
const SCRAMBLED_STICKERS = createRandomStickers(seedrandom('validation'));

const twistCorner = stickers => swapStickers(swapStickers(stickers, 8, 9), 8, 20);
const flipEdge = stickers => swapStickers(stickers, 7, 19);
const swapEdges = stickers => swapStickers(swapStickers(stickers, 7, 5), 19, 10);

function repaintRandomSticker(stickers, getRandom) {
  return replaceSticker(
    stickers,
    pickRandomItem(PAINTABLE_INDEXES, getRandom),
    pickRandomItem(FACES, getRandom),
  );
}

function swapRandomStickers(stickers, getRandom) {
  return swapStickers(
    stickers,
    pickRandomItem(PAINTABLE_INDEXES, getRandom),
    pickRandomItem(PAINTABLE_INDEXES, getRandom),
  );
}

test('accepts every cube that face moves reach', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...FACE_MOVES), {maxLength: 30}), moves => {
      expect(validateCube(applyMoves(SOLVED_STICKERS, moves))).toEqual({
        isValid: true,
        errorCode: null,
        stickerIndexes: [],
      });
    }),
    {seed: 1},
  );
});

test.each([
  ['invalidFormat', [], 'UUU'],
  ['invalidFormat', [], null],
  ['colorCount', [0], replaceSticker(SOLVED_STICKERS, 0, 'R')],
  ['colorCount', [4], replaceSticker(SOLVED_STICKERS, 4, 'R')],
  ['invalidCenter', [4, 13], swapStickers(SOLVED_STICKERS, 4, 13)],
  ['invalidPiece', [0, 27], swapStickers(SOLVED_STICKERS, 0, 27)],
  ['duplicatePiece', [5, 7, 10, 16, 19, 25, 28, 32], swapStickers(SOLVED_STICKERS, 19, 16)],
  ['cornerTwist', [8, 9, 20], twistCorner(SOLVED_STICKERS)],
  ['edgeFlip', [7, 19], flipEdge(SOLVED_STICKERS)],
  ['parity', [5, 7, 10, 19], swapEdges(SOLVED_STICKERS)],
])('reports %s at %j', (errorCode, stickerIndexes, stickers) => {
  expect(validateCube(stickers)).toEqual({isValid: false, errorCode, stickerIndexes});
});

test.each([
  ['cornerTwist', twistCorner, CORNER_SLOTS],
  ['edgeFlip', flipEdge, EDGE_SLOTS],
  ['parity', swapEdges, EDGE_SLOTS],
])('%s on a scrambled cube highlights that kind of piece', (_, corruptCube, slots) => {
  const {stickerIndexes} = validateCube(corruptCube(SCRAMBLED_STICKERS));
  expect(new Set(stickerIndexes)).toEqual(new Set(slots.flat()));
});

describe.each([
  ['one repainted sticker', repaintRandomSticker],
  ['two swapped stickers', swapRandomStickers],
])('with %s', (seed, corruptCube) => {
  const getRandom = seedrandom(seed);
  const invalidCases = Array.from({length: 500}, () => {
    const original = createRandomStickers(getRandom);
    const corrupted = corruptCube(original, getRandom);
    return {original, corrupted, ...validateCube(corrupted)};
  }).filter(({isValid}) => !isValid);

  test('highlights a median of at most 6 stickers', () => {
    const counts = invalidCases
      .map(({stickerIndexes}) => stickerIndexes.length)
      .sort((a, b) => a - b);
    expect(counts[Math.floor(counts.length / 2)]).toBeLessThanOrEqual(6);
  });

  test('highlights an incorrect sticker in at least 95% of cases', () => {
    const locatedCases = invalidCases.filter(({original, corrupted, stickerIndexes}) =>
      stickerIndexes.some(index => original[index] !== corrupted[index]),
    );
    expect(locatedCases.length / invalidCases.length).toBeGreaterThanOrEqual(0.95);
  });
});
