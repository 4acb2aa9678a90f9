import {Modal, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectIsMotionReduced} from '../../store/slices/settingsSlice';
import {COLORS, RADIUS, SPACING, SURFACES} from '../../theme/tokens';
import {AppText} from '../controls/AppText';
import {IconButton} from '../controls/IconButton';
import {Column, Row, ScrollColumn} from './Stack';
import {SurfaceContext} from './SurfaceContext';
import {useWindowLayout} from './WindowLayoutProvider';

const MAX_SHEET_WIDTH = 480;
const MAX_SHORT_SHEET_WIDTH = 600;
const PICTURE_HEIGHT = 220;
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/** Returns the padding that confines a sheet to the second pane of a hinged window. */
function getHingePadding({hingeSplit, isSideBySide, padding}) {
  const side = isSideBySide ? 'paddingLeft' : 'paddingTop';
  return {[side]: padding[side] + hingeSplit.primaryLength + hingeSplit.paneGap};
}

/**
 * A modal card, open while it is mounted. `children` scroll; `actions` stay in view below them.
 * The backdrop ignores taps, so that the second tap of a double tap does not close the sheet.
 */
export function Sheet({title, onClose, actions, children}) {
  const layout = useWindowLayout();
  const isMotionReduced = useSelector(selectIsMotionReduced);
  const maxWidth = layout.isShort ? MAX_SHORT_SHEET_WIDTH : MAX_SHEET_WIDTH * layout.scale;
  const justifyContent = layout.contentWidth > maxWidth ? 'center' : 'flex-end';

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}>
      <SurfaceContext value={SURFACES.light}>
        <View
          style={[
            styles.backdrop,
            layout.padding,
            layout.hingeSplit && getHingePadding(layout),
            {justifyContent},
          ]}>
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
        </View>
      </SurfaceContext>
    </Modal>
  );
}

/** A `picture` that takes the free space, above `children` or in a short window beside them. */
export function SheetBody({picture, children}) {
  const {isShort, scale} = useWindowLayout();
  const height = PICTURE_HEIGHT * scale;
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
      <View style={{height}}>{picture}</View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: {flex: 1, alignItems: 'center', backgroundColor: COLORS.backdrop},
  sheet: {
    width: '100%',
    flexShrink: 1,
    borderRadius: RADIUS.hero,
    backgroundColor: COLORS.background,
  },
  title: {flex: 1, paddingLeft: SPACING.sm},
});
