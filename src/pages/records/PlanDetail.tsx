import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { outingOfPlan } from '@/rules/records/gameDay';
import { useContent } from '@/stores/content';
import type { Plan } from '@/type/logbook';

import { DraftNotice } from './DraftNotice';
import { OutingBanner } from './gameDay/OutingPanel';
import { useOutingActions } from './gameDay/useOutingActions';
import { useOutingText } from './gameDay/useOutingText';
import { RecordNotes } from './RecordNotes';
import { PhotoGallery } from './RecordPhotos';

export function PlanDetail({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalog = useContent(state => state.catalog);
  const isLoading = useContent(state => state.status === 'loading');
  const outing = outingOfPlan(plan, catalog);
  const { waitingAs, isToday } = useOutingText(outing);
  const { edit, record, remove } = useOutingActions(outing);
  const { photos } = outing.form;
  const removeAndLeave = () => remove(navigation.goBack);
  const title = t('records.gameDay.planTitle');
  // Only the schedule knows whether the game has been moved or called off.
  if (isLoading) {
    return <Screen title={title}>{null}</Screen>;
  }

  return (
    <Screen
      scroll
      testID="plan-detail"
      title={title}
      actions={
        <>
          <IconButton icon={Pencil} label={t('records.edit')} onPress={edit} />
          <IconButton
            icon={Trash}
            label={t('records.gameDay.removal.action')}
            onPress={removeAndLeave}
          />
        </>
      }
      footer={
        !waitingAs && (
          <>
            {!isToday && (
              <Button
                kind="outline"
                label={t('records.gameDay.didNotGo')}
                onPress={removeAndLeave}
                style={styles.button}
              />
            )}
            <Button
              label={t(`records.gameDay.${isToday ? 'record' : 'went'}`)}
              onPress={record}
              style={styles.button}
            />
          </>
        )
      }>
      <DraftNotice id={plan.id} />
      <OutingBanner outing={outing} />
      <RecordNotes {...outing.form} />
      {photos.length > 0 && <PhotoGallery photos={photos} />}
      {waitingAs && (
        <Text variant="secondary">
          {t(`records.gameDay.planNote.${waitingAs}`)}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
