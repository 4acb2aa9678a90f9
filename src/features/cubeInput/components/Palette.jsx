import {StyleSheet, View} from 'react-native';
import {AppText, SpringPressable, StickerSwatch, capitalizeText} from '../../../components';
import {COLOR_NAMES, STICKERS_PER_FACE} from '../../../engine';
import {COLORS, RADIUS} from '../../../theme/tokens';

function ColorCount({count, isHighlighted}) {
  return (
    <View style={[styles.count, isHighlighted && styles.highlightedCount]}>
      <AppText
        variant="caption"
        isSecondary={!isHighlighted}
        isCentered>{`${count}/${STICKERS_PER_FACE}`}</AppText>
    </View>
  );
}

/** `getCount(colorName)` adds live counts; `highlightsCounts` marks those that are not nine. */
export function Palette({selectedColor, getCount, highlightsCounts = false, onSelect}) {
  return (
    <View role="radiogroup" aria-label="Colors" style={styles.palette}>
      {COLOR_NAMES.map(colorName => {
        const count = getCount?.(colorName);
        const isHighlighted = highlightsCounts && count !== STICKERS_PER_FACE;
        const countLabel = getCount ? `, ${count} of ${STICKERS_PER_FACE}` : '';
        return (
          <SpringPressable
            key={colorName}
            role="radio"
            label={`${capitalizeText(colorName)}${countLabel}${isHighlighted ? ', check this count' : ''}`}
            aria-checked={colorName === selectedColor}
            onPress={() => onSelect(colorName)}
            style={styles.item}>
            <View style={[styles.ring, colorName === selectedColor && styles.selectedRing]}>
              <StickerSwatch colorName={colorName} />
            </View>
            {getCount && <ColorCount count={count} isHighlighted={isHighlighted} />}
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  palette: {flexDirection: 'row'},
  item: {flex: 1},
  ring: {
    aspectRatio: 1,
    padding: 2,
    borderRadius: '29%',
    borderWidth: 3,
    borderColor: 'transparent',
  },
  selectedRing: {borderColor: COLORS.primary},
  count: {marginHorizontal: 2, borderRadius: RADIUS.pill},
  highlightedCount: {backgroundColor: COLORS.hint},
});
