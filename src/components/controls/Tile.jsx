import {StyleSheet, View} from 'react-native';
import {RADIUS, SIZES, SPACING, TILE_COLORS} from '../../theme/tokens';
import {useWindowLayout} from '../layout/WindowLayoutProvider';
import {AppText} from './AppText';
import {FluidIllustration} from './Illustration';
import {SpringPressable} from './SpringPressable';

const MAX_ILLUSTRATION_SIZE = 170;

const BORDER_WIDTH = 2;
const SELECTED_BORDER_WIDTH = 4;

/** A pressable tinted card with an accent border and bottom bar. */
export function Tile({
  color,
  isSelected = false,
  style,
  contentStyle,
  children,
  ...pressableProps
}) {
  const {gap} = useWindowLayout();
  const {accent, tint} = TILE_COLORS[color];
  const borderWidth = isSelected ? SELECTED_BORDER_WIDTH : BORDER_WIDTH;
  const faceStyle = {
    backgroundColor: tint,
    borderColor: accent,
    borderWidth,
    padding: gap - borderWidth,
  };
  return (
    <SpringPressable style={[styles.edge, {backgroundColor: accent}, style]} {...pressableProps}>
      <View style={[styles.face, faceStyle, contentStyle]}>{children}</View>
    </SpringPressable>
  );
}

/** A tile that shares its row or column equally, with `children` as the picture above its title. */
export function PictureTile({title, subtitle, titleVariant = 'title', children, ...tileProps}) {
  return (
    <Tile label={title} accessibilityHint={subtitle} style={styles.pictureTile} {...tileProps}>
      {children}
      <AppText variant={titleVariant} isCentered>
        {title}
      </AppText>
      {subtitle && (
        <AppText variant="caption" isSecondary isCentered>
          {subtitle}
        </AppText>
      )}
    </Tile>
  );
}

/** An illustration that takes the free height of a `PictureTile`. */
export function TileIllustration({name, style}) {
  const {scale} = useWindowLayout();
  return (
    <View style={[styles.illustration, {maxHeight: MAX_ILLUSTRATION_SIZE * scale}, style]}>
      <FluidIllustration name={name} size="100%" style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {flex: 1, alignSelf: 'stretch', margin: SPACING.xs},
  edge: {borderRadius: RADIUS.card, paddingBottom: SIZES.bottomEdge},
  face: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.card},
  pictureTile: {flex: 1},
});
