import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {POINTS_PER_LEVEL} from '../../engine';
import {selectProgress} from '../../store';
import {COLORS, SPACING} from '../../theme/tokens';
import {AppText} from '../controls/AppText';
import {Illustration} from '../controls/Illustration';
import {Panel} from '../controls/Panel';
import {ProgressBar} from '../controls/ProgressBar';
import {formatCount} from '../text/formatting';

export function LevelCard({isLevelUp = false}) {
  const {level, totalPoints} = useSelector(selectProgress);
  const levelPoints = totalPoints % POINTS_PER_LEVEL;
  const detail =
    totalPoints === 0
      ? 'Welcome! Let’s play'
      : `${formatCount(POINTS_PER_LEVEL - levelPoints, 'point')} to level ${level + 1}`;

  return (
    <Panel isRow style={isLevelUp && styles.levelUp}>
      <Illustration name="trophy" size={54} />
      <View style={styles.content}>
        <View style={styles.labels}>
          <AppText variant="title">
            {isLevelUp ? `Level up! You are level ${level}` : `Level ${level}`}
          </AppText>
          {!isLevelUp && (
            <AppText variant="caption" isSecondary>
              {detail}
            </AppText>
          )}
        </View>
        <ProgressBar
          label={`Progress to level ${level + 1}`}
          progress={levelPoints / POINTS_PER_LEVEL}
          color={COLORS.levelProgress}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  levelUp: {borderColor: COLORS.hint, borderWidth: 2},
  content: {flex: 1, gap: SPACING.sm, paddingRight: SPACING.xs},
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
