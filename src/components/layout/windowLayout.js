import {SPACING} from '../../theme/tokens';

const MIN_LARGE_SIDE = 700;
const MIN_REGULAR_WIDTH = 350;
const MIN_REGULAR_HEIGHT = 700;
const MAX_SHORT_HEIGHT = 500;

const SIZE_CLASSES = {
  compact: {scale: 0.85, gap: SPACING.sm, margin: SPACING.md},
  regular: {scale: 1, gap: SPACING.md, margin: SPACING.lg},
  large: {scale: 1.35, gap: SPACING.lg, margin: SPACING.xxl},
};

function getSizeClass({width, height, hinge, isSideBySide}) {
  const paneWidth = hinge && isSideBySide ? hinge.x : width;
  if (paneWidth < MIN_REGULAR_WIDTH || height < MIN_REGULAR_HEIGHT) {
    return 'compact';
  }
  return !hinge && Math.min(width, height) >= MIN_LARGE_SIDE ? 'large' : 'regular';
}

/** Returns the first pane's length, and the gap after it, that keep both panes off `hinge`. */
function getHingeSplit({hinge, isSideBySide, padding, margin}) {
  const hingeStart = isSideBySide ? hinge.x - padding.paddingLeft : hinge.y - padding.paddingTop;
  const hingeLength = isSideBySide ? hinge.width : hinge.height;
  return {primaryLength: hingeStart - margin, paneGap: hingeLength + 2 * margin};
}

/**
 * Returns what every screen needs to compose itself. `scale` multiplies the sizes of text and
 * controls; `padding` keeps content clear of `insets`; `hingeSplit` is null without a hinge.
 * With `isSplit` the second pane has half the window, so it can take content off the first.
 */
export function getWindowLayout({width, height, insets, hinge}) {
  const isSideBySide = hinge ? hinge.height > hinge.width : width > height;
  const sizeClass = getSizeClass({width, height, hinge, isSideBySide});
  const {scale, gap, margin} = SIZE_CLASSES[sizeClass];
  const padding = {
    paddingTop: insets.top + gap,
    paddingBottom: Math.max(insets.bottom + SPACING.xs, margin),
    paddingLeft: Math.max(insets.left + SPACING.xs, margin),
    paddingRight: Math.max(insets.right + SPACING.xs, margin),
  };
  return {
    scale,
    gap,
    margin,
    padding,
    isSideBySide,
    isSplit: isSideBySide || hinge !== null,
    isCompact: sizeClass === 'compact',
    isShort: isSideBySide && height <= MAX_SHORT_HEIGHT,
    contentWidth: width - padding.paddingLeft - padding.paddingRight,
    contentHeight: height - padding.paddingTop - padding.paddingBottom,
    hingeSplit: hinge ? getHingeSplit({hinge, isSideBySide, padding, margin}) : null,
  };
}
