import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

const SHOWN_PER_TAP = 100;

type Props<Item> = {
  items: Item[];
  atFirst?: number;
  children: (item: Item, index: number) => ReactNode;
};

/** The start of a list that may be thousands long, so that what lies under it stays in reach. */
export function ShowMore<Item>({ items, atFirst = 5, children }: Props<Item>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(atFirst);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button
          compact
          kind="text"
          label={t('common.showMore', { count: items.length - shown })}
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      )}
    </>
  );
}
