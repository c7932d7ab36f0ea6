import * as about from './about';
import * as arenas from './arenas';
import * as backup from './backup';
import * as cards from './cards';
import * as common from './common';
import * as discovery from './discovery';
import * as editor from './editor';
import * as errors from './errors';
import * as links from './links';
import * as map from './map';
import * as records from './records';
import * as review from './review';
import * as schedule from './schedule';
import * as settings from './settings';
import * as stats from './stats';
import * as subscription from './subscription';

export const en = {
  ...common.en,
  about: about.en,
  arenas: arenas.en,
  backup: backup.en,
  cards: cards.en,
  discovery: discovery.en,
  editor: editor.en,
  errors: errors.en,
  links: links.en,
  map: map.en,
  records: records.en,
  review: review.en,
  schedule: schedule.en,
  settings: settings.en,
  stats: stats.en,
  subscription: subscription.en,
};

export const ja = {
  ...common.ja,
  about: about.ja,
  arenas: arenas.ja,
  backup: backup.ja,
  cards: cards.ja,
  discovery: discovery.ja,
  editor: editor.ja,
  errors: errors.ja,
  links: links.ja,
  map: map.ja,
  records: records.ja,
  review: review.ja,
  schedule: schedule.ja,
  settings: settings.ja,
  stats: stats.ja,
  subscription: subscription.ja,
};
