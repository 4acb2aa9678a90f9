import {Pressable, StyleSheet, View} from 'react-native';
import {Rect, Svg} from 'react-native-svg';
import {STICKER_GEOMETRY} from '../../engine';
import {COLORS} from '../../theme/tokens';
import {getCellLabel} from '../text/cubeText';
import {StickerShape} from './StickerShape';

const CELL_PITCH = 31.5;
const STICKER_SIZE = 28;

/**
 * The nine stickers of one face, filling a square parent. With `onPressCell` each cell is a button
 * whose label starts with `label`.
 */
export function FaceGrid({colorNames, flaggedCellIndexes = [], label, onPressCell}) {
  const cells = colorNames.map((colorName, cellIndex) => ({
    colorName,
    isFlagged: flaggedCellIndexes.includes(cellIndex),
    ...STICKER_GEOMETRY[cellIndex],
  }));

  return (
    <View style={styles.face}>
      <Svg aria-hidden width="100%" height="100%" viewBox="-50 -50 100 100">
        <Rect x={-50} y={-50} width={100} height={100} rx={10} fill={COLORS.text} />
        {cells.map(({colorName, isFlagged, row, column}, cellIndex) => (
          <StickerShape
            key={cellIndex}
            colorName={colorName}
            isFlagged={isFlagged}
            x={(column - 1) * CELL_PITCH}
            y={(row - 1) * CELL_PITCH}
            size={STICKER_SIZE}
          />
        ))}
      </Svg>
      {onPressCell &&
        cells.map(({colorName, isFlagged, row, column}, cellIndex) => (
          <Pressable
            key={cellIndex}
            role="button"
            aria-label={`${label}, ${getCellLabel(cellIndex, colorName, isFlagged)}`}
            onPress={() => onPressCell(cellIndex)}
            style={({pressed}) => [
              styles.cell,
              {left: `${(column * 100) / 3}%`, top: `${(row * 100) / 3}%`},
              pressed && styles.pressedCell,
            ]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  face: {position: 'absolute', inset: 0},
  cell: {position: 'absolute', width: '33.33%', height: '33.33%', borderRadius: '26%'},
  pressedCell: {backgroundColor: 'rgba(255, 255, 255, 0.35)'},
});
