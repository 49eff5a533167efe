// Hermes has no Intl.PluralRules, which i18next needs to choose a plural form.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import type { Settings } from '../settings/settingsStore';
import type { Language } from './defineMessages';
import { RESOURCES } from './resources';

export function resolveLanguage(setting: Settings['language']): Language {
  if (setting !== 'system') return setting;
  return getLocales()[0].languageCode === 'zh' ? 'zh-TW' : 'en';
}

export function createI18n() {
  const i18n = createInstance();
  void i18n.init({
    resources: RESOURCES,
    lng: resolveLanguage('system'),
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only corrupt them.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
