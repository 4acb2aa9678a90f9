import {StyleSheet, View} from 'react-native';
import {CubePicture, IconDisc, Panel, SquareGrid} from '../../../components';
import {getFinalChanges} from '../../../scene';

/** Stands in for the animation of `segments` when Reduce Motion is on. */
export function BeforeAfterPair({segments, caption, colorScheme}) {
  // A step that first shows a skipped move has two arrows.
  const [firstFrame, secondFrame] = segments
    .map(segment => segment.getChanges(0))
    .filter(frame => frame.arrowMove);
  const frames = {
    [`Before, with an arrow: ${caption}`]: firstFrame,
    ...(secondFrame && {Then: secondFrame}),
    After: {...getFinalChanges(segments), arrowMove: null},
  };
  return (
    <View style={styles.pair}>
      <SquareGrid>
        {Object.entries(frames).map(
          ([label, {viewStickers, arrowMove, markedIndexes, destinationIndexes}]) => (
            <Panel key={label} style={styles.panel}>
              <CubePicture
                label={label}
                colorScheme={colorScheme}
                viewStickers={viewStickers}
                arrowMove={arrowMove}
                markedIndexes={markedIndexes}
                destinationIndexes={destinationIndexes}
              />
              {!arrowMove && (
                <View style={styles.resultMark}>
                  <IconDisc name="check" variant="confirm" size={28} />
                </View>
              )}
            </Panel>
          ),
        )}
      </SquareGrid>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {flex: 1},
  panel: {flex: 1, padding: 0},
  resultMark: {position: 'absolute', right: 8, bottom: 8},
});
