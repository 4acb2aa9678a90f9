import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../../theme/tokens';
import {useSurface} from '../layout/SurfaceContext';
import {useWindowLayout} from '../layout/WindowLayoutProvider';

// The glyphs have no padding of their own.
const GLYPH_FRACTION = 0.85;

export function Icon({name, size = 24, color}) {
  const surface = useSurface();
  const {scale} = useWindowLayout();
  return (
    <FontAwesome6
      aria-hidden
      name={name}
      solid
      size={Math.round(size * scale * GLYPH_FRACTION)}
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
