import {View} from 'react-native';
import {Polygon, Rect, Svg} from 'react-native-svg';
import {getMoveCaption, useWindowLayout} from '../../../components';
import {
  ARROW_OUTLINES,
  STICKER_GEOMETRY,
  getArrows,
  getFaceStickers,
  getLayerRotation,
  getPlanePoint,
} from '../../../engine';
import {COLORS} from '../../../theme/tokens';

const ICON_SIZE = 68;
const CELL_SIZE = 0.9;
const FRONT_VIEW_ANGLES = {yawDegrees: 0, pitchDegrees: 0};
const FRONT_POSITIONS = getFaceStickers(STICKER_GEOMETRY, 'F').map(({position}) => position);

/** The front face with the layer of `move` highlighted, and its arrow. `move` must cross that face. */
export function MoveIcon({move}) {
  const size = ICON_SIZE * useWindowLayout().scale;
  const {axis, layers} = getLayerRotation(move);
  const [{shape, plane}] = getArrows(move, FRONT_VIEW_ANGLES);
  const arrowPoints = ARROW_OUTLINES[shape]
    .map(point => getPlanePoint(plane, point))
    .map(([x, y]) => `${x},${-y}`);
  return (
    <View accessible role="img" aria-label={getMoveCaption(move)}>
      <Svg width={size} height={size} viewBox="-1.5 -1.5 3 3">
        {FRONT_POSITIONS.map((position, index) => (
          <Rect
            key={index}
            x={position[0] - CELL_SIZE / 2}
            y={-position[1] - CELL_SIZE / 2}
            width={CELL_SIZE}
            height={CELL_SIZE}
            rx={0.2}
            fill={layers.includes(position[axis]) ? COLORS.primaryMuted : COLORS.border}
          />
        ))}
        <Polygon
          points={arrowPoints.join(' ')}
          fill={COLORS.text}
          stroke={COLORS.text}
          strokeWidth={0.1}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
