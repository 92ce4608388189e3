import { createSlice } from '@reduxjs/toolkit';

export const weldSlice = createSlice({ name: 'weld', initialState: { phase: 'closed' }, reducers: {} });
