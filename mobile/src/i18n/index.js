// The texts in both languages. Plain Node can import this, so reports and tests word things as the screens do.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/pt.js';
import { createInstance } from 'i18next';
import * as en from './en/index.js';
import { createFormat } from './format.js';
import * as pt from './pt/index.js';

export const LANGUAGES = { pt, en };

// CLDR gives zero the singular in Portuguese ("0 falta"), which no teacher says.
function withPluralZero(texts) {
  if (typeof texts === 'string' || Array.isArray(texts)) return texts;
  const filled = {};
  for (const [key, text] of Object.entries(texts)) {
    filled[key] = withPluralZero(text);
    if (key.endsWith('_other')) filled[key.replace(/_other$/, '_zero')] ??= text;
  }
  return filled;
}

export const i18n = createInstance();

i18n.init({
  lng: 'pt',
  fallbackLng: false,
  initAsync: false,
  resources: { pt: { translation: withPluralZero(pt) }, en: { translation: withPluralZero(en) } },
  // React and the report templates escape what they show; escaping here too would garble "D'Ávila".
  interpolation: { escapeValue: false },
});

// A list asks for the same few labels in every row, and i18next would look each one up anew.
function rememberingPlainTexts(t) {
  const known = new Map();
  return (key, options) => {
    if (options) return t(key, options);
    if (!known.has(key)) known.set(key, t(key));
    return known.get(key);
  };
}

const textsIn = (language) => ({
  language,
  t: rememberingPlainTexts(i18n.getFixedT(language)),
  format: createFormat(LANGUAGES[language].locale),
});

/** `{ language, t, format }` for each language. */
export const TEXTS = { pt: textsIn('pt'), en: textsIn('en') };
