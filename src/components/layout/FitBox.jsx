import {StyleSheet, View} from 'react-native';
import {useMeasuredSize} from './useMeasuredSize';

/** Takes the free space and centers in it the largest box of `aspectRatio` (width over height). */
export function FitBox({aspectRatio = 1, children}) {
  const [size, handleLayout] = useMeasuredSize();
  const width = Math.min(size.width, size.height * aspectRatio);
  return (
    <View style={styles.container} onLayout={handleLayout}>
      <View style={[styles.box, {width, height: width / aspectRatio}]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center'},
  box: {position: 'absolute'},
});
