import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {DOUBLE_TAP_INTERVAL_MS, useTimeout} from '../../hooks';

/** Covers its parent briefly, so that a double tap does not press what its first tap revealed. */
export function TouchBlocker() {
  const [isBlocking, setIsBlocking] = useState(true);
  useTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
  return isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
