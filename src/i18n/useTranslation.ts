import i18next from 'i18next';
import { create } from 'zustand';

const currentWords = () => ({
  language: i18next.language === 'ja' ? ('ja' as const) : ('en' as const),
  t: i18next.getFixedT(i18next.language),
});

/** One store for all components: react-i18next's hook copies the i18next instance at every mount, which slows each screen's opening. */
export const useTranslation = create(currentWords);

i18next.on('languageChanged', () => useTranslation.setState(currentWords()));
