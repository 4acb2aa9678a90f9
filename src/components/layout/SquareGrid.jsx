import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/tokens';
import {useMeasuredSize} from './useMeasuredSize';

const GAP = SPACING.sm;

function getCellSize({width, height}, cellCount, columnCount) {
  const rowCount = Math.ceil(cellCount / columnCount);
  return Math.max(
    0,
    Math.floor(Math.min((width + GAP) / columnCount, (height + GAP) / rowCount) - GAP),
  );
}

/** Takes the free space and gives each of `children`, a keyed array, the largest equal square. */
export function SquareGrid({children}) {
  const [size, handleLayout] = useMeasuredSize();
  const cellSizes = children.map((_, index) => getCellSize(size, children.length, index + 1));
  const cellSize = Math.max(0, ...cellSizes);
  const columnCount = cellSizes.indexOf(cellSize) + 1;
  return (
    <View style={styles.container} onLayout={handleLayout}>
      <View style={[styles.grid, {width: columnCount * (cellSize + GAP)}]}>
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
  container: {flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center'},
  grid: {
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: GAP,
  },
});
