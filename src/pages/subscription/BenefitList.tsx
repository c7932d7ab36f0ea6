import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { palette } from '@/style/palette';
import { space } from '@/style/tokens';
import { BENEFITS, type Benefit } from '@/type/subscription';

/** What the subscription adds, led by the benefit whose lock was tapped. */
export function BenefitList({ tapped }: { tapped?: Benefit }) {
  const { t } = useTranslation();
  const others = BENEFITS.filter(benefit => benefit !== tapped);
  return (
    <View role="list" style={styles.list}>
      {(tapped ? [tapped, ...others] : others).map(benefit => (
        <View
          key={benefit}
          role="listitem"
          testID={benefit === tapped ? 'tapped-benefit' : undefined}
          style={styles.row}>
          <Check size={18} color={palette.link} strokeWidth={2.6} />
          <Text
            variant={benefit === tapped ? 'strong' : 'body'}
            style={styles.words}>
            {t(`subscription.benefits.${benefit}.title`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6, paddingHorizontal: space.lg, paddingVertical: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
