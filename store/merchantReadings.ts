import { createAction, type Reducer } from '@reduxjs/toolkit';
import { NO_READINGS, type Readings } from '@/rules/merchants/readings';

export const merchantsRead = createAction<Readings>('merchantsRead');

export const readingsReducer: Reducer<Readings> = (readings = NO_READINGS, action) =>
  merchantsRead.match(action) ? action.payload : readings;
