import { createInstance } from 'i18next';

import type { Language } from '@/domain/types';

import en from './en.json';
import es from './es.json';
import nl from './nl.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The type makes a missing translation a compile error. */
const resources: Record<Language, { translation: typeof en }> = {
  en: { translation: en },
  nl: { translation: nl },
  es: { translation: es },
};

export const i18n = createInstance();

// React Native shows text as it is, so escaping would only garble names such as D'Arcy.
void i18n.init({ resources, lng: 'en', initAsync: false, interpolation: { escapeValue: false } });
