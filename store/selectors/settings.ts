import type { SettingsData } from '@/rules/records';
import type { Money } from '@/types/values';
import { memoised, type Selector } from './records';

/** Shown until the real settings arrive, and never written. */
const PLACEHOLDER: SettingsData = {
  currency: 'USD',
  reminderTime: '20:00',
  focusCategories: [],
  onboarded: false,
};

export const selectHasSettings: Selector<boolean> = (state) =>
  state.saved.tables.settings[0]?.length === 1;
export const selectSettings: Selector<SettingsData> = (state) =>
  state.saved.tables.settings[0]?.[0] ?? PLACEHOLDER;
export const selectCurrency: Selector<string> = (state) => selectSettings(state).currency;

export const selectHourlyPay: Selector<Money | null> = memoised([selectSettings], (settings) =>
  settings.hourlyPayMinor
    ? {
        amountMinor: settings.hourlyPayMinor,
        currency: settings.hourlyPayCurrency ?? settings.currency,
      }
    : null,
);

/** Whether onboarding is due is only known once a pull has reached the end. */
export const selectStage: Selector<'app' | 'onboarding' | 'firstSync'> = (state) => {
  if (selectSettings(state).onboarded) return 'app';
  return state.saved.hasPulled ? 'onboarding' : 'firstSync';
};
