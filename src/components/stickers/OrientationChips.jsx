import {StyleSheet} from 'react-native';
import {SPACING} from '../../theme/tokens';
import {AppText} from '../controls/AppText';
import {Chip} from '../controls/Panel';
import {Row} from '../layout/Stack';
import {useSurface} from '../layout/SurfaceContext';
import {useWindowLayout} from '../layout/WindowLayoutProvider';
import {capitalizeText} from '../text/formatting';
import {StickerSwatch} from './StickerSwatch';

const SWATCH_SIZE = 24;

function ColorChip({colorName, predicate, textVariant}) {
  const {scale} = useWindowLayout();
  const {buttons} = useSurface();
  return (
    <Chip color={buttons.tonal.fill} style={styles.shrinkable}>
      <StickerSwatch colorName={colorName} size={SWATCH_SIZE * scale} />
      <AppText
        variant={textVariant}
        style={styles.shrinkable}>{`${capitalizeText(colorName)} ${predicate}`}</AppText>
    </Chip>
  );
}

/** Names the center color that faces the child and, when given, the one on top. */
export function OrientationChips({frontColor, topColor}) {
  return (
    <Row justify="center" align="stretch" style={styles.row}>
      <ColorChip
        colorName={frontColor}
        predicate="looks at you"
        textVariant={topColor ? 'caption' : 'label'}
      />
      {topColor && <ColorChip colorName={topColor} predicate="on top" textVariant="caption" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {gap: SPACING.sm},
  shrinkable: {flexShrink: 1},
});
