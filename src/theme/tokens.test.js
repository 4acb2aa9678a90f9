import {blend, wcagContrast} from 'culori';
import {COLORS, GRADIENTS, SURFACES, TILE_COLORS} from './tokens';

const [BRIGHTEST_SCENE_COLOR] = GRADIENTS.sceneBackground;

const BACKGROUNDS = {
  light: [COLORS.background, ...Object.values(TILE_COLORS).map(({tint}) => tint)],
  scene: [BRIGHTEST_SCENE_COLOR, blend([BRIGHTEST_SCENE_COLOR, SURFACES.scene.panel])],
};

describe.each(Object.entries(SURFACES))('on the %s surface', (name, surface) => {
  test.each(['text', 'secondaryText'])('%s has a contrast of at least 4.5', role => {
    const contrasts = BACKGROUNDS[name].map(background => wcagContrast(surface[role], background));
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(surface.buttons))(
    'a %s button has a contrast of at least 4.5',
    (_, {fill, content}) => {
      expect(wcagContrast(content, blend([BACKGROUNDS[name][0], fill]))).toBeGreaterThanOrEqual(
        4.5,
      );
    },
  );
});
