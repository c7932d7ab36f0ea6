import { useNavigation, useNavigationState } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RecordCard } from '@/components/cards/RecordCard';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { newestFirst } from '@/rules/records/records';
import { useLogbook } from '@/stores/logbook';
import { palette } from '@/style/palette';
import { shadow, space, TIGHT_TEXT_SCALE } from '@/style/tokens';
import type { Benefit } from '@/type/subscription';

const MAX_CARD_WIDTH = 108;

/** The headline, beside the fan's own card: that of the record underneath, or else the latest. */
export function PaywallHeader({ benefit }: { benefit?: Benefit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const under = useNavigationState(({ routes }) => routes.at(-2)?.params);
  const id = under && 'id' in under ? String(under.id) : '';
  const record = useLogbook(
    ({ records }) => records.get(id) ?? newestFirst(records)[0],
  );
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <IconButton
          icon={X}
          label={t('subscription.close')}
          colour={palette.white}
          onPress={navigation.goBack}
          style={styles.close}
        />
        <Text
          role="heading"
          variant="title"
          colour={palette.white}
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          style={styles.headline}>
          {benefit
            ? t(`subscription.benefits.${benefit}.headline`)
            : t('subscription.headline')}
        </Text>
      </View>
      {record && (
        <View aria-hidden testID="paywall-card" style={styles.card}>
          <RecordCard
            record={record}
            width={Math.min(MAX_CARD_WIDTH, width * 0.27)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1, alignSelf: 'stretch', justifyContent: 'space-between' },
  close: { alignSelf: 'flex-start', marginLeft: -10, marginTop: -space.sm },
  headline: { fontSize: 24, lineHeight: 33, marginVertical: space.sm },
  card: { boxShadow: shadow.paper, transform: [{ rotate: '5deg' }] },
});
