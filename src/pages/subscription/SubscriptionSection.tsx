import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SettingsSection } from '@/components/ui/SettingsSection';
import { Text } from '@/components/ui/Text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useGate } from '@/hooks/useGate';
import { ExportSheet } from '@/pages/backup/ExportSheet';
import { subscriptionState } from '@/rules/subscription/entitlement';
import { ask } from '@/stores/dialog';
import { useSettings } from '@/stores/settings';
import { useSubscription } from '@/stores/subscription';
import { palette } from '@/style/palette';
import { radius, space } from '@/style/tokens';
import { todayInJapan } from '@/utils/dates';

import { BenefitList } from './BenefitList';
import { TestStore } from './TestStore';
import { useCheckout } from './useCheckout';

export function SubscriptionSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDateFormat();
  const { entitlement } = useSubscription();
  const lastExportAt = useSettings(settings => settings.lastExportAt);
  const { task, message, resume, stopRenewal, restore } = useCheckout();

  const state = subscriptionState(entitlement, Date.now());
  const running =
    state === 'active' || state === 'cancelled' ? entitlement : null;
  const dayOf = (instant: string) =>
    dates.long(todayInJapan(Date.parse(instant)));
  const day = entitlement ? dayOf(entitlement.paidUntil) : '';

  async function cancel() {
    const answer = await ask({
      title: t('subscription.cancel.title'),
      message: t('subscription.cancel.message', { day }),
      choices: [
        { id: 'stop', label: t('subscription.cancel.action'), kind: 'danger' },
      ],
      dismissLabel: t('subscription.cancel.keep'),
    });
    if (answer) {
      await stopRenewal();
    }
  }

  return (
    <SettingsSection title={t('subscription.title')}>
      <View style={styles.block}>
        <View
          testID="subscription-status"
          style={[styles.status, running && styles.running]}>
          <Text variant="heading">
            {t(`subscription.current.${running?.plan ?? 'free'}`)}
          </Text>
          <Text variant="secondary">
            {t(`subscription.states.${state}`, { day })}
          </Text>
          {(running || lastExportAt) && (
            <Text variant="secondary">
              {lastExportAt
                ? t('subscription.lastExport', { day: dayOf(lastExportAt) })
                : t('subscription.neverExported')}
            </Text>
          )}
        </View>
        {state === 'cancelled' && <ExportReminder day={day} />}
      </View>
      <BenefitList />
      <View style={styles.block}>
        {!running ? (
          <Button
            label={t('subscription.seePlans')}
            onPress={() => navigation.navigate('Paywall')}
          />
        ) : state === 'cancelled' ? (
          <Button
            kind="outline"
            label={t('subscription.resume')}
            busy={task === 'purchase'}
            onPress={() => resume(running.plan)}
          />
        ) : (
          <Button
            kind="outline"
            label={t('subscription.cancel.action')}
            busy={task === 'cancel'}
            onPress={cancel}
          />
        )}
        {message && <Notice isError message={message} />}
        <Button
          kind="text"
          label={t('subscription.restore')}
          busy={task === 'restore'}
          onPress={restore}
        />
      </View>
      <TestStore />
    </SettingsSection>
  );
}

function ExportReminder({ day }: { day: string }) {
  const { t } = useTranslation();
  const gate = useGate();
  const [exporting, setExporting] = useState(false);
  return (
    <>
      <Notice message={t('subscription.exportBefore', { day })}>
        <Button
          compact
          label={t('subscription.exportNow')}
          onPress={async () => setExporting(await gate('backup'))}
        />
      </Notice>
      {exporting && <ExportSheet onClose={() => setExporting(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
  status: {
    padding: space.md,
    borderRadius: radius.button,
    backgroundColor: palette.paper,
  },
  running: { backgroundColor: palette.mint },
});
