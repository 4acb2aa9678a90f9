import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Illustration, ProgressBar, formatDuration} from '../../../components';
import {TIME_BONUS_SECONDS, getTimeBonus} from '../../../engine';
import {getElapsedMs} from '../../../store';
import {COLORS, SPACING} from '../../../theme/tokens';

const TICK_INTERVAL_MS = 1000;

/** The elapsed time of Beat the Clock, and the bonus that is left. */
export function RoundClock({timer, isVertical = false}) {
  const [nowMs, setNowMs] = useState(() => performance.now());
  const isRunning = timer.runningSinceMs !== null;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const intervalId = setInterval(() => setNowMs(performance.now()), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isRunning]);

  const elapsedMs = getElapsedMs(timer, nowMs);
  const bonus = getTimeBonus(elapsedMs);
  return (
    <View style={styles.clock}>
      <View style={[styles.readout, !isVertical && styles.row]}>
        <Illustration name="stopwatch" size={26} />
        <AppText role="timer" variant={isVertical ? 'label' : 'title'}>
          {formatDuration(elapsedMs)}
        </AppText>
        {bonus > 0 && <AppText variant="label" color={COLORS.hint}>{`+${bonus}`}</AppText>}
      </View>
      <ProgressBar
        label="Bonus points left"
        progress={bonus / TIME_BONUS_SECONDS}
        color={COLORS.hint}
        height={7}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  clock: {alignSelf: 'stretch', gap: SPACING.xs},
  readout: {alignItems: 'center', justifyContent: 'center', columnGap: SPACING.xs},
  row: {flexDirection: 'row'},
});
