import {createSlice} from '@reduxjs/toolkit';
import {recordRound, resetProgress} from './progressSlice';

// Android's AsyncStorage holds about 2 MB per value.
const MAX_ROUND_COUNT = 500;

/** The latest finished rounds, oldest first. Totals live in the progress slice. */
export const roundsSlice = createSlice({
  name: 'rounds',
  initialState: [],
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(recordRound, (rounds, {payload: round}) =>
        [...rounds, round].slice(-MAX_ROUND_COUNT),
      )
      .addCase(resetProgress, () => []),
});
