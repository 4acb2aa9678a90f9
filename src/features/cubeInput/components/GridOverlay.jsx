import {StyleSheet, View} from 'react-native';
import {G, Rect, Svg} from 'react-native-svg';
import {NeighborTab, StickerShape} from '../../../components';
import {STICKERS_PER_FACE, STICKER_GEOMETRY} from '../../../engine';
import {GRID_FRACTION} from '../../../services/camera';
import {COLORS} from '../../../theme/tokens';

const CELL_PITCH = (GRID_FRACTION * 100) / 3;
const CELL_SIZE = CELL_PITCH - 1.8;

function CellOutlines(strokeProps) {
  return STICKER_GEOMETRY.slice(0, STICKERS_PER_FACE).map(({row, column}, cellIndex) => (
    <Rect
      key={cellIndex}
      x={50 + (column - 1) * CELL_PITCH - CELL_SIZE / 2}
      y={50 + (row - 1) * CELL_PITCH - CELL_SIZE / 2}
      width={CELL_SIZE}
      height={CELL_SIZE}
      rx={4.5}
      fill="none"
      {...strokeProps}
    />
  ));
}

/** Marks the sampled cells, the expected center color and the color that belongs on top. */
export function GridOverlay({frontColor, topColor}) {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <CellOutlines stroke={COLORS.cubeBody} strokeOpacity={0.4} strokeWidth={1.8} />
        <CellOutlines stroke={COLORS.white} strokeWidth={0.9} />
        <StickerShape colorName={frontColor} x={50} y={50} size={9} />
        <G transform="translate(0 4)">
          <NeighborTab side="top" colorName={topColor} />
        </G>
      </Svg>
    </View>
  );
}
