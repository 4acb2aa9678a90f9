import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../../theme/tokens';
import {useSurface} from '../layout/SurfaceContext';
import {useWindowLayout} from '../layout/WindowLayoutProvider';

/** `progress` runs from 0 to 1. */
export function ProgressBar({label, progress, color, height = 12}) {
  const {track} = useSurface();
  const {scale} = useWindowLayout();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, {height: height * scale, backgroundColor: track}]}>
      <View style={[styles.fill, {width: `${percent}%`, backgroundColor: color}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {alignSelf: 'stretch', borderRadius: RADIUS.pill, overflow: 'hidden'},
  fill: {height: '100%', borderRadius: RADIUS.pill},
});
