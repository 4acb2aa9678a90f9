import {
  CUBE_STYLES,
  LIGHTINGS,
  SCRAMBLED_STICKERS,
  captureFaces,
  createCaptures,
  createFaceImage,
  createRedOrangeBlends,
  twistPiece,
} from '../../../test/syntheticScan';
import {CORNER_SLOTS, STANDARD_COLOR_SCHEME} from '../cube';
import {SCAN_STEPS, assembleScan, sampleFaceColors} from '.';

const EXPECTED_CUBE = {stickers: SCRAMBLED_STICKERS, colorScheme: STANDARD_COLOR_SCHEME};

// Sticker 20 is cell 2 of the blue capture, and sticker 28 is cell 1 of the white capture.
function createConfusedCaptures(fraction) {
  const blends = createRedOrangeBlends({redIndex: 20, orangeIndex: 28, fraction});
  return createCaptures(SCRAMBLED_STICKERS, {blends});
}

function scanImages(options) {
  const images = SCAN_STEPS.map(step =>
    createFaceImage(SCRAMBLED_STICKERS, step, {size: 30, ...options}),
  );
  return assembleScan(captureFaces(images.map(sampleFaceColors)));
}

describe.each(Object.entries(CUBE_STYLES))('images of a %s cube', (_, cubeStyle) => {
  test.each(['daylight', 'warmLamp', 'blueShade', 'dim', 'unevenExposure'])(
    'are read in %s',
    lightingName => {
      expect(scanImages({cubeStyle, lighting: LIGHTINGS[lightingName]})).toMatchObject(
        EXPECTED_CUBE,
      );
    },
  );

  test.each([
    ['blue', cubeStyle.colors.blue],
    ['red', cubeStyle.colors.red],
    ['green', cubeStyle.colors.green],
    ['black', [20, 20, 20]],
  ])('are read with a %s logo on the white center', (_colorName, logoColor) => {
    expect(scanImages({cubeStyle, logoColor})).toMatchObject(EXPECTED_CUBE);
  });
});

describe('flags', () => {
  test('are empty for a clear scan', () => {
    expect(assembleScan(createCaptures(SCRAMBLED_STICKERS))).toMatchObject({
      flaggedIndexes: [],
      unconfirmedIndexes: [],
      rotatedFaces: [],
      ambiguousFaces: [],
    });
  });

  test('include a sticker between two colors', () => {
    const captures = createCaptures(SCRAMBLED_STICKERS);
    captures[1].samples = createConfusedCaptures(0.45)[1].samples;
    expect(assembleScan(captures).flaggedIndexes).toEqual([20]);
  });

  test('include a sticker that face review showed in another color', () => {
    const captures = createCaptures(SCRAMBLED_STICKERS);
    captures[1].colorNames[2] = 'orange';
    expect(assembleScan(captures).flaggedIndexes).toEqual([20]);
  });

  test('include the least confident sticker of an invalid cube', () => {
    const captures = createCaptures(twistPiece(SCRAMBLED_STICKERS, CORNER_SLOTS[0]));
    const {confidences, flaggedIndexes} = assembleScan(captures);
    expect(flaggedIndexes).toContain(confidences.indexOf(Math.min(...confidences)));
  });

  test('include the stickers that whole-piece repair changed', () => {
    expect(assembleScan(createConfusedCaptures(0.55))).toMatchObject({
      flaggedIndexes: [20, 28],
      unconfirmedIndexes: [20, 28],
    });
  });
});

describe('corrections', () => {
  test.each([
    ['override clear colors', 1],
    ['confirm repaired stickers', 0.55],
  ])('%s and leave no flag', (_, fraction) => {
    const captures = createConfusedCaptures(fraction);
    captures[0].corrections = {1: 'orange'};
    captures[1].corrections = {2: 'red'};
    expect(assembleScan(captures)).toMatchObject({
      ...EXPECTED_CUBE,
      flaggedIndexes: [],
      unconfirmedIndexes: [],
    });
  });

  test('of one repaired sticker leave the other unconfirmed', () => {
    const captures = createConfusedCaptures(0.55);
    captures[1].corrections = {2: 'red'};
    expect(assembleScan(captures).unconfirmedIndexes).toEqual([28]);
  });

  test('hold when they make the cube invalid', () => {
    const captures = createCaptures(SCRAMBLED_STICKERS);
    captures[1].corrections = {2: 'green'};
    expect(assembleScan(captures).stickers[20]).toBe('B');
  });

  test('name a misread center', () => {
    const blends = createRedOrangeBlends({redIndex: 13, orangeIndex: 40, fraction: 1});
    const captures = createCaptures(SCRAMBLED_STICKERS, {blends});
    captures[2].corrections = {4: 'red'};
    expect(assembleScan(captures)).toMatchObject(EXPECTED_CUBE);
  });

  test('hold when they give two centers one color', () => {
    const captures = createCaptures(SCRAMBLED_STICKERS);
    captures[2].corrections = {4: 'red'};
    captures[4].corrections = {4: 'red'};
    const {stickers} = assembleScan(captures);
    expect([stickers[13], stickers[40]]).toEqual(['R', 'R']);
  });
});

test('returns plain JSON', () => {
  const scan = assembleScan(createCaptures(SCRAMBLED_STICKERS));
  expect(JSON.parse(JSON.stringify(scan))).toStrictEqual(scan);
});

test('throws while a capture is missing', () => {
  const captures = [null, ...createCaptures(SCRAMBLED_STICKERS).slice(1)];
  expect(() => assembleScan(captures)).toThrow('captures holds 5 captures; expected 6');
});
