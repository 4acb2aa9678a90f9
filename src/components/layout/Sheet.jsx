import {useEffect, useEffectEvent} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useReduceMotionMode} from '../../hooks';
import {useServices} from '../../services/ServicesContext';
import {COLORS, RADIUS, SPACING, SURFACES} from '../../theme/tokens';
import {AppText} from '../controls/AppText';
import {IconButton} from '../controls/IconButton';
import {Column, Row, ScrollColumn} from './Stack';
import {SurfaceContext} from './SurfaceContext';
import {TouchBlocker} from './TouchBlocker';
import {useWindowLayout} from './WindowLayoutProvider';

const MAX_SHEET_WIDTH = 480;
const MAX_SHORT_SHEET_WIDTH = 600;
const MAX_PICTURE_HEIGHT = 220;
const MAX_PICTURE_SHARE = 0.3;
const FADE_DURATION_MS = 160;

/** Returns the padding that confines a sheet to the second pane of a hinged window. */
function getHingePadding({hingeSplit, isSideBySide, padding}) {
  const side = isSideBySide ? 'paddingLeft' : 'paddingTop';
  return {[side]: padding[side] + hingeSplit.primaryLength + hingeSplit.paneGap};
}

function useHardwareBack(onBack) {
  const {backHandler} = useServices();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    const subscription = backHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [backHandler]);
}

function useFadeInStyle() {
  const reduceMotion = useReduceMotionMode();
  const opacity = useSharedValue(0);
  useEffect(
    () => opacity.set(withTiming(1, {duration: FADE_DURATION_MS, reduceMotion})),
    [opacity, reduceMotion],
  );
  return useAnimatedStyle(() => ({opacity: opacity.get()}));
}

/**
 * A modal card for a screen's `sheet`. `children` scroll; `actions` stay in view below them.
 * It is an overlay, because iOS drops a native Modal that opens while another view is in transition.
 * The backdrop ignores taps, so that the second tap of a double tap does not close the sheet.
 */
export function Sheet({title, onClose, actions, children}) {
  const layout = useWindowLayout();
  const fadeInStyle = useFadeInStyle();
  const maxWidth = layout.isShort ? MAX_SHORT_SHEET_WIDTH : MAX_SHEET_WIDTH * layout.scale;
  const justifyContent = layout.contentWidth > maxWidth ? 'center' : 'flex-end';
  const padding = [layout.padding, layout.hingeSplit && getHingePadding(layout)];
  useHardwareBack(onClose);

  return (
    <SurfaceContext value={SURFACES.light}>
      <Animated.View
        role="dialog"
        aria-modal
        onAccessibilityEscape={onClose}
        style={[styles.backdrop, padding, {justifyContent}, fadeInStyle]}>
        <View style={[styles.sheet, {maxWidth, padding: layout.margin, gap: layout.gap}]}>
          <Row>
            <AppText variant="title" role="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="chevron-down" label="Close" onPress={onClose} />
          </Row>
          <ScrollColumn>{children}</ScrollColumn>
          {actions && <Row align="stretch">{actions}</Row>}
        </View>
        <TouchBlocker />
      </Animated.View>
    </SurfaceContext>
  );
}

/** A `picture` that takes the free space, above `children` or in a short window beside them. */
export function SheetBody({picture, children}) {
  const {isShort, scale, contentHeight} = useWindowLayout();
  const height = MAX_PICTURE_HEIGHT * scale;
  if (isShort) {
    return (
      <Row>
        <Column flex={1} style={{height}}>
          {picture}
        </Column>
        <Column flex={1.25}>{children}</Column>
      </Row>
    );
  }
  return (
    <>
      <View style={{height: Math.min(height, contentHeight * MAX_PICTURE_SHARE)}}>{picture}</View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    backgroundColor: COLORS.backdrop,
  },
  sheet: {
    width: '100%',
    flexShrink: 1,
    borderRadius: RADIUS.hero,
    backgroundColor: COLORS.background,
  },
  title: {flex: 1, paddingLeft: SPACING.sm},
});
