import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { useNames } from '@/hooks/useNames';
import { palette } from '@/style/palette';
import { font } from '@/style/tokens';
import { lengthOf, MAX_MEMO_LENGTH } from '@/type/recordRules';

import { Field } from './Field';
import { useFormState, type FormHandle } from './useRecordForm';

type Props = { handle: FormHandle };

/** A free text's error, and its input's props. */
function useFreeText(handle: FormHandle, field: 'title' | 'memo') {
  const [defaultValue] = useState(handle.latest()[field]);
  return {
    error: useFormState(handle, ({ errors }) => errors[field]),
    defaultValue,
    onChangeText: (text: string) =>
      handle.change(form => ({ ...form, [field]: text })),
  };
}

export function TitleField({ handle }: Props) {
  const { t } = useTranslation();
  const { error, ...input } = useFreeText(handle, 'title');
  const scheduleGameId = useFormState(
    handle,
    ({ form }) => form.scheduleGameId,
  );
  const listed = useNames().recordTitle({ scheduleGameId, title: '' });
  return (
    <Field name="title" label={t('editor.title')} error={error}>
      <Input
        {...input}
        testID="field-title"
        label={t('editor.title')}
        placeholder={listed || t('editor.titlePlaceholder')}
        invalid={!!error}
      />
    </Field>
  );
}

export function MemoField({ handle }: Props) {
  const { t } = useTranslation();
  const { error, ...input } = useFreeText(handle, 'memo');
  const length = useFormState(handle, ({ form }) => lengthOf(form.memo));
  const tooLong = length > MAX_MEMO_LENGTH;
  return (
    <Field name="memo" label={t('editor.memo')} error={error}>
      <Input
        {...input}
        testID="field-memo"
        multiline
        label={t('editor.memo')}
        placeholder={t('editor.memoPlaceholder')}
        invalid={tooLong}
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
  memo: {
    minHeight: 120,
    fontFamily: font.hand,
    textAlignVertical: 'top',
    backgroundColor: palette.paper,
  },
  counter: { alignSelf: 'flex-end' },
});
