import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { yearlySaving } from '@/rules/subscription/entitlement';
import { palette } from '@/style/palette';
import { radius, space, TIGHT_TEXT_SCALE } from '@/style/tokens';
import type { Plan, Product } from '@/type/subscription';

export const PLAN_HEIGHT = 76;

const TIGHT = { maxFontSizeMultiplier: TIGHT_TEXT_SCALE };

type Props = {
  products: Product[];
  chosen: Plan;
  onChoose: (plan: Plan) => void;
};

export function PlanChoice({ products, chosen, onChoose }: Props) {
  const { t } = useTranslation();
  const percent = yearlySaving(products);
  return (
    <View
      role="radiogroup"
      aria-label={t('subscription.choosePlan')}
      style={styles.row}>
      {products.map(({ id, plan, displayPrice, displayPricePerMonth }) => (
        <Tap
          key={id}
          role="radio"
          aria-checked={plan === chosen}
          onPress={() => onChoose(plan)}
          style={[styles.plan, plan === chosen && styles.chosen]}>
          <Text {...TIGHT} variant="secondary" colour={palette.ink}>
            {t(`subscription.plans.${plan}`)}
          </Text>
          <Text {...TIGHT} variant="figure" style={styles.price}>
            {displayPrice}
          </Text>
          {plan === 'yearly' && (
            <Text {...TIGHT} variant="caption" colour={palette.ink}>
              {t('subscription.perMonth', { price: displayPricePerMonth })}
            </Text>
          )}
          {plan === 'yearly' && percent !== null && (
            <View style={styles.saving}>
              <Text {...TIGHT} variant="caption" colour={palette.white}>
                {t('subscription.saving', { percent })}
              </Text>
            </View>
          )}
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm, marginTop: space.xs },
  plan: {
    flex: 1,
    minHeight: PLAN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: palette.divider,
  },
  chosen: { borderColor: palette.link, backgroundColor: palette.mint },
  price: { fontSize: 26, lineHeight: 28 },
  saving: {
    position: 'absolute',
    bottom: '100%',
    marginBottom: -6,
    right: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    backgroundColor: palette.link,
  },
});
