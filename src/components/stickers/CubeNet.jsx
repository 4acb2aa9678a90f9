import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  FACES,
  getCellIndexes,
  getColorNames,
  getFaceStickerIndexes,
  getFaceStickers,
} from '../../engine';
import {TILE_COLORS} from '../../theme/tokens';
import {FitBox} from '../layout/FitBox';
import {FaceGrid} from './FaceGrid';

const COLUMN_COUNT = 4;
const ROW_COUNT = 3;

const FACE_CELLS = {
  U: {column: 1, row: 0},
  L: {column: 0, row: 1},
  F: {column: 1, row: 1},
  R: {column: 2, row: 1},
  B: {column: 3, row: 1},
  D: {column: 1, row: 2},
};

function getFacePosition(face) {
  const {column, row} = FACE_CELLS[face];
  return {left: `${(column * 100) / COLUMN_COUNT}%`, top: `${(row * 100) / ROW_COUNT}%`};
}

/** Lays the six results of `renderFace(face)` out as an unfolded cube that takes the free space. */
export function NetLayout({selectedFace, renderFace}) {
  return (
    <FitBox aspectRatio={COLUMN_COUNT / ROW_COUNT}>
      {FACES.map(face => (
        <View key={face} style={[styles.cell, getFacePosition(face)]}>
          {face === selectedFace && <View style={styles.selection} />}
          <View style={styles.face}>{renderFace(face)}</View>
        </View>
      ))}
    </FitBox>
  );
}

const NetFace = memo(function NetFace({
  face,
  faceStickers,
  colorScheme,
  flaggedIndexes,
  onPressSticker,
}) {
  return (
    <FaceGrid
      label={`Flat cube, ${colorScheme[face]} side`}
      colorNames={getColorNames(faceStickers, colorScheme)}
      flaggedCellIndexes={getCellIndexes(face, flaggedIndexes)}
      onPressCell={cellIndex => onPressSticker(getFaceStickerIndexes(face)[cellIndex])}
    />
  );
});

export function CubeNet({selectedFace, stickers, ...faceProps}) {
  return (
    <NetLayout
      selectedFace={selectedFace}
      renderFace={face => (
        <NetFace face={face} faceStickers={getFaceStickers(stickers, face)} {...faceProps} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  cell: {position: 'absolute', width: `${100 / COLUMN_COUNT}%`, height: `${100 / ROW_COUNT}%`},
  selection: {
    position: 'absolute',
    inset: '-2.5%',
    borderRadius: '14%',
    backgroundColor: TILE_COLORS.purple.accent,
  },
  face: {position: 'absolute', inset: '2.5%'},
});
