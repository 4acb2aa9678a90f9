import {
  MIRRORED_COLOR_SCHEME,
  SCRAMBLED_STICKERS,
  createCaptures,
  createRedOrangeBlends,
  rollOrientation,
  twistPiece,
} from '../../../test/syntheticScan';
import {CORNER_SLOTS, SOLVED_STICKERS, applyMoves, parseMoves} from '../cube';
import {SCAN_STEPS, assembleScan} from '.';

// Every edge is flipped in place.
const SUPERFLIP = "U R2 F B R B2 R U2 L B2 R U' D' R2 F R' L B2 U2 F2";

/** `turnsByFace` maps a face to the quarter turns by which it is photographed. */
function scanRotatedFaces(stickers, turnsByFace, options = {}) {
  const orientations = SCAN_STEPS.map(step =>
    rollOrientation(step, turnsByFace[step.frontFace] ?? 0),
  );
  return assembleScan(createCaptures(stickers, {...options, orientations}));
}

test.each([
  {D: 1},
  {F: 2},
  {U: 3, L: 1},
  {U: 1, R: 1, F: 1, D: 1, L: 1, B: 1},
  {U: 1, R: 2, F: 3, D: 3, L: 1, B: 2},
])('undoes the rotations %j and names the faces', turnsByFace => {
  expect(scanRotatedFaces(SCRAMBLED_STICKERS, turnsByFace)).toMatchObject({
    stickers: SCRAMBLED_STICKERS,
    rotatedFaces: Object.keys(turnsByFace),
    ambiguousFaces: [],
    flaggedIndexes: [],
  });
});

test('traces a sticker of a rotated face to its photographed cell', () => {
  const {sources} = scanRotatedFaces(SCRAMBLED_STICKERS, {F: 2});
  expect(sources[18]).toEqual({captureIndex: 1, cellIndex: 8});
});

test('does not name a face whose rotation changes nothing', () => {
  const stickers = applyMoves(SOLVED_STICKERS, parseMoves('U'));
  expect(scanRotatedFaces(stickers, {D: 1, F: 1}).rotatedFaces).toEqual(['F']);
});

test('rotates a face of a mirrored cube', () => {
  const colorScheme = MIRRORED_COLOR_SCHEME;
  const scan = scanRotatedFaces(SCRAMBLED_STICKERS, {R: 1}, {colorScheme});
  expect(scan).toMatchObject({stickers: SCRAMBLED_STICKERS, colorScheme});
});

test('keeps a twisted corner when a face is sideways', () => {
  const stickers = twistPiece(SCRAMBLED_STICKERS, CORNER_SLOTS[0]);
  expect(scanRotatedFaces(stickers, {B: 1}).stickers).toBe(stickers);
});

test('repairs confused stickers when a face is sideways', () => {
  const blends = createRedOrangeBlends({redIndex: 20, orangeIndex: 28, fraction: 0.55});
  expect(scanRotatedFaces(SCRAMBLED_STICKERS, {F: 1}, {blends})).toMatchObject({
    stickers: SCRAMBLED_STICKERS,
    unconfirmedIndexes: [20, 28],
  });
});

test('names the faces to retake when rotating either of two gives a legal cube', () => {
  const stickers = applyMoves(SOLVED_STICKERS, parseMoves(SUPERFLIP));
  expect(scanRotatedFaces(stickers, {F: 1}).ambiguousFaces).toEqual(['F', 'B']);
});
