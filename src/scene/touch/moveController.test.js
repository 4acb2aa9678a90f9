import {SOLVED_STICKERS, applyMoves, formatMoves, parseMoves} from '../../engine';
import {createSceneController} from '../animation/sceneController';
import {pickCubeTarget} from './cubePicking';
import {createMoveController} from './moveController';

// On the top left sticker of the front face, then a quarter of a sticker and a sticker to its right.
const START = {id: 1, x: 90, y: 145};
const SHORT_END = {id: 1, x: 108, y: 148};
const END = {id: 1, x: 160, y: 160};
const SECOND_FINGER = {id: 2, x: 230, y: 320};

function createCubeView({isMotionReduced = false} = {}) {
  const scene = createSceneController({isMotionReduced: () => isMotionReduced});
  const moves = [];
  const controller = createMoveController({
    scene,
    isEnabled: () => true,
    onMove: move => moves.push(move),
  });
  const tracker = controller.createViewTracker({pickTarget: pickCubeTarget});
  tracker.setViewportSize({width: 400, height: 400});
  const view = {
    scene,
    tracker,
    pressFinger: touch => tracker.handleTouchesDown({changedTouches: [touch]}),
    moveFinger: touch => tracker.handleTouchesMove({changedTouches: [touch]}),
    liftFinger: touch => tracker.handleTouchesUp({changedTouches: [touch]}),
    getOutcome() {
      jest.advanceTimersByTime(300);
      const {viewStickers, rotation} = scene.getFrame();
      return {moves: formatMoves(moves), viewStickers, rotation};
    },
  };
  view.pressFinger(START);
  return view;
}

function getRestOutcome(moves) {
  return {moves, viewStickers: applyMoves(SOLVED_STICKERS, parseMoves(moves)), rotation: null};
}

test('the layer follows the finger', () => {
  const {moveFinger, scene} = createCubeView();
  moveFinger(SHORT_END);
  expect(scene.getFrame().rotation).toEqual({
    axis: 1,
    layers: [1],
    quarterTurns: expect.closeTo(-0.17, 1),
  });
});

test.each([
  ['past 45 degrees commits the move', END, "U'"],
  ['under 45 degrees reverts', SHORT_END, ''],
])('a release %s', (_, end, moves) => {
  const {liftFinger, getOutcome} = createCubeView();
  liftFinger(end);
  expect(getOutcome()).toEqual(getRestOutcome(moves));
});

test('the snap starts at the angle of the release', () => {
  const {moveFinger, liftFinger, scene} = createCubeView();
  moveFinger(END);
  const {quarterTurns} = scene.getFrame().rotation;
  liftFinger(END);
  expect(scene.getFrame().rotation.quarterTurns).toBeCloseTo(quarterTurns + 1);
});

test('a second finger changes nothing', () => {
  const {pressFinger, moveFinger, liftFinger, getOutcome} = createCubeView();
  moveFinger(SHORT_END);
  pressFinger(SECOND_FINGER);
  liftFinger({...SECOND_FINGER, y: 150});
  liftFinger(END);
  expect(getOutcome()).toEqual(getRestOutcome("U'"));
});

test('a cancelled touch snaps once, even if its release follows', () => {
  const {moveFinger, liftFinger, tracker, getOutcome} = createCubeView();
  moveFinger(END);
  tracker.cancelTouch();
  liftFinger(END);
  expect(getOutcome()).toEqual(getRestOutcome("U'"));
});

test('a swipe during a snap makes a second move', () => {
  const {pressFinger, liftFinger, getOutcome} = createCubeView();
  liftFinger(END);
  pressFinger(START);
  liftFinger(END);
  expect(getOutcome()).toEqual(getRestOutcome("U' U'"));
});

test('holding a sticker marks its piece until the release', () => {
  const {liftFinger, scene} = createCubeView();
  jest.advanceTimersByTime(350);
  expect(new Set(scene.getFrame().markedIndexes)).toEqual(new Set([6, 18, 38]));
  liftFinger(START);
  expect(scene.getFrame().markedIndexes).toEqual([]);
});

test('with Reduce Motion a move ends in one frame and stays marked', () => {
  const {liftFinger, scene, getOutcome} = createCubeView({isMotionReduced: true});
  const drawFrame = jest.fn();
  scene.subscribe(drawFrame);
  liftFinger(END);
  getOutcome();
  expect(drawFrame.mock.calls).toMatchObject([
    [{rotation: null, lastMove: {face: 'U', turns: -1}}],
  ]);
});

test('no frame is drawn at rest', () => {
  const {liftFinger, scene, getOutcome} = createCubeView();
  const drawFrame = jest.fn();
  scene.subscribe(drawFrame);
  liftFinger(END);
  getOutcome();
  drawFrame.mockClear();
  jest.advanceTimersByTime(5000);
  expect(drawFrame).not.toHaveBeenCalled();
});
