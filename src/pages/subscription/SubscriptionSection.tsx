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
import {
  paidUntilDay,
  subscriptionState,
} from '@/rules/subscription/entitlement';
import { useSubscription } from '@/stores/subscription';
import { palette } from '@/style/palette';
import { radius, space } from '@/style/tokens';
import type { Entitlement } from '@/type/subscription';

import { BenefitList } from './BenefitList';
import { TestStore } from './TestStore';
import { useCheckout, type CheckoutActions } from './useCheckout';

export function SubscriptionSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDateFormat();
  const { entitlement } = useSubscription();
  const checkout = useCheckout();

  const state = subscriptionState(entitlement, Date.now());
  const running =
    state === 'active' || state === 'cancelled' ? entitlement : null;
  const day = entitlement ? dates.long(paidUntilDay(entitlement)) : '';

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
            {running?.nextPlan
              ? t(`subscription.change.${running.nextPlan}.waiting`, { day })
              : t(`subscription.states.${state}`, { day })}
          </Text>
        </View>
        {state === 'cancelled' && <ExportReminder day={day} />}
      </View>
      {!running && <BenefitList />}
      <View style={styles.block}>
        {running ? (
          <PlanButtons entitlement={running} day={day} checkout={checkout} />
        ) : (
          <Button
            label={t('subscription.seePlans')}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
        {checkout.problem && <Notice isError message={checkout.problem} />}
        <Button
          kind="text"
          label={t('subscription.restore')}
          busy={checkout.task === 'restore'}
          onPress={checkout.restore}
        />
      </View>
      <TestStore />
    </SettingsSection>
  );
}

type PlanButtonsProps = {
  entitlement: Entitlement;
  day: string;
  checkout: CheckoutActions;
};

function PlanButtons({
  entitlement: { plan, nextPlan, status },
  day,
  checkout: { task, keepPlan, changePlan, cancel },
}: PlanButtonsProps) {
  const { t } = useTranslation();
  const other = plan === 'monthly' ? 'yearly' : 'monthly';
  const isCancelled = status === 'cancelled';
  return (
    <>
      {(isCancelled || nextPlan) && (
        <Button
          kind="outline"
          label={t(
            nextPlan
              ? `subscription.change.${nextPlan}.undo`
              : 'subscription.resume',
          )}
          busy={task === 'purchase'}
          onPress={() => keepPlan(plan)}
        />
      )}
      {!nextPlan && (
        <Button
          kind="outline"
          label={t(`subscription.change.${other}.action`)}
          busy={task === 'change'}
          onPress={() => changePlan(other, day)}
        />
      )}
      {!isCancelled && (
        <Button
          kind="outline"
          label={t('subscription.cancel.action')}
          busy={task === 'cancel'}
          onPress={() => cancel(day)}
        />
      )}
    </>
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
