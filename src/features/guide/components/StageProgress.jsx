import {StyleSheet, View} from 'react-native';
import {GoalPicture, ProgressBar, getStageTitle} from '../../../components';
import {STAGES} from '../../../engine';
import {COLORS, SPACING} from '../../../theme/tokens';

export function StageProgress({progress: {stageFractions, currentStageIndex}, colorScheme}) {
  return (
    <View style={styles.strip}>
      {STAGES.map((stage, index) => (
        <View key={stage} style={[styles.stage, index > currentStageIndex && styles.upcomingStage]}>
          <GoalPicture goal={stage} colorScheme={colorScheme} size={44} />
          <ProgressBar
            label={getStageTitle(stage, colorScheme)}
            progress={stageFractions[index]}
            color={COLORS.confirmOnScene}
            height={7}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {flexDirection: 'row', gap: SPACING.sm},
  stage: {flex: 1, alignItems: 'center', gap: 2},
  upcomingStage: {opacity: 0.45},
});
