import { dequal } from 'dequal/lite';

import { designOf, isFreeChange } from '@/rules/cards/layouts';
import {
  cardSchema,
  layoutSchema,
  type Card,
  type Design,
  type Layout,
} from '@/type/card';
import type { GameRecord } from '@/type/logbook';

import { changeLogbook } from './logbook';
import { changeSettings, useSettings } from './settings';
import { assertEntitled, isSubscriber } from './subscription';

/** Anyone may show or hide a part; every other change needs a subscription. */
export const saveDesign = (recordId: string, design: Design): Promise<void> =>
  changeLogbook(({ records, cards }) => {
    const { layout, crop } = designOf(cards, recordId);
    if (!records.has(recordId) || dequal({ layout, crop }, design)) {
      return {};
    }
    if (!isFreeChange({ layout, crop }, design)) {
      assertEntitled('layout');
    }
    const updatedAt = new Date().toISOString();
    const card = cardSchema.parse({ ...design, id: recordId, updatedAt });
    return { put: { cards: [card] } };
  });

export async function setNewCardLayout(layout: Layout | null): Promise<void> {
  if (layout) {
    assertEntitled('layout');
  }
  await changeSettings({ newCardLayout: layout && layoutSchema.parse(layout) });
}

/** The cards to store with records that are being added. Each gets its own copy, so a later choice restyles nothing. */
export function firstCards(added: GameRecord[]): Card[] {
  const layout = useSettings.getState().newCardLayout;
  return layout && isSubscriber()
    ? added.map(({ id, createdAt }) => ({
        id,
        layout,
        crop: null,
        updatedAt: createdAt,
      }))
    : [];
}
