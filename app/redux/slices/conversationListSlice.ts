import {createSlice} from '@reduxjs/toolkit';

export const conversationListSlice = createSlice({
  name: 'conversationList',
  initialState: {},
  reducers: {},
});
