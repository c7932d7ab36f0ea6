import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';
import { useAccent } from '@/hooks/useAccent';
import { useAnswerGateOnClose, useIsSubscriber } from '@/hooks/useGate';
import { palette } from '@/style/palette';
import { shadow, space } from '@/style/tokens';
import type { RootRoutes } from '@/type/navigation';
import { BENEFITS } from '@/type/subscription';

import { BenefitList } from './BenefitList';
import { Checkout } from './Checkout';
import { PaywallHeader } from './PaywallHeader';

const PANEL_OVERLAP = 28;

type Props = NativeStackScreenProps<RootRoutes, 'Paywall'>;

export function Paywall({ navigation, route }: Props) {
  const { t } = useTranslation();
  const backgroundColor = useAccent();
  const { top, bottom } = useSafeAreaInsets();
  // In a browser the address can name anything.
  const benefit = BENEFITS.find(known => known === route.params?.benefit);
  const subscribed = useIsSubscriber();
  const focused = useIsFocused();

  useAnswerGateOnClose();
  useEffect(() => {
    if (subscribed && focused) {
      navigation.goBack();
    }
  }, [subscribed, focused, navigation]);

  return (
    <View testID="paywall" style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <View style={{ height: top, backgroundColor }} />
      <ScrollView contentContainerStyle={{ paddingBottom: bottom + space.lg }}>
        <View style={[styles.header, { backgroundColor }]}>
          <PaywallHeader benefit={benefit} />
        </View>
        <View style={styles.panel}>
          <BenefitList highlighted={benefit} />
        </View>
        <Checkout />
        <Text centred variant="caption" style={styles.smallPrint}>
          {t('subscription.staysYours')}
          {'\n'}
          {t('subscription.noMoney')}
        </Text>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  smallPrint: { paddingHorizontal: space.lg },
  header: { padding: space.lg, paddingBottom: PANEL_OVERLAP + space.lg },
  panel: {
    marginHorizontal: space.lg,
    marginTop: -PANEL_OVERLAP,
    backgroundColor: palette.white,
    boxShadow: shadow.panel,
  },
});
