import { SETTINGS_ID } from '@/rules/limits';
import type { SettingsData } from '@/rules/records';
import { selectHasSettings } from '../selectors/settings';
import type { Thunk } from '../types';
import { putRecord, updateRecord } from './write';

export function changeSettings(change: Partial<SettingsData>): Thunk {
  return updateRecord('settings', SETTINGS_ID, () => change);
}

/** The first step of onboarding, which is only reached once a pull has shown there are none. */
export function beginSettings(first: Pick<SettingsData, 'currency' | 'focusCategories'>): Thunk {
  return (dispatch, getState) =>
    dispatch(
      selectHasSettings(getState())
        ? changeSettings(first)
        : putRecord('settings', SETTINGS_ID, { ...first, reminderTime: '20:00', onboarded: false }),
    );
}
