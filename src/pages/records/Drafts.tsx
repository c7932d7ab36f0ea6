import { useIsFocused, useNavigation } from '@react-navigation/native';
import i18next from 'i18next';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  SaveDraftsButton,
  useCompleteDraftCount,
} from '@/components/records/SaveDraftsButton';
import { StoredPhoto } from '@/components/records/StoredPhoto';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useNames } from '@/hooks/useNames';
import { followForm } from '@/rules/records/followContent';
import { useContent } from '@/stores/content';
import { ask } from '@/stores/dialog';
import { useLogbook } from '@/stores/logbook';
import { deleteDraft } from '@/stores/records';
import { trySaveWithUndo } from '@/stores/undoOffer';
import { palette } from '@/style/palette';
import { radius, space } from '@/style/tokens';
import type { Draft, Logbook } from '@/type/logbook';
import { compareText } from '@/utils/collections';
import { parseDay } from '@/utils/dates';

const PAGE = 3;

/** Unsaved edits and confirmed discoveries, latest first. */
export function Drafts() {
  const focused = useIsFocused();
  // The open editor's own draft would come and go behind it.
  const current = useLogbook(logbook => focused && logbook.drafts);
  const [drafts, setDrafts] = useState(useLogbook.getState().drafts);
  if (current && drafts !== current) {
    setDrafts(current);
  }
  return drafts.size > 0 && <DraftList drafts={drafts} />;
}

function DraftList({ drafts }: Pick<Logbook, 'drafts'>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(PAGE);
  const complete = useCompleteDraftCount(drafts);
  return (
    <View style={styles.drafts}>
      {[...drafts.values()]
        .sort((first, second) => compareText(second.updatedAt, first.updatedAt))
        .slice(0, shown)
        .map(draft => (
          <DraftRow key={draft.id} {...draft} />
        ))}
      {drafts.size > shown && (
        <Button
          compact
          kind="text"
          label={t('editor.drafts.more', { count: drafts.size - shown })}
          onPress={() => setShown(shown + 10 * PAGE)}
        />
      )}
      {complete > 0 && <SaveDraftsButton kind="quiet" count={complete} />}
    </View>
  );
}

export async function confirmDiscardDraft(id: string) {
  const { t } = i18next;
  const answer = await ask({
    title: t('editor.drafts.discardTitle'),
    message: t('editor.drafts.discardMessage'),
    choices: [
      { id: 'discard', label: t('editor.leave.discard'), kind: 'danger' },
    ],
  });
  if (answer) {
    const done = t('editor.drafts.discarded');
    await trySaveWithUndo(deleteDraft(id), done, 'drafts.delete');
  }
}

function DraftRow({ id, origin, form: typed }: Draft) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const names = useNames();
  const dates = useDateFormat();
  const catalog = useContent(state => state.catalog);
  const isEdit = useLogbook(
    ({ records, plans }) => records.has(id) || plans.has(id),
  );
  const form = followForm(typed, catalog);
  const day = parseDay(form.gameDate);
  const teams = [form.homeTeamId, form.awayTeamId]
    .flatMap(teamId => (teamId ? names.team(teamId, day).short : []))
    .join('\u00a0vs\u00a0');
  const summary = [
    day && dates.short(day),
    teams || (form.arenaId && names.arena(form.arenaId, day)),
  ]
    .filter(Boolean)
    .join(' · ');
  const [photo] = form.photos;

  return (
    <View style={styles.row}>
      <Tap
        testID={`draft-row-${id}`}
        onPress={() => navigation.navigate('EditRecord', { id })}
        style={styles.open}>
        {photo && (
          <View style={styles.photo}>
            <StoredPhoto path={photo.thumbnailUri} />
          </View>
        )}
        <View style={styles.words}>
          <Text variant="label" colour={palette.link}>
            {t(`editor.drafts.from.${isEdit ? 'edit' : origin}`)}
          </Text>
          <Text variant="secondary" numberOfLines={2}>
            {summary || form.memo || t('editor.newTitle')}
          </Text>
        </View>
      </Tap>
      <IconButton
        icon={Trash}
        label={t('editor.drafts.discard')}
        colour={palette.muted}
        onPress={() => confirmDiscardDraft(id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  drafts: { gap: space.sm },
  row: {
    flexDirection: 'row',
    borderRadius: radius.button,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.border,
    backgroundColor: palette.paper,
  },
  open: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
    paddingVertical: space.sm,
  },
  photo: { width: 44, height: 44 },
  words: { flex: 1 },
});
