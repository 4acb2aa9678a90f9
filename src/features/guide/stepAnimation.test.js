import * as fc from 'fast-check';
import {SOLUTION} from '../../../test/openGuide';
import {createStoredGuide} from '../../../test/storedStates';
import {
  BOTTOM_VIEW_ANGLES,
  DEFAULT_ORIENTATION,
  SOLVED_STICKERS,
  applyMove,
  getViewStickers,
} from '../../engine';
import {getFinalChanges} from '../../scene';
import {advanceStep, confirmPhase, guideSlice, revertStep, selectGuideStep} from '../../store';
import {createStepSegments, getStepViewMove} from './stepAnimation';

function createStep(move, overrides) {
  return {
    phase: 'move',
    isReversed: false,
    stickers: SOLVED_STICKERS,
    move: {targetStickerIndex: null, ...move},
    orientation: DEFAULT_ORIENTATION,
    previousOrientation: DEFAULT_ORIENTATION,
    ...overrides,
  };
}

test('a half turn plays as two quarter turns', () => {
  const turns = createStepSegments(createStep({face: 'R', turns: 2})).filter(
    ({isMotion}) => isMotion,
  );
  expect(turns.map(turn => turn.getChanges(0.5).rotation.quarterTurns)).toEqual([
    expect.closeTo(0.5),
    expect.closeTo(0.5),
  ]);
});

test('the cube rests after the move with the arrow still shown', () => {
  expect(getFinalChanges(createStepSegments(createStep({face: 'R', turns: -1})))).toMatchObject({
    viewStickers: SOLVED_STICKERS,
    rotation: null,
    arrowMove: {face: 'R', turns: -1},
  });
});

test('an undone half turn shows the opposite arrow', () => {
  const segments = createStepSegments(createStep({face: 'R', turns: 2}, {isReversed: true}));
  expect(getFinalChanges(segments).arrowMove).toEqual({face: 'R', turns: -1});
});

test('the piece and its destination are marked before the move', () => {
  const [firstSegment] = createStepSegments(
    createStep({face: 'F', turns: 2, targetStickerIndex: 28}),
  );
  expect(firstSegment.getChanges(0)).toMatchObject({
    markedIndexes: [7, 19],
    destinationIndexes: [28, 25],
  });
});

test('the end of the cross tips the view to the bottom', () => {
  const segments = createStepSegments(
    createStep({face: 'F', turns: 1}, {phase: 'stageEnd', completedStage: 'cross'}),
  );
  expect(getFinalChanges(segments).viewAngles).toEqual(BOTTOM_VIEW_ANGLES);
});

test('a child who does what each step shows, back or forward, always holds the cube on screen', () => {
  const actionLists = fc.array(fc.constantFrom(advanceStep(), revertStep()), {maxLength: 10});
  fc.assert(
    fc.property(fc.integer({min: 11, max: 40}), actionLists, (stepNumber, actions) => {
      let guide = createStoredGuide(SOLUTION.sourceState, stepNumber);
      const getStep = () => selectGuideStep({guide});
      let heldStickers = getViewStickers(getStep().stickers, getStep().orientation);
      const followAction = action => {
        guide = guideSlice.reducer(guide, action);
        heldStickers = applyMove(heldStickers, getStepViewMove(getStep()));
      };
      for (const action of actions) {
        followAction(action);
        if (guide.phase === 'rotation') {
          followAction(confirmPhase());
        }
        expect(heldStickers).toBe(getFinalChanges(createStepSegments(getStep())).viewStickers);
      }
    }),
    {seed: 1, numRuns: 30},
  );
});
