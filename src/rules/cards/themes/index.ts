import type { CardTheme } from '@/type/card';

import { club } from './club';
import { paper } from './paper';
import { photo } from './photo';
import { sticker } from './sticker';
import type { Theme } from './theme';
import { ticket } from './ticket';

export const THEMES: Record<CardTheme, Theme> = {
  paper,
  club,
  photo,
  ticket,
  sticker,
};
