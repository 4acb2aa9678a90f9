import {DEFAULT_VIEW_ANGLES, SOLVED_STICKERS, isCubeRotation} from '../../engine';

/** Everything that the 3D cube and the Circle Map draw. Indexes and moves are in the view frame. */
export const REST_FRAME = {
  viewStickers: SOLVED_STICKERS,
  viewAngles: DEFAULT_VIEW_ANGLES,
  // The moving layers as `{axis, layers, quarterTurns}`, or null at rest.
  rotation: null,
  arrowMove: null,
  // With Reduce Motion, the move whose ring stays marked.
  lastMove: null,
  markedIndexes: [],
  destinationIndexes: [],
};

/** Returns the frame's `arrowMove`, or null while a cube rotation carries its layer elsewhere. */
export function getVisibleArrowMove({arrowMove, rotation}) {
  const isLayerDisplaced = arrowMove && !isCubeRotation(arrowMove) && rotation?.layers.length > 1;
  return isLayerDisplaced ? null : arrowMove;
}

/**
 * Holds the frame outside React and calls its listeners from one on-demand animation frame loop.
 * While `isMotionReduced()` holds, motion segments take no time.
 */
export function createSceneController({isMotionReduced}) {
  const listeners = new Set();
  let frame = REST_FRAME;
  let drawnFrame = null;
  let animation = null;
  let requestId = null;

  function requestTick() {
    requestId ??= requestAnimationFrame(runTick);
  }

  /** Draws the frame again even though it has not changed. */
  function requestDraw() {
    drawnFrame = null;
    requestTick();
  }

  function updateFrame(changes) {
    if (Object.keys(changes).some(key => changes[key] !== frame[key])) {
      frame = {...frame, ...changes};
      requestTick();
    }
  }

  function advanceAnimation(nowMs) {
    animation.segmentStartMs ??= nowMs;
    while (animation.segments.length > 0) {
      const [segment] = animation.segments;
      const durationMs = segment.isMotion && isMotionReduced() ? 0 : segment.durationMs;
      const elapsedMs = nowMs - animation.segmentStartMs;
      if (elapsedMs < durationMs) {
        updateFrame(segment.getChanges(elapsedMs / durationMs));
        requestTick();
        return;
      }
      updateFrame(animation.segments.shift().getChanges(1));
      animation.segmentStartMs += durationMs;
    }
    finishAnimation();
  }

  function runTick(nowMs) {
    requestId = null;
    if (animation) {
      advanceAnimation(nowMs);
    }
    if (frame !== drawnFrame) {
      drawnFrame = frame;
      listeners.forEach(listener => listener(frame));
    }
  }

  /** Jumps to the end of the running animation, if any. */
  function finishAnimation() {
    const {segments = [], onFinish} = animation ?? {};
    animation = null;
    segments.forEach(segment => updateFrame(segment.getChanges(1)));
    onFinish?.();
  }

  return {
    isMotionReduced,
    requestDraw,
    updateFrame,
    finishAnimation,
    getFrame: () => frame,

    /** Finishes the running animation, then plays `segments` (see segments.js) in order. */
    playSegments(segments, onFinish) {
      finishAnimation();
      animation = {segments: [...segments], segmentStartMs: null, onFinish};
      updateFrame(segments[0].getChanges(0));
      requestTick();
    },

    /** Calls `listener` with the next frame and each later one. Returns the unsubscribe function. */
    subscribe(listener) {
      listeners.add(listener);
      requestDraw();
      return () => listeners.delete(listener);
    },

    stopDrawing() {
      cancelAnimationFrame(requestId);
      requestId = null;
    },
  };
}
