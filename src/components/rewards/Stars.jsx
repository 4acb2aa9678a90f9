import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {MAX_STARS} from '../../engine';
import {selectProgress} from '../../store';
import {COLORS} from '../../theme/tokens';
import {AppText} from '../controls/AppText';
import {Illustration} from '../controls/Illustration';
import {Chip} from '../controls/Panel';
import {useSurface} from '../layout/SurfaceContext';

export function Star({isEarned, size}) {
  const {secondaryText} = useSurface();
  if (isEarned) {
    return <Illustration name="star" size={size} />;
  }
  return <Illustration name="star" size={size} tintColor={secondaryText} style={styles.unearned} />;
}

export function StarRating({starCount, size = 24, isVertical = false}) {
  return (
    <View
      accessible
      role="img"
      aria-label={`${starCount} of ${MAX_STARS} stars`}
      style={!isVertical && styles.row}>
      {Array.from({length: MAX_STARS}, (_, index) => (
        <Star key={index} isEarned={index < starCount} size={size} />
      ))}
    </View>
  );
}

export function TotalStars() {
  const {totalStars} = useSelector(selectProgress);
  return (
    <Chip accessible role="img" aria-label={`Total stars: ${totalStars}`} color={COLORS.hintTint}>
      <Star isEarned size={30} />
      <AppText variant="title">{totalStars}</AppText>
    </Chip>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  unearned: {opacity: 0.25},
});
