import {ReduceMotion} from 'react-native-reanimated';
import {useSelector} from 'react-redux';
import {selectIsMotionReduced} from '../store';

/** Returns the `reduceMotion` option for Reanimated, whose default ignores the app's setting. */
export function useReduceMotionMode() {
  return useSelector(selectIsMotionReduced) ? ReduceMotion.Always : ReduceMotion.Never;
}
