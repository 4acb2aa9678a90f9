import {StyleSheet, View} from 'react-native';
import {CubePicture, PictureTile, Row, Sheet} from '../../../components';
import {SOLVED_STICKERS, applyMoves, parseMoves} from '../../../engine';
import {useNarration} from '../../../hooks';

const TITLE = 'How mixed up?';

const SCRAMBLE_OPTIONS = [
  {level: 'easy', title: 'Easy', subtitle: '2 turns', color: 'green', sample: "L U'"},
  {level: 'medium', title: 'Medium', subtitle: '4 turns', color: 'yellow', sample: "R U' F D"},
  {
    level: 'full',
    title: 'Hard',
    subtitle: 'All mixed',
    color: 'pink',
    sample: "F R' U2 B L D' R F2 U' L2 B' D R U",
  },
];

export function ScrambleSheet({onChoose, onClose}) {
  useNarration(TITLE);
  return (
    <Sheet title={TITLE} onClose={onClose}>
      <Row align="stretch">
        {SCRAMBLE_OPTIONS.map(({level, sample, ...tileProps}) => (
          <PictureTile
            key={level}
            titleVariant="label"
            onPress={() => onChoose(level)}
            {...tileProps}>
            <View style={styles.picture}>
              <CubePicture viewStickers={applyMoves(SOLVED_STICKERS, parseMoves(sample))} />
            </View>
          </PictureTile>
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: {width: '100%', aspectRatio: 1},
});
