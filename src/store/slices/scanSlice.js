// The scan session: color samples only, never images, and never stored.
import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {COLOR_NAMES, SCAN_STEPS, STICKER_INDEXES, assembleScan} from '../../engine';
import {loadScan, selectDraftCube, startFixDraft} from './draftSlice';
import {finishGuide, replaceSolution, startGuide} from './guideSlice';

const initialState = {
  // Per scan step: null, or `{samples, colorNames, confidences, corrections}`.
  captures: SCAN_STEPS.map(() => null),
  stepIndex: 0,
  // The capture in face review; null while the camera is shown.
  pendingCapture: null,
};

export function getCaptureColorNames({colorNames, corrections}) {
  return colorNames.map((colorName, cellIndex) => corrections[cellIndex] ?? colorName);
}

export const scanSlice = createSlice({
  name: 'scan',
  initialState,
  reducers: {
    resetScan: () => initialState,

    openScanStep(scan, {payload: stepIndex}) {
      scan.stepIndex = stepIndex;
      scan.pendingCapture = scan.captures[stepIndex];
    },

    reviewCapture(scan, {payload: capture}) {
      scan.pendingCapture = {...capture, corrections: {}};
    },

    cycleCellColor({pendingCapture}, {payload: cellIndex}) {
      const colorIndex = COLOR_NAMES.indexOf(getCaptureColorNames(pendingCapture)[cellIndex]);
      pendingCapture.corrections[cellIndex] = COLOR_NAMES[(colorIndex + 1) % COLOR_NAMES.length];
    },

    correctCapture(scan, {payload: {captureIndex, cellIndex, colorName}}) {
      scan.captures[captureIndex].corrections[cellIndex] = colorName;
      if (captureIndex === scan.stepIndex && scan.pendingCapture) {
        scan.pendingCapture.corrections[cellIndex] = colorName;
      }
    },

    retakeCapture(scan) {
      scan.pendingCapture = null;
    },

    storeCapture(scan) {
      scan.captures[scan.stepIndex] = scan.pendingCapture;
      if (scan.captures.includes(null)) {
        scan.stepIndex = scan.captures.indexOf(null);
        scan.pendingCapture = null;
      }
    },
  },
  // The real cube has been turned by the time that any of these is followed by another scan.
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(startGuide, startFixDraft, replaceSolution, finishGuide),
      () => initialState,
    ),
});

export const {resetScan, openScanStep, reviewCapture, cycleCellColor, retakeCapture} =
  scanSlice.actions;

export const selectScan = state => state.scan;
export const selectIsScanComplete = state => !state.scan.captures.includes(null);

/** Accepts the capture in review. Once all six exist, loads the cube and returns true. */
export function acceptCapture() {
  return (dispatch, getState) => {
    dispatch(scanSlice.actions.storeCapture());
    const isComplete = selectIsScanComplete(getState());
    if (isComplete) {
      dispatch(loadScan(assembleScan(selectScan(getState()).captures)));
    }
    return isComplete;
  };
}

/** Turns the stickers repainted since a complete scan into corrections, so a retake keeps them. */
export function importRepaintedStickers() {
  return (dispatch, getState) => {
    const {stickers, colorScheme, scan} = selectDraftCube(getState());
    if (!scan || !selectIsScanComplete(getState())) {
      return;
    }
    for (const index of STICKER_INDEXES.filter(index => stickers[index] !== scan.stickers[index])) {
      dispatch(
        scanSlice.actions.correctCapture({
          ...scan.sources[index],
          colorName: colorScheme[stickers[index]],
        }),
      );
    }
  };
}
