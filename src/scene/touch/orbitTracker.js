import {createTouchTracker} from './touchTracker';

const DEGREES_PER_VIEWPORT = 200;
const MAX_PITCH_DEGREES = 80;

/** Returns a touch tracker that orbits the camera of `scene` and changes no sticker. */
export function createOrbitTracker(scene) {
  return createTouchTracker(startPoint => {
    const {yawDegrees, pitchDegrees} = scene.getFrame().viewAngles;
    return {
      move(point) {
        const pitch = pitchDegrees + (point.y - startPoint.y) * DEGREES_PER_VIEWPORT;
        scene.updateFrame({
          viewAngles: {
            yawDegrees: yawDegrees - (point.x - startPoint.x) * DEGREES_PER_VIEWPORT,
            pitchDegrees: Math.max(-MAX_PITCH_DEGREES, Math.min(MAX_PITCH_DEGREES, pitch)),
          },
        });
      },
    };
  });
}
