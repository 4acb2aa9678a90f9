import {StyleSheet, View} from 'react-native';
import {TILE_COLORS} from '../../theme/tokens';
import {AppText} from './AppText';
import {Illustration} from './Illustration';
import {Panel} from './Panel';

export function MessageCard({color, illustration, title, detail}) {
  const {accent, tint} = TILE_COLORS[color];
  return (
    <Panel isRow style={[styles.card, {backgroundColor: tint, borderColor: accent}]}>
      <Illustration name={illustration} size={46} />
      <View style={styles.text}>
        <AppText variant="title">{title}</AppText>
        {detail && (
          <AppText variant="caption" isSecondary>
            {detail}
          </AppText>
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {borderWidth: 2},
  text: {flex: 1},
});
