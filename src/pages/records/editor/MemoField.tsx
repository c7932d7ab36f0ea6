import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { lengthOf, MAX_MEMO_LENGTH } from '@/rules/records/validateRecord';
import { palette } from '@/style/palette';

import { Field } from './Field';
import type { FieldProps } from './fieldProps';

export function MemoField({ form, change, errors, ref }: FieldProps) {
  const { t } = useTranslation();
  const [firstText] = useState(form.memo);
  const length = lengthOf(form.memo);
  const tooLong = length > MAX_MEMO_LENGTH;
  return (
    <Field ref={ref} label={t('editor.memo')} error={errors.memo}>
      <Input
        testID="field-memo"
        multiline
        label={t('editor.memo')}
        placeholder={t('editor.memoPlaceholder')}
        defaultValue={firstText}
        invalid={tooLong}
        onChangeText={memo => change(current => ({ ...current, memo }))}
        style={styles.memo}
      />
      <Text
        variant="caption"
        colour={tooLong ? palette.danger : undefined}
        style={styles.counter}>
        {length} / {MAX_MEMO_LENGTH}
      </Text>
    </Field>
  );
}

const styles = StyleSheet.create({
  memo: { minHeight: 120, textAlignVertical: 'top' },
  counter: { alignSelf: 'flex-end' },
});
