import {StyleSheet, View} from 'react-native';
import {Icon, SpringPressable} from '../../../components';
import {AXES, MAP_RINGS, getPolarPoint} from '../../../engine';
import {SceneViewport} from '../../../scene';
import {COLORS, RADIUS, SIZES} from '../../../theme/tokens';
import {CircleMapCanvas} from '../circleMap/CircleMapCanvas';
import {getEmptyArcAngle, getViewportPoint} from '../circleMap/mapViewport';
import {GestureCue} from './GestureCue';

const TOP_RING = MAP_RINGS.find(({axis, layer}) => axis === AXES.y && layer === 1);
const CUE_POINTS = [-1.1, -0.8, -0.5, -0.2, 0.1, 0.4, 0.7].map(offset =>
  getViewportPoint(
    getPolarPoint(TOP_RING.center, TOP_RING.radius, getEmptyArcAngle(TOP_RING) + offset),
  ),
);

/** The Circle Map. As a thumbnail the whole card is a button; when open it takes ring drags. */
export function MapCard({isOpen, controller, showsCue}) {
  return (
    <View style={styles.card}>
      <View style={[styles.map, !isOpen && styles.passive]}>
        <SceneViewport label="Circle Map" touchTracker={controller.mapTracker}>
          <CircleMapCanvas scene={controller.scene} />
          {isOpen && showsCue && <GestureCue gestureName="ringDrag" points={CUE_POINTS} />}
        </SceneViewport>
      </View>
      <SpringPressable
        label={isOpen ? 'Close the Circle Map' : 'Open the Circle Map'}
        onPress={controller.toggleSplitView}
        style={[styles.toggle, !isOpen && styles.fullCardToggle]}>
        <View style={styles.toggleIcon}>
          <Icon name={isOpen ? 'compress' : 'expand'} size={20} />
        </View>
      </SpringPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, borderRadius: RADIUS.card, backgroundColor: COLORS.sceneOverlay},
  map: {flex: 1},
  passive: {pointerEvents: 'none'},
  toggle: {position: 'absolute', top: 0, right: 0, alignItems: 'flex-end'},
  fullCardToggle: {left: 0, bottom: 0},
  toggleIcon: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
