import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_SCORE } from '@contract/content';

import { Text } from '@/components/ui/Text';
import {
  MAX_COMPANION_LENGTH,
  MAX_MEMO_LENGTH,
  type FormError,
} from '@/rules/records/validateRecord';
import { palette } from '@/style/palette';
import { radius, space } from '@/style/tokens';

const LIMITS = {
  maxScore: MAX_SCORE,
  maxCompanion: MAX_COMPANION_LENGTH,
  maxMemo: MAX_MEMO_LENGTH,
};

type FieldProps = {
  label: string;
  /** Where a value that the fan did not enter came from. */
  source?: 'schedule' | 'photo' | false;
  error?: FormError;
  children: ReactNode;
  ref?: Ref<View>;
};

export function Field({ label, source, error, children, ref }: FieldProps) {
  const { t } = useTranslation();
  const name = (
    <Text variant="label" colour={palette.muted}>
      {label}
    </Text>
  );
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      {source ? (
        <View style={styles.heading}>
          {name}
          <Text variant="caption" colour={palette.link} style={styles.source}>
            {t(`editor.source.${source}`)}
          </Text>
        </View>
      ) : (
        name
      )}
      {children}
      <FieldError error={error} />
    </View>
  );
}

export function FieldError({ error }: { error?: FormError }) {
  const { t } = useTranslation();
  return error ? (
    <Text role="alert" variant="secondary" colour={palette.danger}>
      {t(`editor.errors.${error}`, LIMITS)}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  source: {
    paddingHorizontal: 6,
    borderRadius: radius.input,
    backgroundColor: palette.mint,
  },
});
