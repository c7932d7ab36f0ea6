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
import { openForm } from '@/rules/records/drafts';
import { planOfGame } from '@/rules/records/plans';
import { BLANK_FORM, withGame } from '@/rules/records/recordForm';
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

/** A planned game opens as its plan, with whatever was typed in it. */
function NewRecordForm({ gameId }: { gameId?: string }) {
  const { t } = useTranslation();
  const [{ id, form, plan }] = useState(() => {
    const game = useContent.getState().catalog.games.get(gameId ?? '');
    const { favouriteTeamId } = useSettings.getState();
    return {
      id: newId(),
      form: game ? withGame(BLANK_FORM, game, favouriteTeamId) : BLANK_FORM,
      plan: game && planOfGame(useLogbook.getState().plans, game),
    };
  });
  if (plan) {
    return <StoredForm id={plan.id} />;
  }
  return (
    <EditorForm
      id={id}
      form={form}
      notice={
        gameId && form === BLANK_FORM ? (
          <Notice message={t('editor.gameGone')} />
        ) : (
          <DraftOffer ownId={id} gameId={gameId} />
        )
      }
    />
  );
}

/** Offers a new record that was left unsaved (any one, or the one for this game) until this form is a draft too. */
function DraftOffer({ ownId, gameId }: { ownId: string; gameId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useLogbook(
    ({ drafts, records, plans }) =>
      !drafts.has(ownId) &&
      !records.has(ownId) &&
      [...drafts.values()].findLast(
        ({ id, origin, form }) =>
          !records.has(id) &&
          !plans.has(id) &&
          (gameId ? form.scheduleGameId === gameId : origin === 'editor'),
      ),
  );
  return draft ? (
    <Notice message={t('editor.draftWaiting')}>
      <Button
        compact
        kind="quiet"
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

export function EditRecord({
  route,
}: NativeStackScreenProps<RootRoutes, 'EditRecord'>) {
  return <StoredForm key={route.params.id} id={route.params.id} />;
}

/** Opens a record, a plan or a draft. */
function StoredForm({ id }: { id: string }) {
  const [opened] = useState(() =>
    openForm(id, useLogbook.getState(), useContent.getState().catalog),
  );
  return opened ? <EditorForm id={id} {...opened} /> : <MissingRecord />;
}
