import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { space } from '@/style/tokens';

type Props = {
  children: ReactNode;
  /** Shares the lower row with Done. */
  beside: ReactNode;
  onDone: () => void;
};

/** A tool's controls, in place of the switches and the tool row. */
export function Panel({ children, beside, onDone }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.controls}>{children}</View>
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
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'space-around' },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.xs },
  beside: { flex: 1, flexDirection: 'row', gap: 2 },
  done: { minWidth: 64 },
});
