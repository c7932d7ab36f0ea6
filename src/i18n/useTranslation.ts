import i18next, { type TFunction } from 'i18next';
import { create } from 'zustand';

type LookUp = (key: string, values?: object) => string;

/** Looks each plain string up once: lookups took a tenth of a screen's render. */
function remembering(t: TFunction): TFunction {
  const lookUp = t as LookUp;
  const known: Record<string, string> = {};
  const remembered: LookUp = (key, values) =>
    values ? lookUp(key, values) : (known[key] ??= lookUp(key));
  return remembered as TFunction;
}

const currentWords = () => ({
  language: i18next.language === 'ja' ? ('ja' as const) : ('en' as const),
  t: remembering(i18next.getFixedT(i18next.language)),
});

/** One store for all components: react-i18next's hook copies the i18next instance at every mount, which slows each screen's opening. */
export const useTranslation = create(currentWords);

i18next.on('languageChanged', () => useTranslation.setState(currentWords()));
