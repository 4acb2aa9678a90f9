export * from './useDeferredTask';
export * from './useDoubleTapGuard';
export * from './useIsAppActive';
export * from './useNarration';
export * from './useReduceMotionMode';
export * from './useSound';
export * from './useTimeout';
