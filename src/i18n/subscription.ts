import type { Translation } from './translation';

export const en = {};

export const ja: Translation<typeof en> = {};
