import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '../../domain/language';
import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings';
import { STRINGS_BY_LANGUAGE } from '../../i18n';
import { storedDataLoaded } from '../app/appSlice';

interface SettingsState {
  values: Settings;
  deviceLanguage: Language;
}

const initialState: SettingsState = { values: DEFAULT_SETTINGS, deviceLanguage: 'ko' };

const getLanguage = ({ values, deviceLanguage }: SettingsState) =>
  values.language === 'system' ? deviceLanguage : values.language;

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, { payload }: PayloadAction<Settings>) {
      state.values = payload;
    },
    deviceLanguageDetected(state, { payload }: PayloadAction<Language>) {
      state.deviceLanguage = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(storedDataLoaded, (state, { payload }) => {
      state.values = payload.settings ?? DEFAULT_SETTINGS;
    });
  },
  selectors: {
    selectSettings: (state) => state.values,
    selectLanguage: getLanguage,
    selectStrings: (state) => STRINGS_BY_LANGUAGE[getLanguage(state)],
  },
});

export const { settingsChanged, deviceLanguageDetected } = settingsSlice.actions;

export const { selectSettings, selectLanguage, selectStrings } = settingsSlice.selectors;
