import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import type { FormErrors } from '@/rules/records/validateRecord';
import { space } from '@/style/tokens';
import type { RecordForm } from '@/type/logbook';

import { ArenaField } from './ArenaField';
import { CompanionsField } from './CompanionsField';
import { DateField } from './DateField';
import { GameLink } from './GameLink';
import { MemoField } from './MemoField';
import { PhotoField } from './PhotoField';
import { SideField } from './SideField';
import { TeamFields } from './TeamFields';
import { useDraftKeeping } from './useDraftKeeping';
import { useFormPhotos } from './useFormPhotos';
import { useRecordForm } from './useRecordForm';
import { useSaveRecord } from './useSaveRecord';

const SECTIONS = [
  { Fields: DateField, shows: ['gameDate'] },
  { Fields: ArenaField, shows: ['arenaId'] },
  {
    Fields: TeamFields,
    shows: ['homeTeamId', 'awayTeamId', 'homeScore', 'awayScore'],
  },
  { Fields: CompanionsField, shows: ['companionText'] },
  { Fields: MemoField, shows: ['memo'] },
] as const;

/** How many of the sections, from the first, describe the game. */
const GAME_SECTIONS = 3;

type Props = {
  id: string;
  title: string;
  initial: RecordForm;
  /** Shown on top until the first edit. */
  opening?: ReactNode;
  /** Puts a game that was just picked ahead of the photo, so that a small phone shows all of it above Save. */
  gameLeads?: boolean;
};

export function EditorForm({ id, title, initial, opening, gameLeads }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scroller = useRef<ScrollView>(null);
  const sections = useRef<(View | null)[]>([]);
  const content = useRef<View>(null);

  function revealFirst(found: FormErrors) {
    const at = SECTIONS.findIndex(({ shows }) => shows.some(key => found[key]));
    if (content.current) {
      sections.current[at]?.measureLayout(content.current, (_x, y) =>
        scroller.current?.scrollTo({ y: y - space.sm }),
      );
    }
  }

  const handle = useRecordForm(initial);
  const photos = useFormPhotos(handle);
  const draft = useDraftKeeping(id, initial, handle.form);
  const { save, errors, writeFailed } = useSaveRecord(
    id,
    handle,
    draft,
    revealFirst,
  );

  const fields = SECTIONS.map(({ Fields, shows }, at) => (
    <Fields
      key={shows[0]}
      ref={view => {
        sections.current[at] = view;
      }}
      {...handle}
      errors={errors}
    />
  ));
  const photoField = (
    <PhotoField photos={handle.form.photos} actions={photos} />
  );

  return (
    <Screen
      testID="record-editor"
      title={title}
      footer={
        <>
          <Button
            kind="outline"
            label={t('common.cancel')}
            onPress={navigation.goBack}
            style={styles.action}
          />
          <Button
            label={t('common.save')}
            disabled={photos.busy}
            onPress={save}
            style={styles.action}
          />
        </>
      }>
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
        <View ref={content} collapsable={false} style={styles.form}>
          {handle.form === initial && opening}
          {draft.restored && <Notice message={t('editor.draftRestored')} />}
          {!gameLeads && photoField}
          {!gameLeads && <GameLink {...handle} />}
          {fields.slice(0, GAME_SECTIONS)}
          {gameLeads && <GameLink {...handle}>{photoField}</GameLink>}
          <SideField {...handle} errors={errors} />
          {fields.slice(GAME_SECTIONS)}
        </View>
      </ScrollView>
      {writeFailed && (
        <View style={styles.failure}>
          <Notice isError message={t('common.writeFailed')} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md, padding: space.lg },
  action: { flex: 1 },
  failure: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
