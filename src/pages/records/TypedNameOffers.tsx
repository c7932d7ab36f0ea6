import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ArenaPicker } from '@/components/pickers/ArenaPicker';
import { TeamPicker } from '@/components/pickers/TeamPicker';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { isLocalId, localName } from '@/rules/content/directory';
import { relinkTypedName } from '@/stores/records';
import { trySave } from '@/stores/reportFailure';
import { showToast } from '@/stores/toast';
import type { GameRecord } from '@/type/logbook';

const NAMING_FIELDS = ['arenaId', 'homeTeamId', 'awayTeamId'] as const;

type NamingField = (typeof NAMING_FIELDS)[number];

/** Offers to link an arena or team that the fan typed to a published one, in every record that names it. */
export function TypedNameOffers({ record }: { record: GameRecord }) {
  const { t } = useTranslation();
  const [linking, setLinking] = useState<NamingField | null>(null);
  const typed = NAMING_FIELDS.filter(field => isLocalId(record[field]));
  const labelOf = (field: NamingField) =>
    t('records.typedNames.link', { name: localName(record[field]) });

  const pickerFor = (field: NamingField) => ({
    title: labelOf(field),
    day: record.gameDate,
    onClose: () => setLinking(null),
    onPick: async (id: string) => {
      setLinking(null);
      const kind = field === 'arenaId' ? 'arena' : 'team';
      const opponent = field === 'homeTeamId' ? 'awayTeamId' : 'homeTeamId';
      if (kind === 'team' && id === record[opponent]) {
        showToast('error', t('editor.errors.sameTeams'));
      } else if (
        await trySave(
          relinkTypedName(kind, record[field], id),
          'records.linkName',
        )
      ) {
        showToast('success', t('records.typedNames.done'));
      }
    },
  });

  return typed.length === 0 ? null : (
    <Notice message={t('records.typedNames.message')}>
      {typed.map(field => (
        <Button
          key={field}
          compact
          kind="outline"
          label={labelOf(field)}
          onPress={() => setLinking(field)}
        />
      ))}
      {linking === 'arenaId' && (
        <ArenaPicker homeTeamId={record.homeTeamId} {...pickerFor(linking)} />
      )}
      {linking && linking !== 'arenaId' && (
        <TeamPicker selectedId={null} {...pickerFor(linking)} />
      )}
    </Notice>
  );
}
