import {createTouchTracker} from './touchTracker';

const createEvent = x => ({changedTouches: [{id: 1, x, y: 100}]});

test('a touch before the first layout is ignored', () => {
  const createTouchHandler = jest.fn();
  createTouchTracker(createTouchHandler).handleTouchesDown(createEvent(100));
  expect(createTouchHandler).not.toHaveBeenCalled();
});

test.each([
  [7, 100, true],
  [8, 100, false],
  [0, 350, false],
])('after %d points and %d ms isTap is %s', (distance, durationMs, isTap) => {
  const end = jest.fn();
  const tracker = createTouchTracker(() => ({move() {}, end}));
  tracker.setViewportSize({width: 400, height: 400});
  tracker.handleTouchesDown(createEvent(100));
  jest.advanceTimersByTime(durationMs);
  tracker.handleTouchesUp(createEvent(100 + distance));
  expect(end).toHaveBeenCalledWith({isTap});
});
