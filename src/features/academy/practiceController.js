import {isCubeRotation} from '../../engine';
import {createMoveController, pickCubeTarget, scaleSegmentSpeed} from '../../scene';
import {
  getUndoMove,
  makeMove,
  recordGesture,
  restartRound,
  selectRound,
  selectSettings,
  startRound,
  toggleMap,
  undoMove,
} from '../../store';
import {pickMapTarget} from './circleMap/mapPicking';
import {createDemonstrationSegments, createGoalViewSegments} from './practiceAnimation';

/**
 * Connects the touches and buttons of Practice to `scene` and to the round in `store`. Each button
 * first ends the drag or animation in progress, so that no move is lost or made twice.
 * `setIsPresenting` is told while a demonstration or a goal view plays.
 */
export function createPracticeController({scene, store, playSound, guardTap, setIsPresenting}) {
  const {dispatch} = store;
  const getRound = () => selectRound(store.getState());
  const isEnabled = () => getRound().result === null;
  const toggleSplitView = guardTap(() => dispatch(toggleMap()));

  function commitMove(viewMove) {
    playSound(isCubeRotation(viewMove) ? 'turn' : 'snap');
    dispatch(makeMove(viewMove));
  }

  const {createViewTracker, settleScene, animateMove} = createMoveController({
    scene,
    isEnabled,
    onMove: commitMove,
  });

  function createCommand(runCommand) {
    return argument => {
      settleScene();
      if (isEnabled()) {
        runCommand(argument);
      }
    };
  }

  function presentSegments(segments) {
    scene.playSegments(segments, () => setIsPresenting(false));
    setIsPresenting(true);
  }

  function recordCubeSwipe(viewMove) {
    if (!isCubeRotation(viewMove)) {
      dispatch(recordGesture('cubeSwipe'));
    }
  }

  return {
    scene,
    settleScene,
    toggleSplitView,
    cubeTracker: createViewTracker({pickTarget: pickCubeTarget, onDragMove: recordCubeSwipe}),
    mapTracker: createViewTracker({
      pickTarget: pickMapTarget,
      onDragMove: () => dispatch(recordGesture('ringDrag')),
      onTap: toggleSplitView,
    }),

    turnLayer: createCommand(viewMove => {
      animateMove(viewMove);
      commitMove(viewMove);
    }),

    undoMove: createCommand(() => {
      const viewMove = getUndoMove(getRound());
      if (viewMove) {
        animateMove(viewMove);
        playSound('turn');
        dispatch(undoMove());
      }
    }),

    replaceRound: createCommand(options => dispatch(startRound(options))),

    demonstrateLesson: createCommand(() => {
      dispatch(restartRound());
      const {guideSpeed} = selectSettings(store.getState());
      presentSegments(scaleSegmentSpeed(createDemonstrationSegments(getRound()), guideSpeed));
    }),

    showGoal() {
      settleScene();
      presentSegments(createGoalViewSegments(getRound()));
    },
  };
}
