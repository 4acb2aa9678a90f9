import {createSlice} from '@reduxjs/toolkit';
import {getLevel} from '../../engine';

export const DEFAULT_PROGRESS = {
  totalPoints: 0,
  totalStars: 0,
  level: 1,
  lessonStars: {},
  bestClockMs: null,
  // The gestures whose first-time cue is no longer shown: 'cubeSwipe' and 'ringDrag'.
  learnedGestures: [],
};

export function isNewBestTime({bestClockMs}, {mode, timeMs}) {
  return mode === 'clock' && (bestClockMs === null || timeMs < bestClockMs);
}

export const progressSlice = createSlice({
  name: 'progress',
  initialState: DEFAULT_PROGRESS,
  reducers: {
    recordRound(progress, {payload: round}) {
      progress.totalPoints += round.points;
      progress.totalStars += round.stars;
      progress.level = getLevel(progress.totalPoints);
      if (round.lessonId) {
        const bestStars = progress.lessonStars[round.lessonId] ?? 0;
        progress.lessonStars[round.lessonId] = Math.max(bestStars, round.stars);
      }
      if (isNewBestTime(progress, round)) {
        progress.bestClockMs = round.timeMs;
      }
    },
    recordGesture(progress, {payload: gestureName}) {
      if (!progress.learnedGestures.includes(gestureName)) {
        progress.learnedGestures.push(gestureName);
      }
    },
    resetProgress: () => DEFAULT_PROGRESS,
  },
});

export const {recordRound, recordGesture, resetProgress} = progressSlice.actions;

export const selectProgress = state => state.progress;
