import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Model} from '../../domain/model';

const initialState: {items: Model[]} = {items: []};

export const modelsSlice = createSlice({
  name: 'models',
  initialState,
  reducers: {
    modelsLoaded(state, action: PayloadAction<Model[]>) {
      state.items = action.payload;
    },
  },
});

export const {modelsLoaded} = modelsSlice.actions;
