import {createSlice} from '@reduxjs/toolkit';
import {STICKER_THEMES} from '../../theme/stickerThemes';

export const MIN_GUIDE_SPEED = 0.5;
export const MAX_GUIDE_SPEED = 2;

export const DEFAULT_SETTINGS = {
  theme: 'classic',
  narration: true,
  narrationVolume: 1,
  sfx: true,
  guideSpeed: 1,
  // null follows the system setting.
  reduceMotion: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings: (settings, {payload}) => ({...settings, ...payload}),
  },
});

export const {updateSettings} = settingsSlice.actions;

export const selectSettings = state => state.settings;
export const selectThemeArt = state => STICKER_THEMES[state.settings.theme].art;
export const selectIsMotionReduced = state =>
  state.settings.reduceMotion ?? state.device.isSystemMotionReduced;
