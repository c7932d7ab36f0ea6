import { findBestLanguageTag } from 'react-native-localize';

/** The first of the phone's preferred languages that the app speaks, else English. */
export function phoneLanguage(): 'ja' | 'en' {
  return findBestLanguageTag(['ja', 'en'])?.languageTag ?? 'en';
}
