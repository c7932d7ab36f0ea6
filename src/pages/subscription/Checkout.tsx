import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { loadProducts } from '@/stores/subscription';
import { palette } from '@/style/palette';
import { space } from '@/style/tokens';
import type { Plan } from '@/type/subscription';

import { PLAN_HEIGHT, PlanChoice } from './PlanChoice';
import { useCheckout } from './useCheckout';

export function Checkout() {
  const { t } = useTranslation();
  const { task, message, buy, restore } = useCheckout();
  const [plan, setPlan] = useState<Plan>('yearly');
  const { data, isError, refetch } = useQuery({
    queryKey: ['products'],
    queryFn: loadProducts,
    retry: false,
    networkMode: 'always',
  });
  const product = data?.find(offered => offered.plan === plan) ?? data?.[0];

  return (
    <View style={styles.checkout}>
      {/* On top: below the button, a small phone would not show it. */}
      {message && <Notice isError message={message} />}
      {isError || data?.length === 0 ? (
        <Notice isError message={t('subscription.problems.products')}>
          <Button
            compact
            kind="outline"
            label={t('common.retry')}
            onPress={() => refetch()}
          />
        </Notice>
      ) : data && product ? (
        <>
          <PlanChoice
            products={data}
            chosen={product.plan}
            onChoose={setPlan}
          />
          <Button
            testID="subscribe"
            label={t('subscription.subscribe')}
            busy={task === 'purchase'}
            onPress={() => buy(product.id)}
          />
          <Text centred variant="caption">
            {t(`subscription.terms.${product.plan}`, {
              price: product.displayPrice,
            })}
          </Text>
        </>
      ) : (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={palette.muted}
          style={styles.loading}
        />
      )}
      <Button
        kind="text"
        label={t('subscription.restore')}
        busy={task === 'restore'}
        onPress={restore}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  checkout: { gap: space.md, paddingHorizontal: space.lg, paddingTop: 20 },
  loading: { height: 2 * PLAN_HEIGHT },
});
