import {createSelector} from '@reduxjs/toolkit';
import {validateCube} from '../../engine';
import {selectDraftCube} from '../../store';

const selectDraftValidation = createSelector([selectDraftCube], ({stickers}) =>
  validateCube(stickers),
);

/** Returns the stickers to check: those that validation locates and those that the scan doubts. */
export const selectFlaggedIndexes = createSelector(
  [selectDraftCube, selectDraftValidation],
  ({scan}, {stickerIndexes}) =>
    scan ? [...stickerIndexes, ...scan.flaggedIndexes, ...scan.unconfirmedIndexes] : stickerIndexes,
);

/** Returns what Cube Review has to settle first: 'invalid', 'ambiguous', 'unconfirmed' or 'valid'. */
export const selectReviewStatus = createSelector(
  [selectDraftCube, selectDraftValidation],
  ({scan}, {isValid}) => {
    if (!isValid) {
      return 'invalid';
    }
    if (scan?.ambiguousFaces.length > 0) {
      return 'ambiguous';
    }
    return scan?.unconfirmedIndexes.length > 0 ? 'unconfirmed' : 'valid';
  },
);
