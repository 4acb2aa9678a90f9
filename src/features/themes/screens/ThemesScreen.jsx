import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {
  AppText,
  Column,
  CubePicture,
  IconDisc,
  Row,
  ScenePanel,
  Screen,
  ScreenHeader,
  StickerSwatch,
  Tile,
  useWindowLayout,
} from '../../../components';
import {COLOR_NAMES, SOLVED_STICKERS, applyMoves, parseMoves} from '../../../engine';
import {useSpeech} from '../../../hooks';
import {selectSettings, updateSettings} from '../../../store';
import {STICKER_THEMES} from '../../../theme/stickerThemes';
import {COLORS, RADIUS, TILE_COLORS} from '../../../theme/tokens';

const PREVIEW_STICKERS = applyMoves(SOLVED_STICKERS, parseMoves("R U'"));
const THEME_TILE_COLORS = {classic: 'purple', animals: 'green', fruits: 'pink'};
const RADIO_SIZE = 48;

function ThemeCard({theme, isSelected, onPress}) {
  const {scale} = useWindowLayout();
  const color = THEME_TILE_COLORS[theme];
  const {title} = STICKER_THEMES[theme];
  return (
    <Tile
      role="radio"
      label={title}
      aria-checked={isSelected}
      color={color}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.card}
      contentStyle={styles.cardContent}>
      <CubePicture viewStickers={PREVIEW_STICKERS} theme={theme} />
      <Column flex={0.75} align="center">
        <AppText variant="headline">{title}</AppText>
        {isSelected ? (
          <IconDisc name="check" variant="confirm" size={RADIO_SIZE} />
        ) : (
          <View
            style={[
              styles.radio,
              {width: RADIO_SIZE * scale, borderColor: TILE_COLORS[color].accent},
            ]}
          />
        )}
      </Column>
    </Tile>
  );
}

function SwatchRow() {
  return (
    <Row>
      {COLOR_NAMES.map(colorName => (
        <View key={colorName} style={styles.swatch}>
          <StickerSwatch colorName={colorName} />
        </View>
      ))}
    </Row>
  );
}

export function ThemesScreen() {
  const dispatch = useDispatch();
  const speakText = useSpeech();
  const {isSplit} = useWindowLayout();
  const selectedTheme = useSelector(selectSettings).theme;

  function selectTheme(theme) {
    dispatch(updateSettings({theme}));
    speakText(STICKER_THEMES[theme].title);
  }

  return (
    <Screen
      stackedFlex={[0, 1]}
      header={<ScreenHeader title="Themes" />}
      primary={
        <>
          {isSplit && (
            <ScenePanel>
              <CubePicture viewStickers={PREVIEW_STICKERS} />
            </ScenePanel>
          )}
          <SwatchRow />
        </>
      }
      secondary={Object.keys(STICKER_THEMES).map(theme => (
        <ThemeCard
          key={theme}
          theme={theme}
          isSelected={theme === selectedTheme}
          onPress={() => selectTheme(theme)}
        />
      ))}
    />
  );
}

const styles = StyleSheet.create({
  card: {flex: 1},
  cardContent: {flexDirection: 'row'},
  radio: {aspectRatio: 1, borderRadius: RADIUS.pill, borderWidth: 2, backgroundColor: COLORS.card},
  swatch: {flex: 1, aspectRatio: 1},
});
