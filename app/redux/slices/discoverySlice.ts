import {createSlice} from '@reduxjs/toolkit';

export const discoverySlice = createSlice({name: 'discovery', initialState: {}, reducers: {}});
