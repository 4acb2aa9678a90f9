import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  cancelAnimation,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {Path, Svg} from 'react-native-svg';
import {useSelector} from 'react-redux';
import {FluidIllustration} from '../../../components';
import {getPolarAngle, getPolarPoint} from '../../../engine';
import {useCanvasSize} from '../../../scene';
import {selectIsMotionReduced, selectProgress} from '../../../store';
import {COLORS} from '../../../theme/tokens';

const CYCLE_TIMING = {duration: 2200, easing: Easing.linear, reduceMotion: ReduceMotion.Never};

// Fractions of one cycle: the hand fades in, travels, and fades out.
const TRAVEL_RANGE = [0.2, 0.7];
const FADE_RANGE = [0, 0.12, 0.82, 0.95];

// Fractions of the viewport, and the fingertip's position within the hand's image.
const HAND_SIZE = 0.24;
const ARROWHEAD_SIZE = 0.045;
const FINGERTIP = {x: 0.42, y: 0.06};

function createTrailPath(points) {
  const tip = points.at(-1);
  const backAngle = getPolarAngle(tip, points.at(-2));
  const [left, right] = [-0.7, 0.7].map(offset =>
    getPolarPoint(tip, ARROWHEAD_SIZE, backAngle + offset),
  );
  const formatLine = line => `M${line.map(({x, y}) => `${x * 100} ${y * 100}`).join('L')}`;
  return formatLine(points) + formatLine([left, tip, right]);
}

function MovingHand({points}) {
  const size = useCanvasSize();
  const isMotionReduced = useSelector(selectIsMotionReduced);
  const cycle = useSharedValue(isMotionReduced ? TRAVEL_RANGE[0] : 0);
  const fractions = points.map((_, index) => index / (points.length - 1));
  const lefts = points.map(({x}) => (x - FINGERTIP.x * HAND_SIZE) * size);
  const tops = points.map(({y}) => (y - FINGERTIP.y * HAND_SIZE) * size);

  useEffect(() => {
    if (!isMotionReduced) {
      cycle.set(withRepeat(withTiming(1, CYCLE_TIMING), -1, false, undefined, ReduceMotion.Never));
    }
    return () => cancelAnimation(cycle);
  }, [cycle, isMotionReduced]);

  const handStyle = useAnimatedStyle(() => {
    const travel = interpolate(cycle.get(), TRAVEL_RANGE, [0, 1], 'clamp');
    return {
      opacity: interpolate(cycle.get(), FADE_RANGE, [0, 1, 1, 0], 'clamp'),
      transform: [
        {translateX: interpolate(travel, fractions, lefts)},
        {translateY: interpolate(travel, fractions, tops)},
      ],
    };
  });

  return (
    <Animated.View style={[styles.hand, handStyle]}>
      <FluidIllustration name="pointingHand" size={HAND_SIZE * size} />
    </Animated.View>
  );
}

/** Until the child has made `gestureName`, shows a hand that follows the viewport `points`. */
export function GestureCue({gestureName, points}) {
  const isLearned = useSelector(state =>
    selectProgress(state).learnedGestures.includes(gestureName),
  );
  if (isLearned) {
    return null;
  }
  const trailProps = {
    d: createTrailPath(points),
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
  return (
    <View aria-label="A hand shows how to swipe" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Path stroke={COLORS.cubeBody} strokeOpacity={0.6} strokeWidth={2.8} {...trailProps} />
        <Path stroke={COLORS.white} strokeWidth={1.4} {...trailProps} />
      </Svg>
      <MovingHand points={points} />
    </View>
  );
}

const styles = StyleSheet.create({
  hand: {position: 'absolute', left: 0, top: 0},
});
