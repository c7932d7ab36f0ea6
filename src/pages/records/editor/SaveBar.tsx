import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { space, TIGHT_TEXT_SCALE } from '@/style/tokens';
import { parseDay } from '@/utils/dates';

import { useFormState, type FormHandle } from './useRecordForm';

type Props = {
  handle: FormHandle;
  isPlan: boolean;
  save: () => Promise<void>;
  plan: () => Promise<void>;
};

/** A later day's game is normally a plan, since a record counts as a visit at once. */
export function SaveBar({ handle, isPlan, save, plan }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const gameDate = useFormState(handle, ({ form }) => form.gameDate);
  const isLater = (parseDay(gameDate) ?? '') > today;
  const offersPlan = isLater || isPlan;
  return (
    <View style={styles.bar}>
      {offersPlan && (
        <Text variant="caption" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
          {t('editor.plan.saveCounts')}
        </Text>
      )}
      <View style={styles.buttons}>
        <Button
          kind={isLater ? 'outline' : 'primary'}
          label={t('common.save')}
          onPress={save}
          style={styles.button}
        />
        {offersPlan && (
          <Button
            testID="plan-to-go"
            kind={isLater ? 'primary' : 'outline'}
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
