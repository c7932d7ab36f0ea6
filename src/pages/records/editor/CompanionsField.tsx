import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Input } from '@/components/ui/Input';
import { withCompanion } from '@/rules/records/recordForm';
import { usualCompanions } from '@/rules/records/records';
import { fold } from '@/rules/search/search';
import { useLogbook } from '@/stores/logbook';
import { radius, TOUCH_TARGET } from '@/style/tokens';

import { Field } from './Field';
import { useFormState, type FormHandle } from './useRecordForm';

const SHOWN_SUGGESTIONS = 5;

export function CompanionsField({ handle }: { handle: FormHandle }) {
  const { change } = handle;
  const { t } = useTranslation();
  const { companions, text, error } = useFormState(
    handle,
    ({ form, errors }) => ({
      companions: form.companions,
      text: form.companionText,
      error: errors.companionText,
    }),
  );
  const input = useRef<TextInput>(null);
  const [firstText] = useState(text);
  const earlier = useLogbook(
    useShallow(logbook => usualCompanions(logbook.records)),
  );
  const typed = fold(text);
  const suggestions = earlier
    .filter(name => !companions.includes(name))
    .filter(name => typed === '' || fold(name).includes(typed))
    .slice(0, SHOWN_SUGGESTIONS);

  // Never on a typed space or comma: both are part of converting Japanese.
  function add(name?: string) {
    change(current => withCompanion(current, name));
    input.current?.clear();
  }

  const remove = (name: string) =>
    change(current => ({
      ...current,
      companions: current.companions.filter(other => other !== name),
    }));

  return (
    <Field name="companionText" label={t('editor.companions')} error={error}>
      <ChipRow>
        {companions.map(name => (
          <Chip
            key={name}
            selected
            label={name}
            icon={X}
            aria-label={t('editor.removeCompanion', { name })}
            onPress={() => remove(name)}
          />
        ))}
        <View style={styles.row}>
          <Input
            ref={input}
            testID="field-companion"
            label={t('editor.companions')}
            placeholder={t('editor.companionPlaceholder')}
            defaultValue={firstText}
            invalid={!!error}
            enterKeyHint="done"
            submitBehavior="submit"
            onChangeText={companionText =>
              change(current => ({ ...current, companionText }))
            }
            onSubmitEditing={() => add()}
            style={styles.input}
          />
          {text !== '' && (
            <Button
              compact
              kind="text"
              label={t('editor.add')}
              onPress={() => add()}
            />
          )}
        </View>
        {suggestions.map(name => (
          <Chip
            key={name}
            label={name}
            icon={Plus}
            aria-label={t('editor.addCompanion', { name })}
            onPress={() => add(name)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexGrow: 1, flexBasis: 160 },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    paddingVertical: 0,
    borderRadius: radius.pill,
  },
});
