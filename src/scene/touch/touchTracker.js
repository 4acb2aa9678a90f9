// A touch handler is created per touch, as `{move(point), hold(), end({isTap})}`; only `move` is required.
// Points are `{x, y}` in the scene's square viewport, from 0 to 1.

/** The travel in points after which a touch is a drag. */
const DRAG_THRESHOLD = 8;
const HOLD_DURATION_MS = 350;

/**
 * Follows the first finger of each gesture and ignores the others. `createTouchHandler(point, size)`
 * gets the side of the viewport in points, and returns a touch handler or null to ignore the touch.
 */
export function createTouchTracker(createTouchHandler) {
  let viewport = {width: 0, height: 0};
  let activeTouch = null;

  const getSquareSize = () => Math.min(viewport.width, viewport.height);
  const findActiveTouch = touches => touches.find(({id}) => id === activeTouch?.start.id);

  function getViewportPoint({x, y}) {
    const size = getSquareSize();
    return {x: 0.5 + (x - viewport.width / 2) / size, y: 0.5 + (y - viewport.height / 2) / size};
  }

  function holdTouch() {
    activeTouch.isHeld = true;
    activeTouch.handler.hold?.();
  }

  function endTouch({isTap}) {
    const {handler, holdTimerId} = activeTouch;
    activeTouch = null;
    clearTimeout(holdTimerId);
    handler.end?.({isTap});
  }

  function moveTouch(touch) {
    const {start, handler, holdTimerId} = activeTouch;
    activeTouch.isDrag ||= Math.hypot(touch.x - start.x, touch.y - start.y) >= DRAG_THRESHOLD;
    if (activeTouch.isDrag) {
      clearTimeout(holdTimerId);
      handler.move(getViewportPoint(touch));
    }
  }

  function cancelTouch() {
    if (activeTouch) {
      endTouch({isTap: false});
    }
  }

  return {
    cancelTouch,

    setViewportSize(size) {
      viewport = size;
    },

    handleTouchesDown({changedTouches}) {
      // A finger that comes down twice has lost its release event.
      if (findActiveTouch(changedTouches)) {
        cancelTouch();
      }
      // A touch can arrive before the first layout, when it has no position in the viewport.
      if (activeTouch || getSquareSize() === 0) {
        return;
      }
      const [start] = changedTouches;
      const handler = createTouchHandler(getViewportPoint(start), getSquareSize());
      if (handler) {
        const holdTimerId = setTimeout(holdTouch, HOLD_DURATION_MS);
        activeTouch = {start, handler, holdTimerId, isDrag: false, isHeld: false};
      }
    },

    handleTouchesMove({changedTouches}) {
      const touch = findActiveTouch(changedTouches);
      if (touch) {
        moveTouch(touch);
      }
    },

    handleTouchesUp({changedTouches}) {
      const touch = findActiveTouch(changedTouches);
      if (touch) {
        moveTouch(touch);
        endTouch({isTap: !activeTouch.isDrag && !activeTouch.isHeld});
      }
    },
  };
}
