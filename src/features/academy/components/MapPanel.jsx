import {StyleSheet} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import {useWindowLayout} from '../../../components';
import {useReduceMotionMode} from '../../../hooks';
import {MOTION, SIZES} from '../../../theme/tokens';

// The panel's share of the space that it divides with the cube.
const CLOSED_SHARE = 0.31;
const OPEN_SHARE = 0.55;

/** Returns the panel's closed and open length along the axis that it shares with the cube. */
function getPanelLengths({isSideBySide, isShort, contentWidth, contentHeight, scale, gap}) {
  const controlsLength = (SIZES.iconButton + SIZES.buttonHeight) * scale + 3 * gap;
  if (isSideBySide) {
    const sharedWidth = isShort ? contentWidth - controlsLength : contentWidth;
    return [sharedWidth * CLOSED_SHARE, sharedWidth * OPEN_SHARE];
  }
  const sharedHeight = contentHeight - controlsLength;
  return [
    Math.min(sharedHeight * CLOSED_SHARE, contentWidth * OPEN_SHARE),
    Math.min(sharedHeight * OPEN_SHARE, contentWidth),
  ];
}

/** Holds `goalCard` and `mapCard`. Opening grows the map, and the cube's pane gives way. */
export function MapPanel({isOpen, goalCard, mapCard}) {
  const layout = useWindowLayout();
  const {isSideBySide, hingeSplit, gap} = layout;
  const reduceMotion = useReduceMotionMode();
  const progress = useDerivedValue(() =>
    withTiming(isOpen ? 1 : 0, {duration: MOTION.layoutDurationMs, reduceMotion}),
  );
  const lengths = getPanelLengths(layout);
  const goalFlex = isSideBySide ? 0.55 : 0.72;

  // Reanimated keeps a property that a later style omits, so both styles set every one.
  const panelStyle = useAnimatedStyle(() => {
    const length = hingeSplit ? 'auto' : interpolate(progress.get(), [0, 1], lengths);
    return {width: isSideBySide ? length : 'auto', height: isSideBySide ? 'auto' : length};
  });
  const goalStyle = useAnimatedStyle(() => {
    const visibleFraction = 1 - progress.get();
    return {
      flexGrow: goalFlex * visibleFraction,
      opacity: visibleFraction ** 4,
      marginRight: isSideBySide ? 0 : gap * visibleFraction,
      marginBottom: isSideBySide ? gap * visibleFraction : 0,
    };
  });

  return (
    <Animated.View
      style={[
        !isSideBySide && styles.row,
        (isSideBySide || hingeSplit) && styles.grow,
        panelStyle,
      ]}>
      <Animated.View aria-hidden={isOpen} style={[styles.goal, goalStyle]}>
        {goalCard}
      </Animated.View>
      {mapCard}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  grow: {flexGrow: 1},
  goal: {flexBasis: 0, overflow: 'hidden'},
});
