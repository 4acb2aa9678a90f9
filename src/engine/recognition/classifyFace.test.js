import {
  CUBE_STYLES,
  LIGHTINGS,
  SCRAMBLED_STICKERS,
  createCaptures,
  createFaceSamples,
} from '../../../test/syntheticScan';
import {SOLVED_STICKERS, STANDARD_COLOR_SCHEME} from '../cube';
import {SCAN_STEPS, classifyFace, getCaptureStickerIndexes} from '.';

const [WHITE_STEP, BLUE_STEP] = SCAN_STEPS;

function getExpectedColors(stickers, step) {
  return getCaptureStickerIndexes(step).map(index => STANDARD_COLOR_SCHEME[stickers[index]]);
}

describe.each(['blackBody', 'stickerless'])('a %s cube', styleName => {
  const cubeStyle = CUBE_STYLES[styleName];

  test.each(['daylight', 'warmLamp', 'blueShade', 'dim', 'unevenExposure'])(
    'has the right provisional colors in %s',
    lightingName => {
      const captures = createCaptures(SCRAMBLED_STICKERS, {
        cubeStyle,
        lighting: LIGHTINGS[lightingName],
      });
      expect(captures.map(({colorNames}) => colorNames)).toEqual(
        SCAN_STEPS.map(step => getExpectedColors(SCRAMBLED_STICKERS, step)),
      );
    },
  );

  describe.each([
    ['scrambled', SCRAMBLED_STICKERS],
    ['solved', SOLVED_STICKERS],
  ])('when %s', (_, stickers) => {
    test.each(SCAN_STEPS)('can show face $frontFace first', step => {
      const samples = createFaceSamples(stickers, step, {cubeStyle});
      expect(classifyFace(samples, []).colorNames).toEqual(getExpectedColors(stickers, step));
    });
  });
});

test('does not balance the colors against a logo on the white center', () => {
  const [, blueCapture] = createCaptures(SCRAMBLED_STICKERS, {logoColor: [200, 30, 30]});
  expect(blueCapture.colorNames).toEqual(getExpectedColors(SCRAMBLED_STICKERS, BLUE_STEP));
});

test('gives a sticker between two colors a confidence under 0.6', () => {
  const blends = {20: {colorName: 'orange', fraction: 0.45}};
  const captures = createCaptures(SCRAMBLED_STICKERS, {blends});
  const [blueCapture] = captures.splice(1, 1);
  expect(classifyFace(blueCapture.samples, captures).confidences[2]).toBeLessThan(0.6);
});

test.each([
  ['red', {}],
  ['orange', {1: 'orange', 3: 'orange'}],
])('reads a reddish orange as %s after the corrections %j', (expectedColor, corrections) => {
  const reddishOrange = {colorName: 'red', fraction: 0.72};
  const options = {blends: {26: reddishOrange, 28: reddishOrange, 30: reddishOrange}};
  const samples = createFaceSamples(SCRAMBLED_STICKERS, WHITE_STEP, options);
  const blueSamples = createFaceSamples(SCRAMBLED_STICKERS, BLUE_STEP, options);
  expect(classifyFace(blueSamples, [{samples, corrections}]).colorNames[8]).toBe(expectedColor);
});
