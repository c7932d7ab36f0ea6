import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_SCORE } from '@contract/content';

import { Text } from '@/components/ui/Text';
import type { GameFields } from '@/rules/records/recordForm';
import {
  EARLIEST_YEAR,
  type FormError,
  type FormErrors,
} from '@/rules/records/validateRecord';
import { palette } from '@/style/palette';
import { radius, space } from '@/style/tokens';
import type { RecordForm } from '@/type/logbook';
import {
  MAX_COMPANION_LENGTH,
  MAX_MEMO_LENGTH,
  MAX_TITLE_LENGTH,
} from '@/type/recordRules';

import type { FormHandle } from './useRecordForm';
import { FieldAnchor } from './useReveal';

const LIMITS = {
  earliestYear: EARLIEST_YEAR,
  maxScore: MAX_SCORE,
  maxTitle: MAX_TITLE_LENGTH,
  maxCompanion: MAX_COMPANION_LENGTH,
  maxMemo: MAX_MEMO_LENGTH,
};

export type GameFieldProps = Pick<FormHandle, 'change'> & {
  form: GameFields;
  errors: FormErrors;
};

type Props = {
  name: keyof RecordForm;
  label: string;
  /** Where a value that the fan did not enter came from. */
  source?: 'schedule' | 'photo' | false;
  error?: FormError;
  children: ReactNode;
};

export function Field({ name, label, source, error, children }: Props) {
  const { t } = useTranslation();
  const anchor = use(FieldAnchor);
  return (
    <View ref={anchor(name)} collapsable={false} style={styles.field}>
      <View style={styles.heading}>
        <Text variant="label" colour={palette.muted}>
          {label}
        </Text>
        {source && (
          <Text variant="caption" colour={palette.link} style={styles.source}>
            {t(`editor.source.${source}`)}
          </Text>
        )}
      </View>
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
