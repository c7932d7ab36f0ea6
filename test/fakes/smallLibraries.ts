import { randomFillSync, randomUUID } from 'node:crypto';

import { phonePart, system } from './state';

export const outputs = phonePart('outputs', () => ({
  haptics: [] as string[],
  clipboard: '',
}));

export const hapticFeedback = {
  trigger: (type: string) => outputs.haptics.push(type),
};

export const clipboard = {
  __esModule: true,
  default: {
    setString(text: string) {
      outputs.clipboard = text;
    },
  },
};

export const localize = {
  findBestLanguageTag(offered: string[]) {
    const languageTag = system.languages
      .map(tag => tag.split('-')[0])
      .find(code => offered.includes(code));
    return languageTag ? { languageTag, isRTL: false } : undefined;
  },
};

export const crypto = { getRandomValues: randomFillSync, randomUUID };
