// Which language the app speaks: the one chosen in Settings, or else the phone's.
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { useDevice } from '../deviceParts.js';
import { i18n, LANGUAGES } from './index.js';

const SETTING = 'language';
export const FOLLOW_PHONE = 'phone';

export function useLanguageChoice() {
  const { settings } = useDevice();
  const cache = useQueryClient();
  const stored = useQuery({
    queryKey: [SETTING],
    queryFn: () => settings.getItem(SETTING),
    gcTime: Infinity,
  });
  const { mutate } = useMutation({
    onMutate: (choice) => cache.setQueryData([SETTING], choice),
    mutationFn: (choice) => settings.setItem(SETTING, choice),
  });
  return { choice: stored.data ?? FOLLOW_PHONE, choose: mutate, known: !stored.isPending };
}

/** Keeps the app in that language. True once the choice has been read. */
export function useStoredLanguage() {
  const { choice, known } = useLanguageChoice();
  const phoneLanguages = useLocales().map((locale) => locale.languageCode);
  const language = [choice, ...phoneLanguages, 'pt'].find((code) => code in LANGUAGES);
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
  return known;
}
