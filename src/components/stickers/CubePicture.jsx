import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import {Defs, G, LinearGradient, Path, Stop, Svg} from 'react-native-svg';
import {useSelector} from 'react-redux';
import {DEFAULT_VIEW_ANGLES, STANDARD_COLOR_SCHEME, getColorNames} from '../../engine';
import {selectThemeArt} from '../../store';
import {STICKER_COLORS, STICKER_THEMES} from '../../theme/stickerThemes';
import {ARROW_COLORS, COLORS} from '../../theme/tokens';
import {useWindowLayout} from '../layout/WindowLayoutProvider';
import {getArrowPaths, getPictureBlocks} from './cubePictureGeometry';
import {StickerArtShape} from './StickerShape';

// The viewport without the margin that only a turning layer needs.
const VIEW_BOX = '3.5 5.5 93 93';

function joinPaths(stickers) {
  return stickers.map(sticker => sticker.path).join('');
}

function Sheen({path}) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0%" y1="0%" x2="70%" y2="80%">
          <Stop offset={0} stopColor={COLORS.white} stopOpacity={0.22} />
          <Stop offset={1} stopColor={COLORS.white} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={path} fill={`url(#${gradientId})`} />
    </>
  );
}

function Block({bodyPath, stickers, colorNames, art}) {
  const visibleColorNames = [...new Set(stickers.map(({index}) => colorNames[index]))];
  const artStickers = stickers.filter(({index}) => art?.[colorNames[index]]);
  return (
    <>
      <Path d={bodyPath} fill={COLORS.cubeBody} />
      {visibleColorNames.map(colorName => (
        <Path
          key={colorName}
          d={joinPaths(stickers.filter(({index}) => colorNames[index] === colorName))}
          fill={STICKER_COLORS[colorName]}
        />
      ))}
      <Sheen path={joinPaths(stickers)} />
      {artStickers.map(({index, artTransform}) => (
        <G key={index} transform={artTransform}>
          <StickerArtShape source={art[colorNames[index]]} />
        </G>
      ))}
      <Path
        d={joinPaths(stickers.filter(({isShaded}) => isShaded))}
        fill={COLORS.cubeBody}
        opacity={0.08}
      />
    </>
  );
}

function Markers({stickers, indexes, dashArray}) {
  return stickers
    .filter(({index}) => indexes.includes(index))
    .map(({index, markerPath}) => (
      <Path
        key={index}
        d={markerPath}
        fill="none"
        stroke={COLORS.pieceMarker}
        strokeWidth={1.5}
        strokeDasharray={dashArray}
      />
    ));
}

/**
 * A 2D drawing of `viewStickers`. Without `size` it takes the free space. Without `label` it is
 * decorative. `theme` overrides the selected theme.
 */
export const CubePicture = memo(function CubePicture({
  viewStickers,
  colorScheme = STANDARD_COLOR_SCHEME,
  viewAngles = DEFAULT_VIEW_ANGLES,
  topLayerDegrees = 0,
  arrowMove,
  markedIndexes = [],
  destinationIndexes = [],
  theme,
  size,
  label,
}) {
  const {scale} = useWindowLayout();
  const art = useSelector(state => (theme ? STICKER_THEMES[theme].art : selectThemeArt(state)));
  const colorNames = getColorNames(viewStickers, colorScheme);
  const blocks = getPictureBlocks(viewAngles, topLayerDegrees);
  const stickers = blocks.flatMap(block => block.stickers);
  const arrows = arrowMove ? getArrowPaths(arrowMove, viewAngles) : [];

  return (
    <View
      accessible={Boolean(label)}
      aria-hidden={!label}
      role="img"
      aria-label={label}
      style={size ? {width: size * scale, height: size * scale} : styles.fluid}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          {blocks.map((block, index) => (
            <Block key={index} colorNames={colorNames} art={art} {...block} />
          ))}
          <Markers stickers={stickers} indexes={destinationIndexes} dashArray="3 2.4" />
          <Markers stickers={stickers} indexes={markedIndexes} />
          {arrows.map(({shape, path}) => (
            <Path
              key={path}
              d={path}
              fill={ARROW_COLORS[shape].fill}
              stroke={ARROW_COLORS[shape].outline}
              strokeWidth={1.1}
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  fluid: {flex: 1, alignSelf: 'stretch'},
});
