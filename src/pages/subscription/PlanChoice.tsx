import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { yearlySaving } from '@/rules/subscription/entitlement';
import { palette } from '@/style/palette';
import { radius, space, TIGHT_TEXT_SCALE } from '@/style/tokens';
import type { Plan, Product } from '@/type/subscription';

export const PLAN_HEIGHT = 72;

type Props = {
  products: Product[];
  chosen: Plan;
  onChoose: (plan: Plan) => void;
};

export function PlanChoice({ products, chosen, onChoose }: Props) {
  const { t } = useTranslation();
  const percent = yearlySaving(products);
  return (
    <View role="radiogroup" style={styles.row}>
      {products.map(({ id, plan, displayPrice }) => (
        <Tap
          key={id}
          role="radio"
          aria-checked={plan === chosen}
          onPress={() => onChoose(plan)}
          style={[styles.plan, plan === chosen && styles.chosen]}>
          <Text centred variant="secondary" colour={palette.ink}>
            {t(`subscription.plans.${plan}`)}
          </Text>
          <Text variant="heading">{displayPrice}</Text>
          {plan === 'yearly' && percent !== null && (
            <View style={styles.saving}>
              <Text
                variant="caption"
                maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
                colour={palette.white}>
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
  row: { flexDirection: 'row', gap: 10 },
  plan: {
    flex: 1,
    minHeight: PLAN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: radius.tile,
    borderWidth: 2,
    borderColor: palette.divider,
  },
  chosen: { borderColor: palette.link, backgroundColor: palette.mint },
  saving: {
    position: 'absolute',
    bottom: '100%',
    marginBottom: -8,
    right: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    backgroundColor: palette.link,
  },
});
