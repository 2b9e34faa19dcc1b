import type { Language } from '../domain/language';
import { en, type Strings } from './locales/en';
import { ko } from './locales/ko';

export type { Strings };

export const STRINGS_BY_LANGUAGE: Record<Language, Strings> = { en, ko };
