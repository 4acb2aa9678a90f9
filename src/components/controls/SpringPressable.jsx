import {Pressable} from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {useReduceMotionMode} from '../../hooks';
import {MOTION} from '../../theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const SPRING = {stiffness: 700, damping: 30, mass: 0.7};
const DISABLED_OPACITY = 0.4;
const PRESSED_OPACITY = 0.75;

/** The base of every control. It shrinks while pressed, or with Reduce Motion dims instead. */
export function SpringPressable({
  label,
  role = 'button',
  isDisabled = false,
  disabledOpacity = DISABLED_OPACITY,
  onPress,
  style,
  ...pressableProps
}) {
  const reduceMotion = useReduceMotionMode();
  const isMotionReduced = reduceMotion === ReduceMotion.Always;
  const pressScale = useSharedValue(1);
  const restOpacity = isDisabled ? disabledOpacity : 1;

  const pressStyle = useAnimatedStyle(() => ({
    opacity: isMotionReduced && pressScale.get() < 1 ? PRESSED_OPACITY : restOpacity,
    transform: [{scale: isMotionReduced ? 1 : pressScale.get()}],
  }));
  const animateScale = scale => pressScale.set(withSpring(scale, {...SPRING, reduceMotion}));

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      needsOffscreenAlphaCompositing
      onPress={() => onPress()}
      onPressIn={() => animateScale(MOTION.pressScale)}
      onPressOut={() => animateScale(1)}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
