import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useGate } from '@/hooks/useGate';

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
