import type { Language } from '../domain/language';
import type { Strings } from '../i18n';
import { selectLanguage, selectStrings } from '../store/settings/settingsSlice';
import { useAppSelector } from './useAppStore';

export function useLanguage(): Language {
  return useAppSelector(selectLanguage);
}

export function useStrings(): Strings {
  return useAppSelector(selectStrings);
}
