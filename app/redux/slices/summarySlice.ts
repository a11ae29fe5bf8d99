import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import type {SummaryOutcome} from '../../services/inference/proposeSummary';
import type {SummaryProgress} from '../../services/inference/summariseTurns';
import {chatOpened, summaryStored} from './chatSlice';
import {replyStarted} from './generationSlice';

/** The Summary sheet's run. `progress` is null until the first pass starts. */
export type SummaryRun =
  {status: 'idle'} | {status: 'generating'; progress: SummaryProgress | null} | SummaryOutcome;

const initialState: {run: SummaryRun} = {run: {status: 'idle'}};

export const summarySlice = createSlice({
  name: 'summary',
  initialState,
  reducers: {
    summaryRunChanged(state, action: PayloadAction<SummaryRun>) {
      state.run = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(chatOpened, summaryStored, replyStarted), () => initialState),
});

export const {summaryRunChanged} = summarySlice.actions;
