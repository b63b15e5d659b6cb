import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Visit } from '@/rules/visit';

export const visitChanged = createAction<Visit | null>('visitChanged');

export function visitReducer(visit: Visit | null = null, action: UnknownAction): Visit | null {
  return visitChanged.match(action) ? action.payload : visit;
}
