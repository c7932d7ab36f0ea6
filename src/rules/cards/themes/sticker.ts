import { centredPlan, type Theme } from './theme';

/** White type on nothing, to lay over a video or a photo in another app. */
export const sticker: Theme = {
  handwritten: [],
  without: ['photo'],
  plan: centredPlan,
};
