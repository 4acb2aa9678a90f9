import * as fc from 'fast-check';
import seedrandom from 'seedrandom';
import {
  SCRAMBLED_STICKERS,
  createCubeSamples,
  createRedOrangeBlends,
  twistPiece,
} from '../../../test/syntheticScan';
import {
  CORNER_SLOTS,
  EDGE_SLOTS,
  SOLVED_STICKERS,
  countStickers,
  createRandomStickers,
  getCubeErrorCode,
  swapStickers,
} from '../cube';
import {recognizeCube} from '.';

// In SCRAMBLED_STICKERS, confusing the first pair gives impossible pieces; the second, odd parity.
const CORNER_AND_EDGE = {redIndex: 20, orangeIndex: 28};
const TWO_YELLOW_EDGES = {redIndex: 12, orangeIndex: 28};

function createConfusedSamples(pair, fraction, stickers = SCRAMBLED_STICKERS) {
  return createCubeSamples(stickers, {blends: createRedOrangeBlends({...pair, fraction})});
}

describe('clear samples', () => {
  test.each([1, 2, 3, 4, 5])('reads the random cube of seed %i', seed => {
    const stickers = createRandomStickers(seedrandom(seed));
    expect(recognizeCube(createCubeSamples(stickers, {seed})).stickers).toBe(stickers);
  });

  test('reads a solved cube', () => {
    expect(recognizeCube(createCubeSamples(SOLVED_STICKERS)).stickers).toBe(SOLVED_STICKERS);
  });

  test('keeps the face order whatever color each center has', () => {
    const colorScheme = {U: 'red', R: 'white', F: 'green', D: 'orange', L: 'yellow', B: 'blue'};
    const samples = createCubeSamples(SCRAMBLED_STICKERS, {colorScheme});
    expect(recognizeCube(samples)).toMatchObject({stickers: SCRAMBLED_STICKERS, colorScheme});
  });

  test('is confident of every sticker', () => {
    const {confidences} = recognizeCube(createCubeSamples(SCRAMBLED_STICKERS));
    expect(Math.min(...confidences)).toBeGreaterThanOrEqual(0.6);
  });

  test.each([...CORNER_SLOTS, ...EDGE_SLOTS].map(slot => [slot]))(
    'keeps the twist of the piece at %j',
    slot => {
      const stickers = twistPiece(SCRAMBLED_STICKERS, slot);
      expect(recognizeCube(createCubeSamples(stickers)).stickers).toBe(stickers);
    },
  );
});

describe('whole-piece repair', () => {
  test.each([
    ['impossible pieces', CORNER_AND_EDGE, [20, 28]],
    ['permutation parity', TWO_YELLOW_EDGES, [12, 28]],
  ])('repairs %s and lists the changed stickers', (_, pair, unconfirmedIndexes) => {
    expect(recognizeCube(createConfusedSamples(pair, 0.55))).toMatchObject({
      stickers: SCRAMBLED_STICKERS,
      unconfirmedIndexes,
    });
  });

  test('keeps two clearly swapped edges as a parity error', () => {
    const {stickers} = recognizeCube(createConfusedSamples(TWO_YELLOW_EDGES, 1));
    expect(getCubeErrorCode(stickers)).toBe('parity');
  });

  test('keeps the plain reading when a repair contradicts clear colors', () => {
    expect(recognizeCube(createConfusedSamples(CORNER_AND_EDGE, 1))).toMatchObject({
      stickers: swapStickers(SCRAMBLED_STICKERS, 20, 28),
      unconfirmedIndexes: [],
    });
  });

  test('leaves a twisted corner twisted while it repairs other stickers', () => {
    const stickers = twistPiece(SCRAMBLED_STICKERS, CORNER_SLOTS[0]);
    const samples = createConfusedSamples(CORNER_AND_EDGE, 0.55, stickers);
    expect(recognizeCube(samples).stickers).toBe(stickers);
  });
});

describe('corrections', () => {
  test('override clear colors', () => {
    const samples = createConfusedSamples(CORNER_AND_EDGE, 1);
    expect(recognizeCube(samples, {20: 'R', 28: 'L'}).stickers).toBe(SCRAMBLED_STICKERS);
  });

  test('have a confidence of 1', () => {
    const {confidences} = recognizeCube(createCubeSamples(SCRAMBLED_STICKERS), {20: 'B'});
    expect(confidences[20]).toBe(1);
  });

  test('hold when they give one color ten stickers', () => {
    const corrections = Object.fromEntries([0, 1, 2, 3, 5, 6, 7, 8, 9].map(index => [index, 'D']));
    const {stickers} = recognizeCube(createCubeSamples(SOLVED_STICKERS), corrections);
    expect(stickers.slice(0, 10)).toBe('DDDDUDDDDD');
  });
});

describe('samples of no cube', () => {
  const level = fc.integer({min: 0, max: 255});
  const anySamples = fc.array(fc.tuple(level, level, level), {minLength: 54, maxLength: 54});
  const examples = [0, 255].map(gray => [Array(54).fill([gray, gray, gray])]);

  function checkAnySamples(assertCube) {
    const property = fc.property(anySamples, samples => assertCube(recognizeCube(samples)));
    fc.assert(property, {seed: 1, numRuns: 10, examples});
  }

  test('give nine stickers per color', () => {
    checkAnySamples(({stickers}) => {
      expect(Object.values(countStickers(stickers))).toEqual([9, 9, 9, 9, 9, 9]);
    });
  });

  test('give confidences from 0 to 1', () => {
    checkAnySamples(({confidences}) => {
      expect(confidences.filter(value => value >= 0 && value <= 1)).toHaveLength(54);
    });
  });

  test('throw unless there are 54', () => {
    expect(() => recognizeCube([])).toThrow('colorSamples has 0 entries; expected 54');
  });
});
