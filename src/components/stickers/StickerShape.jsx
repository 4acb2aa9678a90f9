import {memo} from 'react';
import {Circle, G, Image, Path, Rect} from 'react-native-svg';
import {useSelector} from 'react-redux';
import {selectThemeArt} from '../../store';
import {ART_DISC_COLOR, STICKER_COLORS, STICKER_SHAPE} from '../../theme/stickerThemes';
import {COLORS} from '../../theme/tokens';

/** The side of a sticker in the SVG shapes below, which are centered on the origin. */
export const STICKER_UNITS = 100;

const QUESTION_MARK_PATH = 'M-10 -9C-10 -22 11 -22 11 -9C11 -1 0 -2 0 6M0 17V17.5';

export function StickerArtShape({source}) {
  const size = STICKER_SHAPE.artSize * STICKER_UNITS;
  return (
    <>
      <Circle r={STICKER_SHAPE.artDiscRadius * STICKER_UNITS} fill={ART_DISC_COLOR} />
      <Image href={source} x={-size / 2} y={-size / 2} width={size} height={size} />
    </>
  );
}

/** Beside theme art the flag moves to a corner, since a color-blind child needs the art. */
function FlagShape({hasArt}) {
  return (
    <G transform={hasArt ? 'translate(27 -27) scale(0.8)' : undefined}>
      <Circle r={30} fill={COLORS.text} stroke={COLORS.white} strokeWidth={4} />
      <Path
        d={QUESTION_MARK_PATH}
        fill="none"
        stroke={COLORS.white}
        strokeWidth={7}
        strokeLinecap="round"
      />
    </G>
  );
}

/** One flat sticker in the current theme, centered at `x`, `y` of the enclosing SVG. */
export const StickerShape = memo(function StickerShape({colorName, x, y, size, isFlagged = false}) {
  const art = useSelector(selectThemeArt)?.[colorName];
  return (
    <G transform={`translate(${x} ${y}) scale(${size / STICKER_UNITS})`}>
      <Rect
        x={-STICKER_UNITS / 2}
        y={-STICKER_UNITS / 2}
        width={STICKER_UNITS}
        height={STICKER_UNITS}
        rx={STICKER_SHAPE.cornerRadius * STICKER_UNITS}
        fill={STICKER_COLORS[colorName]}
      />
      {art && <StickerArtShape source={art} />}
      {isFlagged && <FlagShape hasArt={Boolean(art)} />}
    </G>
  );
});
