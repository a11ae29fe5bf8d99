import {createInstance, type i18n} from 'i18next';
import type {Language} from '../domain/language';
import da from './locales/da.json';
import en from './locales/en.json';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // With bundled resources and initAsync off, init completes before it returns.
  void instance.init({
    lng: language,
    resources: {en: {translation: en}, da: {translation: da satisfies typeof en}},
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show as entities.
    interpolation: {escapeValue: false},
  });
  return instance;
}
