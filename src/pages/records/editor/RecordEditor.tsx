import { StackActions, useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecord } from '@/components/records/MissingRecord';
import { NeedsContent } from '@/components/schedule/NeedsContent';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { newId } from '@/device/system/ids';
import { BLANK_FORM, formOf, withGame } from '@/rules/records/recordForm';
import { useContent } from '@/stores/content';
import { useLogbook } from '@/stores/logbook';
import { useSettings } from '@/stores/settings';
import type { RootRoutes } from '@/type/navigation';

import { EditorForm } from './EditorForm';

export function NewRecord({
  route,
}: NativeStackScreenProps<RootRoutes, 'NewRecord'>) {
  const { t } = useTranslation();
  const { game } = route.params ?? {};
  const hasContent = useContent(state => state.status === 'ready');
  if (game && !hasContent) {
    return (
      <Screen title={t('editor.newTitle')}>
        <NeedsContent>{null}</NeedsContent>
      </Screen>
    );
  }
  return <NewRecordForm key={game} gameId={game} />;
}

function NewRecordForm({ gameId }: { gameId?: string }) {
  const { t } = useTranslation();
  const [start] = useState(() => {
    const game = useContent.getState().catalog.games.get(gameId ?? '');
    const { favouriteTeamId } = useSettings.getState();
    return {
      id: newId(),
      initial: game ? withGame(BLANK_FORM, game, favouriteTeamId) : BLANK_FORM,
    };
  });
  const isFilled = start.initial !== BLANK_FORM;
  return (
    <EditorForm
      {...start}
      title={t('editor.newTitle')}
      gameLeads={isFilled}
      opening={
        gameId && !isFilled ? (
          <Notice message={t('editor.gameGone')} />
        ) : (
          <DraftOffer gameId={gameId} />
        )
      }
    />
  );
}

/** Offers a new record that was left unsaved: any one, or the one for this game. */
function DraftOffer({ gameId }: { gameId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useLogbook(({ drafts, records }) =>
    [...drafts.values()].findLast(
      ({ id, origin, form }) =>
        !records.has(id) &&
        (gameId ? form.scheduleGameId === gameId : origin === 'editor'),
    ),
  );
  return draft ? (
    <Notice message={t('editor.draftWaiting')}>
      <Button
        compact
        label={t('editor.continueDraft')}
        onPress={() =>
          navigation.dispatch(
            StackActions.replace('EditRecord', { id: draft.id }),
          )
        }
      />
    </Notice>
  ) : null;
}

/** Opens a record or a draft. A record that has a draft opens as it was left. */
export function EditRecord({
  route,
}: NativeStackScreenProps<RootRoutes, 'EditRecord'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const [{ initial, isSaved }] = useState(() => {
    const { records, drafts } = useLogbook.getState();
    const record = records.get(id);
    return {
      initial: drafts.get(id)?.form ?? (record && formOf(record)),
      isSaved: record !== undefined,
    };
  });
  return initial ? (
    <EditorForm
      id={id}
      initial={initial}
      title={t(isSaved ? 'editor.editTitle' : 'editor.newTitle')}
    />
  ) : (
    <MissingRecord />
  );
}
