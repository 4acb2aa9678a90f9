import {useEffect, useState} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSelector} from 'react-redux';
import {COLOR_NAMES} from '../../engine';
import {selectIsMotionReduced} from '../../store';
import {STICKER_COLORS} from '../../theme/stickerThemes';

const PARTICLE_COUNT = 36;
const FALL_TIMING = {duration: 4200, easing: Easing.linear, reduceMotion: ReduceMotion.Never};

/** `left` is in window widths; `startY` and `fallDistance` are in window heights. */
function createParticles() {
  return Array.from({length: PARTICLE_COUNT}, (_, index) => ({
    color: STICKER_COLORS[COLOR_NAMES[index % COLOR_NAMES.length]],
    left: Math.random(),
    startY: -0.03 - Math.random() * 0.5,
    fallDistance: 1.6 + Math.random() * 0.7,
    spinRadians: (Math.random() - 0.5) * 24,
  }));
}

function Particle({color, left, startY, fallDistance, spinRadians, progress}) {
  const {height} = useWindowDimensions();
  const fallStyle = useAnimatedStyle(() => ({
    transform: [
      {translateY: (startY + fallDistance * progress.get()) * height},
      {translateX: Math.sin(spinRadians * progress.get()) * 16},
      {rotate: `${spinRadians * progress.get()}rad`},
    ],
  }));
  return (
    <Animated.View
      style={[styles.particle, {left: `${left * 100}%`, backgroundColor: color}, fallStyle]}
    />
  );
}

function FallingParticles() {
  const [particles] = useState(createParticles);
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, FALL_TIMING)), [progress]);
  return (
    <View role="img" aria-label="Confetti" style={styles.overlay}>
      {particles.map((particle, index) => (
        <Particle key={index} progress={progress} {...particle} />
      ))}
    </View>
  );
}

/** Falls once over the whole screen. With Reduce Motion it draws nothing. */
export function Confetti() {
  return useSelector(selectIsMotionReduced) ? null : <FallingParticles />;
}

const styles = StyleSheet.create({
  overlay: {position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none'},
  particle: {position: 'absolute', width: 10, height: 15, borderRadius: 3},
});
