import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import {Defs, Ellipse, RadialGradient, Stop, Svg} from 'react-native-svg';
import {COLORS} from '../theme/tokens';

/** A soft shadow below the cube, for use inside a `SceneViewport`. */
export const CubeShadow = memo(function CubeShadow() {
  const gradientId = useId();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={COLORS.cubeBody} stopOpacity={0.6} />
            <Stop offset={1} stopColor={COLORS.cubeBody} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse cx={52} cy={93} rx={36} ry={6.5} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});
