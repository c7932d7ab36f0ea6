import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { draftFor } from '@/rules/records/drafts';
import { useLogbook } from '@/stores/logbook';

import { confirmDiscardDraft } from './Drafts';

/** Says on a record's or plan's page that a draft of it, or of its game, is waiting. */
export function DraftNotice({ id }: { id: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draftId = useLogbook(logbook => draftFor(id, logbook)?.id);
  if (!draftId) {
    return null;
  }
  return (
    <Notice message={t(`editor.drafts.${draftId === id ? 'waits' : 'ofGame'}`)}>
      <Button
        compact
        kind="quiet"
        label={t('editor.continueDraft')}
        onPress={() => navigation.navigate('EditRecord', { id: draftId })}
      />
      <Button
        compact
        kind="text"
        label={t('editor.drafts.discard')}
        onPress={() => confirmDiscardDraft(draftId)}
      />
    </Notice>
  );
}
