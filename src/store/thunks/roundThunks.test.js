import seedrandom from 'seedrandom';
import {createFakeStorage} from '../../../test/fakeServices';
import {
  createAppStore,
  getHintMove,
  makeMove,
  requestHint,
  selectRound,
  startRound,
  undoMove,
} from '..';
import {
  CUBE_ROTATION_MOVES,
  FACE_MOVES,
  LESSONS,
  ORIENTATIONS,
  SLICE_MOVES,
  SOLVED_STICKERS,
  applyViewMove,
  formatMove,
  parseMoves,
  pickRandomItem,
} from '../../engine';

const ALL_MOVES = [...FACE_MOVES, ...SLICE_MOVES, ...CUBE_ROTATION_MOVES];
const MAX_MOVE_COUNT = 200;

function openRound(options) {
  const {dispatch, getState} = createAppStore(createFakeStorage());
  dispatch(startRound(options));
  const getRound = () => selectRound(getState());
  return {
    dispatch,
    getState,
    getRound,
    makeMoves: notation => parseMoves(notation).forEach(move => dispatch(makeMove(move))),
    getHint() {
      dispatch(requestHint());
      return getHintMove(getRound());
    },
  };
}

const openLesson = lessonId => openRound({mode: 'lesson', lessonId});

afterEach(() => jest.restoreAllMocks());

test('a repeated hint for the same state counts once', () => {
  const {getHint, getRound} = openLesson('rightCorner');
  getHint();
  getHint();
  expect(getRound().hintsUsed).toBe(1);
});

test('a half turn made as two swipes is one hint', () => {
  const {getHint, makeMoves, getRound} = openLesson('halfTurn');
  getHint();
  makeMoves("R'");
  expect(formatMove(getHint())).toBe("R'");
  expect(getRound().hintsUsed).toBe(1);
});

test('a move hides the hint', () => {
  const {getHint, makeMoves, getRound} = openLesson('rightCorner');
  getHint();
  makeMoves('R');
  expect(getHintMove(getRound())).toBeNull();
});

test('a cube rotation keeps the hint, on the same layer', () => {
  const {getHint, makeMoves, getRound} = openLesson('rightCorner');
  getHint();
  makeMoves('y');
  expect(formatMove(getHintMove(getRound()))).toBe('F');
});

test.each(ORIENTATIONS)(
  'the hint solves the cube with $topFace on top and $frontFace in front',
  orientation => {
    const {getHint, getRound} = openLesson('firstTurn');
    getHint();
    const round = {...getRound(), orientation};
    expect(applyViewMove(round, getHintMove(round)).stickers).toBe(SOLVED_STICKERS);
  },
);

test.each(['M', 'E', 'S'])('a stray %s is undone by one slice hint', slice => {
  const {getHint, makeMoves} = openRound({mode: 'scramble', scrambleLevel: 'full'});
  getHint();
  makeMoves(slice);
  expect(getHint()).toEqual({face: slice, turns: -1});
});

test('a cube rotation is not a move', () => {
  const {makeMoves, getRound} = openLesson('rightCorner');
  makeMoves('x y');
  expect(getRound()).toMatchObject({moveHistory: [], timer: {isStarted: false}});
});

test('undo reverts a slice after a cube rotation', () => {
  const {makeMoves, dispatch, getRound} = openRound({mode: 'free', scrambleLevel: 'none'});
  makeMoves('M y z');
  dispatch(undoMove());
  expect(getRound().stickers).toBe(SOLVED_STICKERS);
});

test('a round is awarded once, whatever follows', () => {
  const {makeMoves, getState} = openLesson('firstTurn');
  makeMoves("F F' F y");
  expect(getState().rounds).toHaveLength(1);
});

test.each(LESSONS)('hints finish the lesson $id within parMoves', ({id, parMoves}) => {
  const {getHint, dispatch, getRound} = openLesson(id);
  for (let count = 0; count < parMoves && !getRound().result; count++) {
    const {face, turns} = getHint();
    dispatch(makeMove({face, turns: Math.sign(turns)}));
  }
  expect(getRound().result).toMatchObject({lessonId: id, completed: true});
});

describe.each([0, 0.1])('with a share of %d random moves, hints reach the goal', randomShare => {
  const options = [
    {mode: 'scramble', scrambleLevel: 'full'},
    {mode: 'scramble', scrambleLevel: 'medium'},
    {mode: 'lesson', lessonId: 'wholeCube'},
  ];

  test.each(options)('of %j', roundOptions => {
    const getRandom = seedrandom(`hints-${randomShare}`);
    jest.spyOn(Math, 'random').mockImplementation(getRandom);
    for (let trial = 0; trial < 8; trial++) {
      const {getHint, dispatch, getRound} = openRound(roundOptions);
      for (let count = 0; count < MAX_MOVE_COUNT && !getRound().result; count++) {
        dispatch(
          makeMove(getRandom() < randomShare ? pickRandomItem(ALL_MOVES, getRandom) : getHint()),
        );
      }
      expect(getRound().result).toMatchObject({completed: true});
    }
  });
});
