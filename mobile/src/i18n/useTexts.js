// `{ t, format, language }` in the language that is set now.
import { useSyncExternalStore } from 'react';
import { i18n, TEXTS } from './index.js';

function onLanguageChange(listener) {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

export const useTexts = () => useSyncExternalStore(onLanguageChange, () => TEXTS[i18n.language]);
