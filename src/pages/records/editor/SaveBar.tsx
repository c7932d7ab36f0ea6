import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { notPlayed } from '@/rules/records/plans';
import { useContent } from '@/stores/content';
import { space, TIGHT_TEXT_SCALE } from '@/style/tokens';
import { parseDay } from '@/utils/dates';

import { useFormState, type FormHandle } from './useRecordForm';

type Props = {
  handle: FormHandle;
  isPlan: boolean;
  save: () => Promise<void>;
  plan: () => Promise<void>;
};

/** A game that has not been played is normally a plan, since a record counts as a visit at once. */
export function SaveBar({ handle, isPlan, save, plan }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const catalog = useContent(state => state.catalog);
  const isUnplayed = useFormState(handle, ({ form }) => {
    const gameDate = parseDay(form.gameDate) ?? '';
    return notPlayed({ ...form, gameDate }, catalog, today) !== null;
  });
  const offersPlan = isUnplayed || isPlan;
  return (
    <View style={styles.bar}>
      {offersPlan && (
        <Text variant="caption" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
          {t('editor.plan.saveCounts')}
        </Text>
      )}
      <View style={styles.buttons}>
        <Button
          kind={isUnplayed ? 'outline' : 'primary'}
          label={t('common.save')}
          onPress={save}
          style={styles.button}
        />
        {offersPlan && (
          <Button
            testID="plan-to-go"
            kind={isUnplayed ? 'primary' : 'outline'}
            label={t(isPlan ? 'editor.plan.update' : 'editor.plan.make')}
            onPress={plan}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, gap: space.xs },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
