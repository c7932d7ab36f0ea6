import { dequal } from 'dequal/lite';

import { isFreeChange } from '@/rules/cards/design';
import { designOf } from '@/rules/cards/layouts';
import {
  cardSchema,
  cardStyleSchema,
  layoutSchema,
  type Card,
  type Design,
} from '@/type/card';
import type { GameRecord } from '@/type/logbook';
import type { Settings } from '@/type/settings';

import { changeLogbook } from './logbook';
import { changeSettings, useSettings } from './settings';
import { assertEntitled, isSubscriber } from './subscription';

const writeDesign = (
  recordId: string,
  design: Design,
  isFree: (before: Design, after: Design) => boolean,
) =>
  changeLogbook(({ records, cards }) => {
    const before = designOf(cards, recordId);
    if (!records.has(recordId) || dequal(before, design)) {
      return {};
    }
    const updatedAt = new Date().toISOString();
    const card = cardSchema.parse({ ...design, id: recordId, updatedAt });
    if (!isFree(before, card)) {
      assertEntitled('layout');
    }
    return { put: { cards: [card] } };
  });

/** Rejects a change that needs a subscription when there is none. */
export const saveDesign = (recordId: string, design: Design): Promise<void> =>
  writeDesign(recordId, design, isFreeChange);

/** For undo and redo: going back to a design that the card has had is always free. */
export const restoreDesign = (
  recordId: string,
  design: Design,
): Promise<void> => writeDesign(recordId, design, () => true);

/** The caption and the framing belong to one game, and are left out. */
const newCardSettings = (design: Design | null) => ({
  newCardLayout: design && layoutSchema.parse(design.layout),
  newCardStyle: cardStyleSchema.parse(design ?? {}),
});

export const isNewCardDesign = (
  { newCardLayout, newCardStyle }: Settings,
  design: Design,
): boolean => dequal({ newCardLayout, newCardStyle }, newCardSettings(design));

export async function setNewCardDesign(design: Design | null): Promise<void> {
  if (design) {
    assertEntitled('layout');
  }
  await changeSettings(newCardSettings(design));
}

/** The cards to store with records that are being added. Each gets its own copy, so a later choice restyles nothing. */
export function firstCards(added: GameRecord[]): Card[] {
  const { newCardLayout: layout, newCardStyle } = useSettings.getState();
  return layout && isSubscriber()
    ? added.map(({ id, createdAt }) =>
        cardSchema.parse({ ...newCardStyle, id, layout, updatedAt: createdAt }),
      )
    : [];
}
