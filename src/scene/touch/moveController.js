import {getLayerRotation, getMoveForLayerRotation, getPieceStickerIndexes} from '../../engine';
import {applyMoveToFrame, createSnapSegment} from '../animation/segments';
import {createLayerDrag, getSnapTurnCount} from './layerDrag';
import {createTouchTracker} from './touchTracker';

/**
 * Turns touches on any view of `scene` into moves, one touch at a time. A move is committed through
 * `onMove(viewMove)` at release, and the snap animates what is left of its angle, so that no
 * interruption of the snap can lose or repeat it.
 */
export function createMoveController({scene, isEnabled, onMove}) {
  let activeTracker = null;

  /** Ends the active touch and the running animation, leaving every layer at rest. */
  function settleScene() {
    activeTracker?.cancelTouch();
    scene.finishAnimation();
  }

  /** Shows `viewMove` as made, starting from the `shownQuarterTurns` that are already visible. */
  function animateMove(viewMove, shownQuarterTurns = 0) {
    const rotation = getLayerRotation(viewMove);
    scene.updateFrame({
      ...applyMoveToFrame(scene.getFrame(), viewMove),
      lastMove: scene.isMotionReduced() ? viewMove : null,
    });
    scene.playSegments([
      createSnapSegment({...rotation, quarterTurns: shownQuarterTurns - rotation.quarterTurns}),
    ]);
  }

  function releaseLayer(rotation, onDragMove) {
    const quarterTurns = getSnapTurnCount(rotation.quarterTurns);
    if (quarterTurns === 0) {
      scene.playSegments([createSnapSegment(rotation)]);
      return;
    }
    const viewMove = getMoveForLayerRotation({...rotation, quarterTurns});
    animateMove(viewMove, rotation.quarterTurns);
    onMove(viewMove);
    onDragMove?.(viewMove);
  }

  function createTouchHandler({stickerIndex, dragOptions}, startPoint, {onTap, onDragMove}) {
    const getRotation = createLayerDrag(dragOptions, startPoint);
    let rotation = null;
    return {
      hold() {
        if (stickerIndex !== null) {
          scene.updateFrame({markedIndexes: getPieceStickerIndexes(stickerIndex)});
        }
      },
      move(point) {
        if (dragOptions.length > 0) {
          scene.finishAnimation();
          rotation = getRotation(point);
          scene.updateFrame({rotation});
        }
      },
      end({isTap}) {
        activeTracker = null;
        scene.updateFrame({markedIndexes: []});
        if (rotation) {
          releaseLayer(rotation, onDragMove);
        } else if (isTap) {
          onTap?.();
        }
      },
    };
  }

  /** `pickTarget({point, size, viewAngles})` returns the view's touch target (see cubePicking.js). */
  function createViewTracker({pickTarget, ...callbacks}) {
    const tracker = createTouchTracker((point, size) => {
      if (activeTracker || !isEnabled()) {
        return null;
      }
      scene.finishAnimation();
      activeTracker = tracker;
      const target = pickTarget({point, size, viewAngles: scene.getFrame().viewAngles});
      return createTouchHandler(target, point, callbacks);
    });
    return tracker;
  }

  return {createViewTracker, settleScene, animateMove};
}
