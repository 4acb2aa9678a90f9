export const COLORS = {
  background: '#F8F9FC',
  card: '#FFFFFF',
  border: '#E8E6F0',
  text: '#1A1A2E',
  secondaryText: '#5B6072',
  white: '#FFFFFF',
  primary: '#534AB7',
  primaryDark: '#3C3489',
  primaryLight: '#8D84EC',
  primaryMuted: '#B9B3F5',
  primaryTint: '#EEEDFE',
  confirm: '#12805C',
  confirmOnScene: '#3ECF8E',
  hint: '#FFC83D',
  hintTint: '#FFF4DE',
  levelProgress: '#FFB020',
  attention: '#A8431C',
  sceneSecondaryText: '#E2DFFB',
  sceneOverlay: 'rgba(255, 255, 255, 0.11)',
  backdrop: 'rgba(14, 13, 28, 0.62)',
  cubeBody: '#0E0D1C',
  pieceMarker: '#7DF3FF',
};

const LAYER_ARROW_COLORS = {fill: COLORS.text, outline: COLORS.white};

/** Per arrow shape. A whole-cube rotation has its own color, so it is not taken for a layer move. */
export const ARROW_COLORS = {
  straight: LAYER_ARROW_COLORS,
  curved: LAYER_ARROW_COLORS,
  orbit: {fill: '#E0409A', outline: COLORS.white},
};

/** Radial gradient stops, from the center outward. */
export const GRADIENTS = {
  sceneBackground: ['#4A41A8', '#262064', '#17143A'],
  hero: [COLORS.primaryLight, '#6F66D3', COLORS.primary, COLORS.primary],
  faceReview: ['#5A52B4', '#3D377F'],
};

export const TILE_COLORS = {
  purple: {accent: '#7F77DD', tint: '#EEEDFE'},
  green: {accent: '#1D9E75', tint: '#E1F5EE'},
  orange: {accent: '#D85A30', tint: '#FAECE7'},
  blue: {accent: '#378ADD', tint: '#E6F1FB'},
  pink: {accent: '#D4537E', tint: '#FBEAF0'},
  yellow: {accent: '#E5A50A', tint: COLORS.hintTint},
  neutral: {accent: COLORS.border, tint: COLORS.card},
};

const BUTTON_COLORS = {
  primary: {fill: COLORS.primary, edge: COLORS.primaryDark, content: COLORS.white},
  secondary: {fill: COLORS.primaryTint, edge: '#CECBF6', content: COLORS.primaryDark},
  confirm: {fill: COLORS.confirm, edge: '#0C6246', content: COLORS.white},
  hint: {fill: COLORS.hint, edge: '#C9982A', content: COLORS.text},
  rotation: {fill: '#FF8CCB', edge: '#D1519A', content: COLORS.text},
  destructive: {fill: COLORS.attention, edge: '#7C2F12', content: COLORS.white},
  white: {fill: COLORS.white, edge: COLORS.border, content: COLORS.primary},
};

/** The colors of text and controls on the two kinds of background. */
export const SURFACES = {
  light: {
    background: COLORS.background,
    text: COLORS.text,
    secondaryText: COLORS.secondaryText,
    panel: COLORS.card,
    panelBorder: COLORS.border,
    track: COLORS.border,
    statusBarStyle: 'dark',
    buttons: {...BUTTON_COLORS, tonal: {fill: COLORS.primaryTint, content: COLORS.primary}},
  },
  scene: {
    background: '#17143A',
    text: COLORS.white,
    secondaryText: COLORS.sceneSecondaryText,
    panel: COLORS.sceneOverlay,
    panelBorder: 'transparent',
    track: 'rgba(255, 255, 255, 0.18)',
    statusBarStyle: 'light',
    buttons: {
      ...BUTTON_COLORS,
      confirm: {fill: COLORS.confirmOnScene, edge: '#2BA06C', content: '#0B2A1E'},
      tonal: {fill: 'rgba(255, 255, 255, 0.15)', content: COLORS.white},
    },
  },
};

export const FONTS = {medium: 'Fredoka_500Medium', semiBold: 'Fredoka_600SemiBold'};

export const TEXT_VARIANTS = {
  banner: {fontFamily: FONTS.semiBold, fontSize: 42},
  display: {fontFamily: FONTS.semiBold, fontSize: 32},
  headline: {fontFamily: FONTS.semiBold, fontSize: 27},
  title: {fontFamily: FONTS.semiBold, fontSize: 22},
  label: {fontFamily: FONTS.semiBold, fontSize: 17},
  body: {fontFamily: FONTS.medium, fontSize: 17},
  caption: {fontFamily: FONTS.medium, fontSize: 15},
};
export const MIN_FONT_SIZE = 14;

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};
export const RADIUS = {button: 20, card: 24, hero: 28, pill: 999};
export const SIZES = {touchTarget: 48, iconButton: 52, buttonHeight: 64, bottomEdge: 5};

export const MOTION = {
  pressScale: 0.96,
  snapDurationMs: 150,
  guideTurnDurationMs: 900,
  layoutDurationMs: 260,
};
