import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_TAP = 100;

type Props<Item> = { items: Item[]; children: (item: Item) => ReactNode };

/** The start of a list that may be thousands long, so that the buttons under it stay in reach. */
export function ShowMore<Item>({ items, children }: Props<Item>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button
          compact
          kind="text"
          label={t('backup.showMore', { count: items.length - shown })}
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      )}
    </>
  );
}
