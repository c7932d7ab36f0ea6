import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ArenaPicker } from '@/components/pickers/ArenaPicker';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { useNames } from '@/hooks/useNames';
import { withArena } from '@/rules/records/recordForm';
import { usualArenaIds } from '@/rules/schedule/games';
import { useContent } from '@/stores/content';
import { parseDay } from '@/utils/dates';

import { Field } from './Field';
import type { FieldProps } from './fieldProps';

const SHOWN_ARENAS = 3;

export function ArenaField({ form, change, errors, ref }: FieldProps) {
  const { t } = useTranslation();
  const names = useNames();
  const catalog = useContent(state => state.catalog);
  const [picking, setPicking] = useState(false);
  const game = catalog.games.get(form.scheduleGameId ?? '');
  const pick = (arenaId: string) => {
    change(current => withArena(current, arenaId));
    setPicking(false);
  };

  return (
    <Field
      ref={ref}
      label={t('editor.arena')}
      source={!!form.arenaId && game?.arenaId === form.arenaId && 'schedule'}
      error={errors.arenaId}>
      <Select
        testID="field-arena"
        label={t('editor.arena')}
        value={form.arenaId && names.arena(form.arenaId)}
        placeholder={t('editor.chooseArena')}
        invalid={!!errors.arenaId}
        onPress={() => setPicking(true)}
      />
      {game && !form.arenaId && (
        <>
          <Text variant="secondary">{t('editor.whichArena')}</Text>
          <ChipRow>
            {usualArenaIds(catalog, game.homeTeamId, game.season)
              .slice(0, SHOWN_ARENAS)
              .map(id => (
                <Chip
                  key={id}
                  label={names.arena(id)}
                  onPress={() => pick(id)}
                />
              ))}
          </ChipRow>
        </>
      )}
      {picking && (
        <ArenaPicker
          title={t('editor.arena')}
          homeTeamId={form.homeTeamId}
          day={parseDay(form.gameDate)}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
