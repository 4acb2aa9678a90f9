import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import {Defs, RadialGradient, Rect, Stop, Svg} from 'react-native-svg';

/** Fills its parent with a radial gradient of `colors`, from the center outward. */
export const RadialBackground = memo(function RadialBackground({colors, centerY = '50%'}) {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.background}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy={centerY} r="75%">
            {colors.map((color, index) => (
              <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
            ))}
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  background: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
