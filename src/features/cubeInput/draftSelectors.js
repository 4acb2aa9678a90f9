import {createSelector} from '@reduxjs/toolkit';
import {validateCube} from '../../engine';
import {selectDraftCube} from '../../store';

export const selectDraftValidation = createSelector([selectDraftCube], ({stickers}) =>
  validateCube(stickers),
);

/** Returns the stickers to check: those that validation locates and those that the scan doubts. */
export const selectFlaggedIndexes = createSelector(
  [selectDraftCube, selectDraftValidation],
  ({scan}, {stickerIndexes}) =>
    scan ? [...stickerIndexes, ...scan.flaggedIndexes, ...scan.unconfirmedIndexes] : stickerIndexes,
);

/** Returns what Cube Review has to settle first: 'ambiguous', 'unconfirmed', 'invalid' or 'valid'. */
export const selectReviewStatus = createSelector(
  [selectDraftCube, selectDraftValidation],
  ({stickers, scan}, {isValid}) => {
    if (scan?.ambiguousFaces.length > 0 && stickers === scan.stickers) {
      return 'ambiguous';
    }
    if (scan?.unconfirmedIndexes.length > 0) {
      return 'unconfirmed';
    }
    return isValid ? 'valid' : 'invalid';
  },
);
