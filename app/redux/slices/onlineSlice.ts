import {createSlice} from '@reduxjs/toolkit';

export const onlineSlice = createSlice({name: 'online', initialState: {}, reducers: {}});
