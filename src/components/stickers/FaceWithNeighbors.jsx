import {StyleSheet, View} from 'react-native';
import {Circle, G, Rect, Svg} from 'react-native-svg';
import {useSelector} from 'react-redux';
import {selectThemeArt} from '../../store';
import {STICKER_COLORS} from '../../theme/stickerThemes';
import {FaceGrid} from './FaceGrid';
import {StickerArtShape} from './StickerShape';

const RIM_COLOR = 'rgba(26, 26, 46, 0.22)';

const TAB_FRAMES = {
  top: {x: 50, y: 5, width: 22, height: 5.5},
  right: {x: 95, y: 50, width: 5.5, height: 22},
  bottom: {x: 50, y: 95, width: 22, height: 5.5},
  left: {x: 5, y: 50, width: 5.5, height: 22},
};

/** A neighbor's center color on one `side` of an SVG that is 100 units square. */
export function NeighborTab({side, colorName}) {
  const art = useSelector(selectThemeArt)?.[colorName];
  const {x, y, width, height} = TAB_FRAMES[side];
  const fill = STICKER_COLORS[colorName];
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect
        x={-width / 2}
        y={-height / 2}
        width={width}
        height={height}
        rx={2.75}
        fill={fill}
        stroke={RIM_COLOR}
        strokeWidth={0.4}
      />
      {art && (
        <G transform="scale(0.11)">
          <Circle r={44} fill={fill} />
          <StickerArtShape source={art} />
        </G>
      )}
    </G>
  );
}

/** A `FaceGrid` between the center colors of its neighbors, which show how to hold the cube. */
export function FaceWithNeighbors({neighborColors, ...gridProps}) {
  const sides = Object.entries(neighborColors);
  const description = sides.map(([side, colorName]) => `${colorName} at the ${side}`).join(', ');
  return (
    <>
      <View accessible role="img" aria-label={`Hold ${description}`} style={styles.tabs}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          {sides.map(([side, colorName]) => (
            <NeighborTab key={side} side={side} colorName={colorName} />
          ))}
        </Svg>
      </View>
      <View style={styles.grid}>
        <FaceGrid {...gridProps} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tabs: {position: 'absolute', inset: 0},
  grid: {position: 'absolute', inset: '10%'},
});
