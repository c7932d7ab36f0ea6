import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { RecordCard } from '@/components/card/RecordCard';
import { MissingRecord } from '@/components/MissingRecord';
import { Screen } from '@/components/Screen';
import { useLogbook } from '@/stores/logbook';
import type { RootRoutes } from '@/type/navigation';

type Props = NativeStackScreenProps<RootRoutes, 'CardEditor'>;

export function CardEditor({ route }: Props) {
  const { t } = useTranslation();
  const record = useLogbook(({ records }) => records.get(route.params.id));
  return record ? (
    <Screen title={t('cards.title')}>
      <RecordCard record={record} width={280} />
    </Screen>
  ) : (
    <MissingRecord />
  );
}
