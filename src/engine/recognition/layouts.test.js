import {
  MIRRORED_COLOR_SCHEME,
  SCRAMBLED_STICKERS,
  WHITE_OPPOSITE_BLUE_COLOR_SCHEME,
  createCaptures,
  twistPiece,
} from '../../../test/syntheticScan';
import {
  CORNER_SLOTS,
  EDGE_SLOTS,
  SOLVED_STICKERS,
  STANDARD_COLOR_SCHEME,
  applyMoves,
  getCenterIndex,
  getCubeErrorCode,
  getViewStickers,
  parseMoves,
} from '../cube';
import {SCAN_STEPS, assembleScan} from '.';

function scanCube(stickers, options) {
  return assembleScan(createCaptures(stickers, options));
}

/** Returns the orientations of a scan that follows the arrows on a cube held in `orientation`. */
function listArrowOrientations(orientation) {
  const viewStickers = getViewStickers(SOLVED_STICKERS, orientation);
  return SCAN_STEPS.map(({topFace, frontFace}) => ({
    topFace: viewStickers[getCenterIndex(topFace)],
    frontFace: viewStickers[getCenterIndex(frontFace)],
  }));
}

describe.each([[[0, 1, 4, 3, 2, 5]], [[5, 4, 3, 2, 1, 0]], [[2, 0, 5, 1, 4, 3]]])(
  'the capture order %j',
  stepIndexes => {
    const orientations = stepIndexes.map(index => SCAN_STEPS[index]);

    test.each([
      ['scrambled', SCRAMBLED_STICKERS],
      ['solved', SOLVED_STICKERS],
    ])('does not matter for a %s standard cube', (_, stickers) => {
      expect(scanCube(stickers, {orientations})).toMatchObject({
        stickers,
        colorScheme: STANDARD_COLOR_SCHEME,
        rotatedFaces: [],
        ambiguousFaces: [],
      });
    });
  },
);

describe.each([
  ['standard', STANDARD_COLOR_SCHEME],
  ['mirrored', MIRRORED_COLOR_SCHEME],
  ['white-opposite-blue', WHITE_OPPOSITE_BLUE_COLOR_SCHEME],
])('a cube in the %s color scheme', (_, colorScheme) => {
  test.each([
    {topFace: 'U', frontFace: 'F'},
    {topFace: 'U', frontFace: 'R'},
    {topFace: 'D', frontFace: 'L'},
    {topFace: 'R', frontFace: 'B'},
  ])('has the same stickers and color scheme when the arrows start from %j', orientation => {
    const orientations = listArrowOrientations(orientation);
    expect(scanCube(SCRAMBLED_STICKERS, {colorScheme, orientations})).toMatchObject({
      stickers: SCRAMBLED_STICKERS,
      colorScheme,
      rotatedFaces: [],
    });
  });

  test.each([
    ['cornerTwist', 'scrambled', twistPiece(SCRAMBLED_STICKERS, CORNER_SLOTS[3])],
    ['cornerTwist', 'solved', twistPiece(SOLVED_STICKERS, CORNER_SLOTS[3])],
    ['edgeFlip', 'scrambled', twistPiece(SCRAMBLED_STICKERS, EDGE_SLOTS[2])],
    ['edgeFlip', 'solved', twistPiece(SOLVED_STICKERS, EDGE_SLOTS[2])],
  ])('keeps its %s when otherwise %s', (errorCode, _state, stickers) => {
    expect(getCubeErrorCode(scanCube(stickers, {colorScheme}).stickers)).toBe(errorCode);
  });
});

describe.each(['U', 'R'])(
  'a mirrored cube that after %s also fits the standard scheme',
  scramble => {
    const stickers = applyMoves(SOLVED_STICKERS, parseMoves(scramble));
    const colorScheme = MIRRORED_COLOR_SCHEME;

    test('is read in its own scheme', () => {
      expect(scanCube(stickers, {colorScheme})).toMatchObject({stickers, colorScheme});
    });

    test('names the two sides in doubt as ambiguous', () => {
      expect(scanCube(stickers, {colorScheme}).ambiguousFaces).toEqual(['R', 'L']);
    });
  },
);
