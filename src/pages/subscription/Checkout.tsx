import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button, TightButtons } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { loadProducts } from '@/stores/subscription';
import { palette } from '@/style/palette';
import { space, TIGHT_TEXT_SCALE } from '@/style/tokens';
import type { Plan } from '@/type/subscription';

import { PLAN_HEIGHT, PlanChoice } from './PlanChoice';
import { useCheckout } from './useCheckout';

/** The paywall's footer, which stays in view on any phone. */
export function Checkout() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { task, problem, subscribe, restore } = useCheckout();
  const [plan, setPlan] = useState<Plan>('yearly');
  const { data, isError, refetch } = useQuery({
    queryKey: ['products'],
    queryFn: loadProducts,
    retry: false,
    networkMode: 'always',
  });
  const product = data?.find(offered => offered.plan === plan) ?? data?.[0];

  return (
    <TightButtons>
      <View style={styles.checkout}>
        {problem && <Notice isError message={problem} />}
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
              onPress={() => subscribe(product)}
            />
            <Text
              centred
              variant="caption"
              maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
              {t(`subscription.renews.${product.plan}`, {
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
        <View style={styles.links}>
          <Button
            compact
            kind="text"
            label={t('subscription.restore')}
            busy={task === 'restore'}
            onPress={restore}
            style={styles.restore}
          />
          <Button
            compact
            kind="text"
            label={t('subscription.terms.title')}
            onPress={() => navigation.navigate('Terms')}
          />
          <Button
            compact
            kind="text"
            label={t('about.privacy')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </View>
      </View>
    </TightButtons>
  );
}

const styles = StyleSheet.create({
  checkout: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.divider,
  },
  loading: { height: 2 * PLAN_HEIGHT },
  links: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginTop: -space.sm,
    marginHorizontal: -space.sm,
  },
  restore: { flexShrink: 1 },
});
