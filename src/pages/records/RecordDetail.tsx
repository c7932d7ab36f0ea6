import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { MissingRecord } from '@/components/records/MissingRecord';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useLogbook } from '@/stores/logbook';
import type { RootRoutes } from '@/type/navigation';

import { DraftNotice } from './DraftNotice';
import { PlanDetail } from './PlanDetail';
import { RecordFooter } from './RecordFooter';
import { RecordNotes } from './RecordNotes';
import { RecordOffers } from './RecordOffers';
import { RecordPaper } from './RecordPaper';
import { useDeleteRecord } from './useDeleteRecord';

/** A plan and its record have one id, so the page follows when one becomes the other. */
export function RecordDetail({
  route,
  navigation,
}: NativeStackScreenProps<RootRoutes, 'RecordDetail'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const record = useLogbook(logbook => logbook.records.get(id));
  const plan = useLogbook(logbook => logbook.plans.get(id));
  const confirmDelete = useDeleteRecord(id);
  if (!record) {
    return plan ? <PlanDetail plan={plan} /> : <MissingRecord />;
  }

  return (
    <Screen
      scroll
      testID="record-detail"
      title={t('records.detailTitle')}
      footer={<RecordFooter record={record} />}
      actions={
        <>
          <IconButton
            icon={Pencil}
            label={t('records.edit')}
            onPress={() => navigation.navigate('EditRecord', { id })}
          />
          <IconButton
            icon={Trash}
            label={t('common.delete')}
            onPress={confirmDelete}
          />
        </>
      }>
      <DraftNotice id={id} />
      <RecordPaper record={record} />
      <RecordOffers record={record} />
      <RecordNotes {...record} />
    </Screen>
  );
}
