import {Rect, Svg} from 'react-native-svg';
import {COLORS} from '../../theme/tokens';
import {StickerShape} from './StickerShape';

/** One sticker on its own. A thin rim keeps white visible on a light screen. */
export function StickerSwatch({colorName, size = '100%'}) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={COLORS.text} opacity={0.16} />
      <StickerShape colorName={colorName} x={50} y={49} size={95} />
    </Svg>
  );
}
