import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {
  AppText,
  Row,
  Tile,
  TileIllustration,
  formatDuration,
  useWindowLayout,
} from '../../../components';
import {selectProgress} from '../../../store';
import {MODE_TITLES} from '../modes';

const MIN_TILE_HEIGHT = 160;

// Equal in all three tiles, so that their pictures line up.
const MIN_TEXT_HEIGHT = 60;

function ModeTile({mode, illustration, detail, isWide, ...tileProps}) {
  const {scale} = useWindowLayout();
  return (
    <Tile
      label={MODE_TITLES[mode]}
      accessibilityHint={detail}
      style={styles.fill}
      contentStyle={isWide && styles.row}
      {...tileProps}>
      <TileIllustration name={illustration} />
      <View style={[styles.text, isWide && styles.wideText, {minHeight: MIN_TEXT_HEIGHT * scale}]}>
        <AppText variant={isWide ? 'headline' : 'label'} isCentered={!isWide}>
          {MODE_TITLES[mode]}
        </AppText>
        {detail && (
          <AppText variant="caption" isSecondary isCentered={!isWide}>
            {detail}
          </AppText>
        )}
      </View>
    </Tile>
  );
}

export function ModeTiles({onChooseScramble, onOpenRound}) {
  const {scale, isSideBySide, isShort} = useWindowLayout();
  const bestClockMs = useSelector(state => selectProgress(state).bestClockMs);
  const isWide = isSideBySide && !isShort;
  return (
    <Row
      align="stretch"
      style={[styles.group, isWide && styles.column, {minHeight: MIN_TILE_HEIGHT * scale}]}>
      <ModeTile
        mode="scramble"
        color="purple"
        illustration="die"
        isWide={isWide}
        onPress={onChooseScramble}
      />
      <ModeTile
        mode="clock"
        color="orange"
        illustration="stopwatch"
        isWide={isWide}
        detail={bestClockMs === null ? undefined : `Best ${formatDuration(bestClockMs)}`}
        onPress={() => onOpenRound({mode: 'clock', scrambleLevel: 'medium'})}
      />
      <ModeTile
        mode="free"
        color="blue"
        illustration="balloon"
        isWide={isWide}
        onPress={() => onOpenRound({mode: 'free', scrambleLevel: 'none'})}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  group: {flexGrow: 1},
  column: {flexDirection: 'column'},
  row: {flexDirection: 'row'},
  fill: {flex: 1},
  text: {justifyContent: 'center'},
  wideText: {flex: 1.6},
});
