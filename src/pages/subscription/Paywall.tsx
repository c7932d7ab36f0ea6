import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAnswerGateOnClose, useIsSubscriber } from '@/hooks/useGate';
import { NIGHT } from '@/rules/cards/colours';
import { palette } from '@/style/palette';
import { radius, space } from '@/style/tokens';
import { CARD_SIZES, CARD_THEMES } from '@/type/card';
import type { RootRoutes } from '@/type/navigation';
import { BENEFITS } from '@/type/subscription';

import { BenefitList } from './BenefitList';
import { Checkout } from './Checkout';
import { Showcase } from './showcase/Showcase';

type Props = NativeStackScreenProps<RootRoutes, 'Paywall'>;

export function Paywall({ navigation, route: { params } }: Props) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  // In a browser the address can name anything.
  const benefit = BENEFITS.find(known => known === params?.benefit);
  const theme = CARD_THEMES.find(known => known === params?.theme);
  const size = CARD_SIZES.find(known => known === params?.size);
  const subscribed = useIsSubscriber();
  const focused = useIsFocused();

  useAnswerGateOnClose();
  useEffect(() => {
    if (subscribed && focused) {
      navigation.goBack();
    }
  }, [subscribed, focused, navigation]);

  return (
    <View testID="paywall" style={[styles.screen, { paddingBottom: bottom }]}>
      {focused && <StatusBar barStyle="light-content" />}
      <View style={{ height: top, backgroundColor: NIGHT }} />
      <IconButton
        icon={X}
        label={t('subscription.close')}
        colour={palette.white}
        onPress={navigation.goBack}
        style={[styles.close, { top }]}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        bounces={false}
        contentContainerStyle={styles.scrolled}>
        <Showcase
          {...params}
          benefit={benefit ?? 'layout'}
          theme={theme}
          size={size}
        />
        <BenefitList tapped={benefit} />
        <Text variant="caption" style={styles.smallPrint}>
          {t('subscription.staysYours')}
          {'\n'}
          {t('subscription.noMoney')}
        </Text>
      </ScrollView>
      <Checkout />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrolled: { flexGrow: 1 },
  close: {
    position: 'absolute',
    zIndex: 1,
    margin: space.xs,
    borderRadius: radius.pill,
    backgroundColor: NIGHT,
  },
  smallPrint: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
