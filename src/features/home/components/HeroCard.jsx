import {StyleSheet, View} from 'react-native';
import {
  AppText,
  CubePicture,
  IconDisc,
  RadialBackground,
  Row,
  SpringPressable,
  useWindowLayout,
} from '../../../components';
import {SOLVED_STICKERS, applyMoves, parseMoves} from '../../../engine';
import {COLORS, GRADIENTS, RADIUS, SIZES} from '../../../theme/tokens';

const HERO_STICKERS = applyMoves(SOLVED_STICKERS, parseMoves("R U'"));
const TOP_LAYER_DEGREES = 22;

export function HeroCard({subtitle, onPress}) {
  const {margin} = useWindowLayout();
  return (
    <SpringPressable
      label="Solve My Cube"
      accessibilityHint={subtitle}
      onPress={onPress}
      style={styles.edge}>
      <View style={[styles.face, {padding: margin}]}>
        <RadialBackground colors={GRADIENTS.hero} centerY="40%" />
        <CubePicture viewStickers={HERO_STICKERS} topLayerDegrees={TOP_LAYER_DEGREES} />
        <Row>
          <View style={styles.text}>
            <AppText variant="display" color={COLORS.white}>
              Solve My Cube
            </AppText>
            <AppText color={COLORS.white}>{subtitle}</AppText>
          </View>
          <IconDisc name="play" variant="hint" size={64} />
        </Row>
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  edge: {
    flex: 1,
    paddingBottom: SIZES.bottomEdge,
    borderRadius: RADIUS.hero,
    backgroundColor: COLORS.primaryDark,
  },
  face: {flex: 1, borderRadius: RADIUS.hero, overflow: 'hidden', backgroundColor: COLORS.primary},
  text: {flex: 1},
});
