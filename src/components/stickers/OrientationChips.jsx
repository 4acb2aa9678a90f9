import {StyleSheet} from 'react-native';
import {AppText} from '../controls/AppText';
import {Chip} from '../controls/Panel';
import {Row} from '../layout/Stack';
import {useSurface} from '../layout/SurfaceContext';
import {useWindowLayout} from '../layout/WindowLayoutProvider';
import {capitalizeText} from '../text/formatting';
import {StickerSwatch} from './StickerSwatch';

const SWATCH_SIZE = 24;

function ColorChip({colorName, predicate}) {
  const {scale} = useWindowLayout();
  const {buttons} = useSurface();
  return (
    <Chip color={buttons.tonal.fill} style={styles.shrinkable}>
      <StickerSwatch colorName={colorName} size={SWATCH_SIZE * scale} />
      <AppText
        variant="label"
        style={styles.shrinkable}>{`${capitalizeText(colorName)} ${predicate}`}</AppText>
    </Chip>
  );
}

/** Names the center color that faces the child and, when given, the one on top. */
export function OrientationChips({frontColor, topColor}) {
  return (
    <Row justify="center">
      <ColorChip colorName={frontColor} predicate="looks at you" />
      {topColor && <ColorChip colorName={topColor} predicate="on top" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinkable: {flexShrink: 1},
});
