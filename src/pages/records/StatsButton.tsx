import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';

import { IconButton } from '@/components/IconButton';
import { useGate } from '@/hooks/useGate';
import { useTranslation } from '@/i18n/useTranslation';

export function StatsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gate = useGate();
  async function open() {
    if (await gate('stats')) {
      navigation.navigate('Stats');
    }
  }
  return (
    <IconButton icon={ChartLine} label={t('stats.title')} onPress={open} />
  );
}
