import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import {Star} from '../../../components';
import {MAX_STARS} from '../../../engine';
import {useReduceMotionMode, useSound, useTimeout} from '../../../hooks';

const STAR_SIZES = [84, 112, 84];
const STAR_INTERVAL_MS = 380;
const SPRING = {stiffness: 260, damping: 16, mass: 1};

function EarnedStar({size, delayMs}) {
  const playSound = useSound();
  const reduceMotion = useReduceMotionMode();
  const progress = useSharedValue(0);

  useEffect(
    () => progress.set(withDelay(delayMs, withSpring(1, {...SPRING, reduceMotion}), reduceMotion)),
    [delayMs, progress, reduceMotion],
  );
  useTimeout(() => playSound('star'), delayMs);

  const landingStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
    transform: [{scale: 2.2 - 1.2 * progress.get()}],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, landingStyle]}>
      <Star isEarned size={size} />
    </Animated.View>
  );
}

/** Three star outlines, on which the earned stars land one by one. */
export function ResultStars({starCount}) {
  return (
    <View
      accessible
      role="img"
      aria-label={`${starCount} of ${MAX_STARS} stars`}
      style={styles.row}>
      {STAR_SIZES.map((size, index) => (
        <View key={index}>
          <Star isEarned={false} size={size} />
          {index < starCount && <EarnedStar size={size} delayMs={(index + 1) * STAR_INTERVAL_MS} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center'},
});
