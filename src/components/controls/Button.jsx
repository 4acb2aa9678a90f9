import {StyleSheet, View} from 'react-native';
import {RADIUS, SIZES, SPACING} from '../../theme/tokens';
import {useSurface} from '../layout/SurfaceContext';
import {useWindowLayout} from '../layout/WindowLayoutProvider';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {SpringPressable} from './SpringPressable';

/** In a row, `flex` is the button's share of the width that the titles leave free. */
export function Button({
  title,
  label = title,
  icon,
  variant = 'primary',
  flex,
  isBusy = false,
  style,
  ...pressableProps
}) {
  const {fill, edge, content} = useSurface().buttons[variant];
  const {scale} = useWindowLayout();
  const iconName = isBusy ? 'hourglass-half' : icon;
  const borderRadius = RADIUS.button * scale;
  const minHeight = SIZES.buttonHeight * scale - SIZES.bottomEdge;

  return (
    <SpringPressable
      label={label}
      isDisabled={isBusy}
      aria-busy={isBusy}
      style={[
        styles.edge,
        {backgroundColor: edge, borderRadius},
        flex && {flexGrow: flex, flexShrink: 1},
        style,
      ]}
      {...pressableProps}>
      <View style={[styles.face, {backgroundColor: fill, borderRadius, minHeight}]}>
        {iconName && <Icon name={iconName} size={26} color={content} />}
        {title && (
          <AppText variant="title" color={content} isCentered style={styles.title}>
            {title}
          </AppText>
        )}
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  edge: {minWidth: SIZES.touchTarget, paddingBottom: SIZES.bottomEdge},
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  title: {flexShrink: 1},
});
