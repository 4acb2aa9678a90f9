import Cube from 'cubejs';
import seedrandom from 'seedrandom';
import {simulateChild} from '../../../test/simulateChild';
import {createRandomStickers, parseMove} from '../cube';
import {listIncorrectMoves} from '.';

const SOURCE_STATE = createRandomStickers(seedrandom('incorrectMoves'));

/** Lists the incorrect moves for `notation` as the step after U with face F in front. */
function listForSecondStep(notation, frontFace) {
  const moves = [
    {...parseMove('U'), frontFace: 'F'},
    {...parseMove(notation), frontFace},
  ];
  return listIncorrectMoves({sourceState: SOURCE_STATE, moves}, 2);
}

test.each([
  ['R', 'F', ['oppositeDirection', 'skipped', 'repeated', 'oppositeLayer']],
  ['R2', 'F', ['skipped', 'incomplete', 'incompleteInverse', 'oppositeLayer']],
  ['B', 'R', ['oppositeDirection', 'skipped', 'repeated', 'oppositeLayer', 'rotationSkipped']],
])('%s with frontFace %s has the kinds %j', (notation, frontFace, expectedKinds) => {
  expect(listForSecondStep(notation, frontFace).map(({kind}) => kind)).toEqual(expectedKinds);
});

test.each([
  ['oppositeDirection', 'B', "U B'"],
  ['skipped', 'B', 'U'],
  ['repeated', 'B', 'U B2'],
  ['incomplete', 'B2', 'U B'],
  ['incompleteInverse', 'B2', "U B'"],
  ['oppositeLayer', 'B', "U F'"],
  ['rotationSkipped', 'B', 'U R'],
])('%s for %s with frontFace R gives the stickers after %s', (kind, notation, madeNotation) => {
  const stickers = Cube.fromString(SOURCE_STATE).move(madeNotation).asString();
  expect(listForSecondStep(notation, 'R')).toContainEqual({kind, stickers});
});

test('drops a candidate that looks like the correct state', () => {
  expect(listForSecondStep('U', 'R').map(({kind}) => kind)).not.toContain('rotationSkipped');
});

test('drops a candidate that differs from an earlier one only in hidden stickers', () => {
  // Every side has the same bottom row, so a turn of face D changes only that hidden face.
  const [right, front, left, back] = ['R', 'F', 'L', 'B'].map(face => `${face.repeat(6)}DDD`);
  const sourceState = `UUUUUUUUU${right}${front}RFLBDRFLB${left}${back}`;
  const moves = [{face: 'U', turns: 1, frontFace: 'F'}];
  const kinds = listIncorrectMoves({sourceState, moves}, 1).map(({kind}) => kind);
  expect(kinds).toEqual(['oppositeDirection', 'skipped', 'repeated']);
});

test.each([0, 2])('throws when stepNumber is %i for a solution of one move', stepNumber => {
  const solution = {sourceState: SOURCE_STATE, moves: [{face: 'U', turns: 1, frontFace: 'F'}]};
  expect(() => listIncorrectMoves(solution, stepNumber)).toThrow(RangeError);
});

describe('a simulated child with 10% incorrect moves', () => {
  const getRandom = seedrandom('child');
  const results = Array.from({length: 25}, () =>
    simulateChild(createRandomStickers(getRandom), getRandom),
  );

  test('makes incorrect moves', () => {
    const incorrectMoveCount = results.reduce((sum, result) => sum + result.incorrectMoveCount, 0);
    expect(incorrectMoveCount).toBeGreaterThan(100);
  });

  test('solves every cube with the pictures alone', () => {
    expect(results.filter(result => result.isSolved)).toHaveLength(25);
  });
});
