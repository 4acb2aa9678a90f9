import Ionicons from '@expo/vector-icons/Ionicons';
import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../../theme/tokens';
import {useSurface} from '../layout/SurfaceContext';
import {useWindowLayout} from '../layout/WindowLayoutProvider';

export function Icon({name, size = 24, color}) {
  const surface = useSurface();
  const {scale} = useWindowLayout();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={Math.round(size * scale)}
      color={color ?? surface.text}
    />
  );
}

/** An icon on a disc in the colors of a button `variant`. */
export function IconDisc({name, variant = 'tonal', size, minSize = 0}) {
  const {fill, content} = useSurface().buttons[variant];
  const {scale} = useWindowLayout();
  const diameter = Math.max(minSize, size * scale);
  return (
    <View style={[styles.disc, {width: diameter, height: diameter, backgroundColor: fill}]}>
      <Icon name={name} size={size / 2} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill},
});
