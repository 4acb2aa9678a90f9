import {parseMove} from '../cube';
import {DEFAULT_VIEW_ANGLES, getArrows, projectPlanePoint} from '.';

function getScreenDirection({plane}) {
  const [tail, head] = [-1, 1].map(x => projectPlanePoint(plane, [x, 0], DEFAULT_VIEW_ANGLES));
  if (Math.abs(head.x - tail.x) > Math.abs(head.y - tail.y)) {
    return head.x > tail.x ? 'right' : 'left';
  }
  return head.y > tail.y ? 'down' : 'up';
}

test.each([
  ['R', 'up'],
  ["R'", 'down'],
  ['L', 'down'],
  ['M', 'down'],
  ['U', 'left'],
  ["U'", 'right'],
  ['D', 'right'],
  ['E', 'right'],
  ['y', 'left'],
  ['x', 'up'],
])('the frontmost arrow of %s points %s', (notation, direction) => {
  expect(getScreenDirection(getArrows(parseMove(notation), DEFAULT_VIEW_ANGLES).at(-1))).toBe(
    direction,
  );
});

test.each([
  ['F', 'right'],
  ["F'", 'left'],
])('the top of the curved arrow of %s runs to the %s', (notation, direction) => {
  const arrow = getArrows(parseMove(notation), DEFAULT_VIEW_ANGLES).find(
    ({shape}) => shape === 'curved',
  );
  expect(getScreenDirection(arrow)).toBe(direction);
});

test('the arrows of B lie on the back layer of the top and right faces', () => {
  const centers = getArrows(parseMove('B'), DEFAULT_VIEW_ANGLES).map(({plane}) => plane.center);
  expect(centers).toEqual([
    [0, 1.5, -1],
    [1.5, 0, -1],
  ]);
});
