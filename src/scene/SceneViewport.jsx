import {useEffect, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useMeasuredSize, useWindowLayout} from '../components';

const PHONE_CANVAS_SIZE = 400;
const TABLET_CANVAS_SIZE = 680;
const MAX_PHONE_CONTENT_SIDE = 480;

/**
 * Returns the side of a canvas in points. It survives rotation and the split view's transition,
 * which only scale the canvas, because a resize costs a new GL context.
 */
export function useCanvasSize() {
  const {contentWidth, contentHeight} = useWindowLayout();
  return Math.min(contentWidth, contentHeight) > MAX_PHONE_CONTENT_SIDE
    ? TABLET_CANVAS_SIZE
    : PHONE_CANVAS_SIZE;
}

// Member expressions keep Babel from turning these callbacks into worklets.
function createTouchGesture(touchTracker) {
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onTouchesDown(touchTracker.handleTouchesDown)
    .onTouchesMove(touchTracker.handleTouchesMove)
    .onTouchesUp(touchTracker.handleTouchesUp)
    .onTouchesCancelled(touchTracker.cancelTouch);
}

function TouchDetector({touchTracker, size, children}) {
  const gesture = useMemo(() => createTouchGesture(touchTracker), [touchTracker]);
  // A resize moves the scene under the finger, so it ends the drag.
  useEffect(() => {
    touchTracker.setViewportSize({width: size.width, height: size.height});
    return touchTracker.cancelTouch;
  }, [size.width, size.height, touchTracker]);
  return <GestureDetector gesture={gesture}>{children}</GestureDetector>;
}

/**
 * Takes the free space and scales `children`, which are `useCanvasSize()` square, to fit it.
 * `touchTracker` gets the touches of the whole space, beside the square too.
 */
export function SceneViewport({label, touchTracker, children, ...accessibilityProps}) {
  const [size, handleLayout] = useMeasuredSize();
  const canvasSize = useCanvasSize();
  const canvasStyle = {
    width: canvasSize,
    height: canvasSize,
    transform: [{scale: Math.max(1, Math.min(size.width, size.height)) / canvasSize}],
  };
  const viewport = (
    <View
      accessible
      role="img"
      aria-label={label}
      collapsable={false}
      style={styles.viewport}
      onLayout={handleLayout}
      {...accessibilityProps}>
      <View style={[styles.canvas, canvasStyle]}>{children}</View>
    </View>
  );
  return touchTracker ? (
    <TouchDetector touchTracker={touchTracker} size={size}>
      {viewport}
    </TouchDetector>
  ) : (
    viewport
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  canvas: {position: 'absolute', pointerEvents: 'none'},
});
