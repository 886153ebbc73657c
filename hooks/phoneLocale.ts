import { getLocales } from 'expo-localization';

import { LANGUAGES, type Language } from '@/domain/types';

/** The first of the phone's languages that the app speaks. */
export const phoneLanguage = (): Language =>
  getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((language) => language === languageCode))[0] ??
  'en';

/** With the phone's region where it has one for this language, so that dates come in the local order. */
export const localeFor = (language: string): string =>
  getLocales().find(({ languageCode }) => languageCode === language)?.languageTag ?? language;
