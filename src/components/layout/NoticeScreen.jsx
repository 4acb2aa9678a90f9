import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING, TILE_COLORS} from '../../theme/tokens';
import {AppText} from '../controls/AppText';
import {FluidIllustration} from '../controls/Illustration';
import {FitBox} from './FitBox';
import {Screen} from './Screen';
import {ScrollColumn} from './Stack';

/** A screen of one illustration, one message and the `actions` that lead on from it. */
export function NoticeScreen({
  header,
  illustration,
  tileColor = 'purple',
  title,
  message,
  actions,
}) {
  return (
    <Screen
      header={header}
      primary={
        <FitBox>
          <View style={[styles.disc, {backgroundColor: TILE_COLORS[tileColor].tint}]}>
            <FluidIllustration name={illustration} size="60%" />
          </View>
        </FitBox>
      }
      secondary={
        <ScrollColumn justify="center">
          <AppText variant="headline" role="heading" isCentered>
            {title}
          </AppText>
          <AppText isSecondary isCentered style={styles.message}>
            {message}
          </AppText>
          {actions}
        </ScrollColumn>
      }
    />
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    inset: '12%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  message: {marginBottom: SPACING.md},
});
