export const STICKER_COLORS = {
  white: '#FFFFFF',
  yellow: '#FFE74A',
  red: '#D92535',
  orange: '#FF8A14',
  blue: '#2F6BEE',
  green: '#12B886',
  unset: '#6E6C8C',
};

/** `size` is a fraction of a cubie's side; the other lengths are fractions of the sticker's side. */
export const STICKER_SHAPE = {size: 0.83, cornerRadius: 0.22, artDiscRadius: 0.39, artSize: 0.68};

/** A translucent disc keeps art legible on a sticker of the same hue. */
export const ART_DISC_COLOR = 'rgba(255, 255, 255, 0.62)';

/** `art` maps each color name to its image; null draws plain colors. */
export const STICKER_THEMES = {
  classic: {title: 'Classic', art: null},
  animals: {
    title: 'Animals',
    art: {
      white: require('@lobehub/fluent-emoji-3d/assets/1f43c.webp'),
      yellow: require('@lobehub/fluent-emoji-3d/assets/1f425.webp'),
      red: require('@lobehub/fluent-emoji-3d/assets/1f41e.webp'),
      orange: require('@lobehub/fluent-emoji-3d/assets/1f98a.webp'),
      blue: require('@lobehub/fluent-emoji-3d/assets/1f433.webp'),
      green: require('@lobehub/fluent-emoji-3d/assets/1f438.webp'),
    },
  },
  fruits: {
    title: 'Fruits',
    art: {
      white: require('@lobehub/fluent-emoji-3d/assets/1f965.webp'),
      yellow: require('@lobehub/fluent-emoji-3d/assets/1f34c.webp'),
      red: require('@lobehub/fluent-emoji-3d/assets/1f353.webp'),
      orange: require('@lobehub/fluent-emoji-3d/assets/1f34a.webp'),
      blue: require('@lobehub/fluent-emoji-3d/assets/1fad0.webp'),
      green: require('@lobehub/fluent-emoji-3d/assets/1f34f.webp'),
    },
  },
};
