import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { OpenForm } from '@/rules/records/drafts';
import { useLogbook } from '@/stores/logbook';
import { space } from '@/style/tokens';

import { CompanionsField } from './CompanionsField';
import { GameSection } from './GameSection';
import { PhotoField, PhotoWait } from './PhotoField';
import { SaveBar } from './SaveBar';
import { MemoField } from './TextFields';
import { LeaveGuard, useDraftKeeping } from './useDraftKeeping';
import { useFormPhotos } from './useFormPhotos';
import { useRecordForm } from './useRecordForm';
import { FieldAnchor, useReveal } from './useReveal';
import { useSaveRecord } from './useSaveRecord';

type Props = OpenForm & { id: string; notice?: ReactNode };

export function EditorForm({ id, form, base, notice }: Props) {
  const { t } = useTranslation();
  const [isPlan] = useState(() => useLogbook.getState().plans.has(id));
  const { anchor, reveal, scroller, content } = useReveal();
  const handle = useRecordForm(form);
  const photos = useFormPhotos(id, handle, base !== undefined);
  const draft = useDraftKeeping(id, handle, base);
  const { failure, ...actions } = useSaveRecord({
    id,
    base,
    handle,
    draft,
    photos,
    reveal,
  });
  const storedTitle = isPlan ? 'editor.plan.title' : 'editor.editTitle';

  return (
    <Screen
      scroll
      scrollRef={scroller}
      testID="record-editor"
      title={t(base ? storedTitle : 'editor.newTitle')}
      notice={
        photos.holdsSave ? (
          <PhotoWait onSkip={photos.skip} />
        ) : (
          failure && <Notice isError message={failure} />
        )
      }
      footer={<SaveBar handle={handle} isPlan={isPlan} {...actions} />}>
      <FieldAnchor value={anchor}>
        <View ref={content} collapsable={false} style={styles.form}>
          {draft.opened ? (
            <Notice message={t(`editor.unsaved.${draft.opened.origin}`)} />
          ) : (
            notice
          )}
          <GameSection
            handle={handle}
            photoField={<PhotoField handle={handle} actions={photos} />}
            onCalendarShown={() => reveal(['gameDate'])}
            onPicked={() => scroller.current?.scrollTo({ y: 0 })}
          />
          <CompanionsField handle={handle} />
          <View testID="memo">
            <MemoField handle={handle} />
          </View>
        </View>
      </FieldAnchor>
      <LeaveGuard handle={handle} draft={draft} awaitsPhoto={photos.busy} />
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { gap: space.md } });
