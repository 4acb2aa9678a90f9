import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {SIZES, SPACING} from '../../theme/tokens';
import {AppText} from '../controls/AppText';
import {IconButton} from '../controls/IconButton';
import {useWindowLayout} from './WindowLayoutProvider';

export function BackButton({label = 'Back', onPress}) {
  const navigation = useNavigation();
  return <IconButton icon="chevron-left" label={label} onPress={onPress ?? navigation.goBack} />;
}

/** `children` replace the title; `trailing` is the control at the right end. */
export function ScreenHeader({title, trailing, backLabel, onBack, children}) {
  const {scale} = useWindowLayout();
  return (
    <View style={styles.header}>
      <BackButton label={backLabel} onPress={onBack} />
      <View style={styles.center}>
        {children ?? (
          <AppText variant="title" role="heading" isCentered numberOfLines={2}>
            {title}
          </AppText>
        )}
      </View>
      <View style={{minWidth: SIZES.iconButton * scale}}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  center: {flex: 1},
});
