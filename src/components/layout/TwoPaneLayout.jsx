import {StyleSheet, View} from 'react-native';
import {Column, ScrollColumn} from './Stack';
import {useWindowLayout} from './WindowLayoutProvider';

const MAX_STACKED_WIDTH = 540;

function getFlexStyle(flex) {
  return flex > 0 ? {flex} : styles.contentSizedPane;
}

function getPaneStyles({isSideBySide, hingeSplit}, stackedFlex, sideBySideFlex) {
  if (hingeSplit) {
    return [{[isSideBySide ? 'width' : 'height']: hingeSplit.primaryLength}, styles.fill];
  }
  return (isSideBySide ? sideBySideFlex : stackedFlex).map(getFlexStyle);
}

/**
 * Stacks `primary` above `secondary` in a tall window, and puts them side by side in a wide one or
 * on either side of a hinge. `header` tops the primary pane. The flex pairs give the panes' shares;
 * 0 sizes a pane to its content.
 */
export function TwoPaneLayout({
  header,
  primary,
  secondary,
  stackedFlex = [1, 0],
  sideBySideFlex = [1, 1],
  isScrollable = false,
}) {
  const layout = useWindowLayout();
  const {isSideBySide, hingeSplit, padding, gap, margin, scale} = layout;
  const [primaryStyle, secondaryStyle] = getPaneStyles(layout, stackedFlex, sideBySideFlex);
  const containerStyle = isSideBySide
    ? {flexDirection: 'row', gap: hingeSplit?.paneGap ?? margin}
    : {maxWidth: MAX_STACKED_WIDTH * scale, gap: hingeSplit?.paneGap ?? gap};
  const hasSharedScroll = isScrollable && !isSideBySide && !hingeSplit;
  const wrapPane = content => (isScrollable ? <ScrollColumn>{content}</ScrollColumn> : content);

  return (
    <View style={[styles.fill, padding]}>
      {hasSharedScroll ? (
        <View style={[styles.container, containerStyle]}>
          {header}
          <ScrollColumn>
            {primary}
            {secondary}
          </ScrollColumn>
        </View>
      ) : (
        <View style={[styles.container, containerStyle]}>
          <Column style={primaryStyle}>
            {header}
            {wrapPane(primary)}
          </Column>
          <Column justify="center" style={secondaryStyle}>
            {wrapPane(secondary)}
          </Column>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  container: {flex: 1, width: '100%', alignSelf: 'center'},
  contentSizedPane: {flexShrink: 1},
});
