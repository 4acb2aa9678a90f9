import {getWindowLayout} from './windowLayout';

const insets = {top: 24, right: 0, bottom: 34, left: 0};

test.each([
  [390, 844, false],
  [844, 390, true],
  [507, 1024, false],
  [1180, 820, true],
])('at %d by %d isSideBySide is %s', (width, height, isSideBySide) => {
  expect(getWindowLayout({width, height, insets, hinge: null})).toMatchObject({isSideBySide});
});

test('the padding clears the insets', () => {
  expect(getWindowLayout({width: 390, height: 844, insets, hinge: null}).padding).toEqual({
    paddingTop: 36,
    paddingRight: 16,
    paddingBottom: 38,
    paddingLeft: 16,
  });
});

test.each([
  [
    'a vertical hinge',
    1114,
    720,
    {x: 540, y: 0, width: 34, height: 720},
    {primaryLength: 508, paneGap: 66},
  ],
  [
    'a horizontal hinge',
    720,
    1114,
    {x: 0, y: 540, width: 720, height: 34},
    {primaryLength: 488, paneGap: 66},
  ],
  [
    'a vertical fold in a tall window',
    673,
    841,
    {x: 336, y: 0, width: 0, height: 841},
    {primaryLength: 312, paneGap: 24},
  ],
])('the panes keep a margin from %s', (_, width, height, hinge, hingeSplit) => {
  expect(getWindowLayout({width, height, insets, hinge})).toMatchObject({hingeSplit});
});
