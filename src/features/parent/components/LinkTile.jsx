import {StyleSheet, View} from 'react-native';
import {AppText, Icon, Illustration, Row, Tile} from '../../../components';
import {COLORS} from '../../../theme/tokens';

export function LinkTile({illustration, title, detail, icon = 'chevron-right', ...tileProps}) {
  return (
    <Tile label={title} accessibilityHint={detail} {...tileProps}>
      <Row style={styles.row}>
        <Illustration name={illustration} size={52} />
        <View style={styles.text}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" isSecondary>
            {detail}
          </AppText>
        </View>
        <Icon name={icon} color={COLORS.secondaryText} />
      </Row>
    </Tile>
  );
}

const styles = StyleSheet.create({
  row: {alignSelf: 'stretch'},
  text: {flex: 1},
});
