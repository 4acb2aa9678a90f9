import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/tokens';
import {IconDisc} from '../controls/Icon';
import {Tile} from '../controls/Tile';
import {SquareGrid} from '../layout/SquareGrid';
import {CubePicture} from './CubePicture';

/** Cube pictures to choose from; each of `choices` is `{label, viewStickers, isSelected, onPress}`. */
export function CubeChoiceGrid({choices, colorScheme}) {
  return (
    <SquareGrid>
      {choices.map(({label, viewStickers, isSelected = false, onPress}) => (
        <Tile
          key={label}
          label={label}
          aria-selected={isSelected}
          color={isSelected ? 'green' : 'purple'}
          isSelected={isSelected}
          onPress={onPress}
          style={styles.tile}
          contentStyle={styles.content}>
          <CubePicture viewStickers={viewStickers} colorScheme={colorScheme} />
          {isSelected && (
            <View style={styles.check}>
              <IconDisc name="check" variant="confirm" size={30} />
            </View>
          )}
        </Tile>
      ))}
    </SquareGrid>
  );
}

const styles = StyleSheet.create({
  tile: {flex: 1},
  content: {padding: 0},
  check: {position: 'absolute', right: SPACING.xs, bottom: SPACING.xs},
});
