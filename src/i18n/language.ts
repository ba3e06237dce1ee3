import { languages, type Language } from '@meokjul/domain/accounts';
import i18next from 'i18next';
import { useTranslation } from 'react-i18next';
import { createStore } from 'zustand/vanilla';
import type { Resolve } from '../infrastructure';

export type LanguageChoice = Language | 'device';

const STORAGE_KEY = 'language';

/** The app follows the device's language, unless its user has chosen another. */
export function languageSetting(get: Resolve) {
  const store = createStore<LanguageChoice>(() => 'device');
  function apply(choice: LanguageChoice) {
    store.setState(choice, true);
    const devices = get('device').locale().startsWith('ko') ? 'ko' : 'en';
    return i18next.changeLanguage(choice === 'device' ? devices : choice);
  }
  return {
    store,
    async restore() {
      const saved = await get('storage').get(STORAGE_KEY);
      await apply(languages.find(language => language === saved) ?? 'device');
    },
    async choose(choice: LanguageChoice) {
      await apply(choice);
      await get('storage').set(STORAGE_KEY, choice);
    },
  };
}

export const useLanguage = () => useTranslation().i18n.language as Language;
