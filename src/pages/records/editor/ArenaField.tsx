import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArenaPicker } from '@/components/pickers/ArenaPicker';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { useNames } from '@/hooks/useNames';
import { withArena } from '@/rules/records/recordForm';
import { usualArenaIds } from '@/rules/schedule/games';
import { arenaOfPhotos } from '@/rules/schedule/rankGames';
import { useContent } from '@/stores/content';
import { parseDay } from '@/utils/dates';

import { Field, type GameFieldProps } from './Field';

const SHOWN_ARENAS = 3;

export function ArenaField(props: GameFieldProps) {
  const { form, errors } = props;
  const { name, label, placeholder, open, picker } = useArenaChoice(props);
  const listedId = useContent(
    ({ catalog }) => catalog.games.get(form.scheduleGameId ?? '')?.arenaId,
  );
  return (
    <Field
      name="arenaId"
      label={label}
      source={!!form.arenaId && listedId === form.arenaId && 'schedule'}
      error={errors.arenaId}>
      <Select
        testID="field-arena"
        label={label}
        value={name}
        placeholder={placeholder}
        invalid={!!errors.arenaId}
        onPress={open}
      />
      <UsualArenas {...props} />
      {picker}
    </Field>
  );
}

/** The form's arena, and the picker that `open` shows. */
export function useArenaChoice({ form, change }: GameFieldProps) {
  const { t } = useTranslation();
  const names = useNames();
  const [picking, setPicking] = useState(false);
  const day = parseDay(form.gameDate);
  return {
    name: form.arenaId && names.arena(form.arenaId, day),
    label: t('editor.arena'),
    placeholder: t('editor.chooseArena'),
    open: () => setPicking(true),
    picker: picking && (
      <ArenaPicker
        title={t('editor.arena')}
        homeTeamId={form.homeTeamId}
        day={day}
        onPick={id => {
          change(current => withArena(current, id));
          setPicking(false);
        }}
        onClose={() => setPicking(false)}
      />
    ),
  };
}

/** Asks where a game with no listed arena was, offering where its photo was taken and then its club's usual ones. */
export function UsualArenas({ form, change }: GameFieldProps) {
  const { t } = useTranslation();
  const names = useNames();
  const catalog = useContent(state => state.catalog);
  const game = catalog.games.get(form.scheduleGameId ?? '');
  if (!game || form.arenaId) {
    return null;
  }
  const photographed = arenaOfPhotos(game, form.photos, catalog);
  const usual = usualArenaIds(catalog, game.homeTeamId, game.season);
  const offered = new Set(photographed ? [photographed.id, ...usual] : usual);
  return (
    <View>
      <Text variant="secondary">{t('editor.whichArena')}</Text>
      <ChipRow>
        {[...offered].slice(0, SHOWN_ARENAS).map(id => (
          <Chip
            key={id}
            label={names.arena(id, game.date)}
            onPress={() => change(current => withArena(current, id))}
          />
        ))}
      </ChipRow>
    </View>
  );
}
