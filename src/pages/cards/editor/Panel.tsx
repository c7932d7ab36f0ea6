import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, TightButtons } from '@/components/ui/Button';
import type { CardFacts } from '@/rules/cards/facts';
import type { Look } from '@/rules/cards/layouts';
import { space } from '@/style/tokens';
import type { Design } from '@/type/card';

import type { Edit } from './useDesignHistory';

export type PanelProps = {
  facts: CardFacts;
  design: Design;
  edit: Edit;
  /** True for a subscriber. Anyone else first sees the paywall, with this card in that look. */
  unlock: (look?: Partial<Look>) => Promise<boolean>;
  onDone: () => void;
};

type Props = {
  children: ReactNode;
  /** Shares the last row with Done. */
  beside: ReactNode;
  onDone: () => void;
};

/** A tool's controls, in place of the switches and the tool row. */
export function Panel({ children, beside, onDone }: Props) {
  const { t } = useTranslation();
  return (
    <TightButtons>
      {children}
      <View style={styles.row}>
        <View style={styles.beside}>{beside}</View>
        <Button
          compact
          kind="text"
          label={t('cards.done')}
          onPress={onDone}
          style={styles.done}
        />
      </View>
    </TightButtons>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 2,
    paddingLeft: space.xs,
  },
  beside: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    columnGap: space.sm,
  },
  done: { minWidth: 64 },
});
