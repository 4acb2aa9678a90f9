import {
  CUBE_STYLES,
  LIGHTINGS,
  SCRAMBLED_STICKERS,
  createCaptures,
  createFaceSamples,
  rollOrientation,
} from '../../../test/syntheticScan';
import {SOLVED_STICKERS, applyMoves, parseMoves} from '../cube';
import {SCAN_STEPS, findCaptureProblem} from '.';

const [, BLUE_STEP] = SCAN_STEPS;

describe('brightness', () => {
  test.each([
    ['dark', 'tooDark'],
    ['dim', null],
    ['daylight', null],
  ])('in %s lighting gives %s', (lightingName, expectedProblem) => {
    const lighting = LIGHTINGS[lightingName];
    const samples = createFaceSamples(SCRAMBLED_STICKERS, BLUE_STEP, {lighting});
    expect(findCaptureProblem(samples, [])).toBe(expectedProblem);
  });

  test('of a covered lens gives tooDark', () => {
    expect(findCaptureProblem(Array(9).fill([0, 0, 0]), [])).toBe('tooDark');
  });

  test.each(SCAN_STEPS)('of the solved face $frontFace in dim lighting passes', step => {
    const samples = createFaceSamples(SOLVED_STICKERS, step, {lighting: LIGHTINGS.dim});
    expect(findCaptureProblem(samples, [])).toBeNull();
  });
});

describe('the same side again', () => {
  test.each([0, 1, 2, 3])('is a duplicate after %i quarter turns', quarterTurns => {
    const orientation = rollOrientation(BLUE_STEP, quarterTurns);
    const samples = createFaceSamples(SCRAMBLED_STICKERS, orientation, {seed: 'retake'});
    expect(findCaptureProblem(samples, createCaptures(SCRAMBLED_STICKERS))).toBe('duplicateFace');
  });

  test.each([
    ['scrambled', SCRAMBLED_STICKERS],
    ['solved', SOLVED_STICKERS],
  ])('of a %s cube is a duplicate at half the exposure', (_, stickers) => {
    const options = {lighting: LIGHTINGS.unevenExposure, seed: 'retake'};
    const samples = createFaceSamples(stickers, BLUE_STEP, options);
    expect(findCaptureProblem(samples, createCaptures(stickers))).toBe('duplicateFace');
  });
});

describe.each(['blackBody', 'stickerless'])('the six sides of a %s cube', styleName => {
  test.each(['', 'U2', "U D'", 'R2 L2 U2 D2 F2 B2', "R U R' U R U2 R'"])(
    'are no duplicates after the scramble "%s"',
    scramble => {
      const captures = createCaptures(applyMoves(SOLVED_STICKERS, parseMoves(scramble)), {
        cubeStyle: CUBE_STYLES[styleName],
        lighting: LIGHTINGS.warmLamp,
      });
      const problems = captures.map(({samples}, index) =>
        findCaptureProblem(samples, captures.slice(0, index)),
      );
      expect(problems).toEqual([null, null, null, null, null, null]);
    },
  );
});
