import type { Translation } from './translation';

export const en = { title: 'Card' };

export const ja: Translation<typeof en> = { title: 'カード' };
