import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/tokens';
import {useMeasuredSize} from './useMeasuredSize';

const GAP = SPACING.sm;

function getCellSize({width, height}, cellCount, columnCount) {
  const rowCount = Math.ceil(cellCount / columnCount);
  return Math.floor(Math.min((width + GAP) / columnCount, (height + GAP) / rowCount) - GAP);
}

/** Takes the free space and gives each of `children`, a keyed array, the largest equal square. */
export function SquareGrid({children}) {
  const [size, handleLayout] = useMeasuredSize();
  const cellSize = Math.max(
    0,
    ...children.map((_, index) => getCellSize(size, children.length, index + 1)),
  );
  return (
    <View style={styles.container} onLayout={handleLayout}>
      <View style={styles.grid}>
        {children.map(child => (
          <View key={child.key} style={{width: cellSize, height: cellSize}}>
            {child}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, alignSelf: 'stretch'},
  grid: {
    position: 'absolute',
    inset: -1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: GAP,
  },
});
