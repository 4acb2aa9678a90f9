// A draft is a cube being entered. The `entry` draft starts a guide and the `fix` draft corrects a
// running one, so a correction never overwrites a half-painted cube.
import {createSlice, isAnyOf, original} from '@reduxjs/toolkit';
import {
  SOLVED_STICKERS,
  STANDARD_COLOR_SCHEME,
  STICKER_INDEXES,
  UNSET_STICKER,
  getFaceByColor,
  isCenterIndex,
  replaceSticker,
} from '../../engine';
import {finishGuide, replaceSolution, startGuide} from './guideSlice';

export const BLANK_STICKERS = STICKER_INDEXES.map(index =>
  isCenterIndex(index) ? SOLVED_STICKERS[index] : UNSET_STICKER,
).join('');

/** `scan` is null, or the result of `assembleScan` that the stickers came from. */
function createDraft(stickers, colorScheme) {
  return {cube: {stickers, colorScheme, scan: null}, undoStack: []};
}

const initialState = {
  activeId: 'entry',
  entry: createDraft(BLANK_STICKERS, STANDARD_COLOR_SCHEME),
  fix: null,
};

function getActiveCube(drafts) {
  return original(drafts)[drafts.activeId].cube;
}

function editCube(drafts, changes) {
  const cube = getActiveCube(drafts);
  if (Object.keys(changes).some(key => changes[key] !== cube[key])) {
    drafts[drafts.activeId].undoStack.push(cube);
    drafts[drafts.activeId].cube = {...cube, ...changes};
  }
}

function clearScanFlag(scan, stickerIndex) {
  if (
    ![...(scan?.flaggedIndexes ?? []), ...(scan?.unconfirmedIndexes ?? [])].includes(stickerIndex)
  ) {
    return scan;
  }
  return {
    ...scan,
    flaggedIndexes: scan.flaggedIndexes.filter(index => index !== stickerIndex),
    unconfirmedIndexes: scan.unconfirmedIndexes.filter(index => index !== stickerIndex),
  };
}

export const draftSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    activateEntryDraft(drafts) {
      drafts.activeId = 'entry';
    },

    /** An unfinished correction of the same `stickers` continues. */
    startFixDraft(drafts, {payload: {stickers, colorScheme}}) {
      drafts.activeId = 'fix';
      if (drafts.fix?.sourceState !== stickers) {
        drafts.fix = {...createDraft(stickers, colorScheme), sourceState: stickers};
      }
    },

    /** Painting a flagged sticker, even with the color that it has, confirms it. */
    paintSticker(drafts, {payload: {stickerIndex, face}}) {
      const {stickers, scan} = getActiveCube(drafts);
      if (!isCenterIndex(stickerIndex)) {
        editCube(drafts, {
          stickers: replaceSticker(stickers, stickerIndex, face),
          scan: clearScanFlag(scan, stickerIndex),
        });
      }
    },

    fillDraft(drafts, {payload: stickers}) {
      editCube(drafts, {stickers, scan: null});
    },

    loadCube(drafts, {payload: {stickers, colorScheme}}) {
      editCube(drafts, {stickers, colorScheme, scan: null});
    },

    /** Swaps the colors of two centers. Every other sticker keeps the color that it shows. */
    swapCenterColors(drafts, {payload: [firstFace, secondFace]}) {
      const cube = getActiveCube(drafts);
      const colorScheme = {
        ...cube.colorScheme,
        [firstFace]: cube.colorScheme[secondFace],
        [secondFace]: cube.colorScheme[firstFace],
      };
      const stickers = [...cube.stickers].map((face, index) =>
        isCenterIndex(index) || face === UNSET_STICKER
          ? face
          : getFaceByColor(colorScheme, cube.colorScheme[face]),
      );
      editCube(drafts, {stickers: stickers.join(''), colorScheme, scan: null});
    },

    loadScan(drafts, {payload: scan}) {
      editCube(drafts, {stickers: scan.stickers, colorScheme: scan.colorScheme, scan});
    },

    confirmFaceRotations(drafts) {
      drafts[drafts.activeId].cube.scan.ambiguousFaces = [];
    },

    undoEdit(drafts) {
      const draft = drafts[drafts.activeId];
      draft.cube = draft.undoStack.pop() ?? draft.cube;
    },
  },
  // The child turns the cube from here on, so its draft is out of date. Undo brings it back.
  extraReducers: builder =>
    builder
      .addCase(startGuide, drafts => editCube(drafts, {stickers: BLANK_STICKERS, scan: null}))
      .addMatcher(isAnyOf(replaceSolution, finishGuide), drafts => ({
        ...drafts,
        activeId: 'entry',
        fix: null,
      })),
});

export const {
  activateEntryDraft,
  startFixDraft,
  paintSticker,
  fillDraft,
  swapCenterColors,
  loadCube,
  loadScan,
  confirmFaceRotations,
  undoEdit,
} = draftSlice.actions;

export const selectDraftCube = ({drafts}) => drafts[drafts.activeId].cube;
export const selectCanUndoEdit = ({drafts}) => drafts[drafts.activeId].undoStack.length > 0;
export const selectIsFixDraft = ({drafts}) => drafts.activeId === 'fix';
