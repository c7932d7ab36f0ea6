import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Game } from '@contract/content';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { StickyNote } from '@/components/ui/StickyNote';
import { Text } from '@/components/ui/Text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useGameText } from '@/hooks/useGameText';
import { useToday } from '@/hooks/useToday';
import { dayTaken, type GameFields } from '@/rules/records/recordForm';
import { recordsByArena } from '@/rules/records/records';
import { arenaOfPhotos, suggestGames } from '@/rules/schedule/rankGames';
import { useContent } from '@/stores/content';
import { useLogbook } from '@/stores/logbook';
import { useSettings } from '@/stores/settings';
import { space, TOUCH_TARGET } from '@/style/tokens';

type Props = {
  form: GameFields;
  /** With the arena that was offered for a game that lists none. */
  onPick: (game: Game, arenaId?: string) => void;
};

/** Offers the likeliest game of the form's day, or of today while it has none. It never picks for the fan. */
export function GameSuggestion({ form, onPick }: Props) {
  const { t } = useTranslation();
  const words = useGameText();
  const dates = useDateFormat();
  const today = useToday();
  const catalog = useContent(state => state.catalog);
  const visitedArenas = useLogbook(logbook => recordsByArena(logbook.records));
  const favouriteTeamId = useSettings(settings => settings.favouriteTeamId);
  const [listing, setListing] = useState(false);

  const isUndated = form.gameDate === '';
  const dated = isUndated ? { ...form, gameDate: today } : form;
  const games = suggestGames(dated, catalog, {
    favouriteTeamId,
    visitedArenas,
  });
  const [likeliest] = games;
  if (!likeliest) {
    return null;
  }
  const fromPhoto = form.photos.some(
    photo => dayTaken(photo) === likeliest.date,
  );

  const photographedAt = (game: Game) =>
    form.arenaChosen
      ? undefined
      : arenaOfPhotos(game, form.photos, catalog)?.id;
  const arenaId = photographedAt(likeliest);

  const rowOf = (game: Game, style?: ViewStyle) => (
    <View key={game.id} testID={`game-row-${game.id}`}>
      <ListRow
        testID={`suggested-${game.id}`}
        label={words.ofGame(game)}
        detail={words.whenAndWhere(game, photographedAt(game))}
        onPress={() => {
          setListing(false);
          onPick(game, photographedAt(game));
        }}
        style={style}
      />
    </View>
  );

  return (
    <StickyNote
      testID={isUndated ? 'todays-games' : 'game-suggestion'}
      tilt={-0.6}
      style={styles.note}>
      <Text variant="hand">
        {isUndated
          ? t('editor.suggest.today')
          : t(fromPhoto ? 'editor.suggest.taken' : 'editor.suggest.on', {
              day: dates.short(likeliest.date),
            })}
      </Text>
      {isUndated ? (
        rowOf(likeliest, styles.onNote)
      ) : (
        <View style={styles.row}>
          <View style={styles.game}>
            <Text variant="strong">{words.ofGame(likeliest)}</Text>
            <Text variant="secondary">
              {words.whenAndWhere(likeliest, arenaId)}
            </Text>
            {arenaId && (
              <Text variant="caption">{t('discovery.arenaFromPhoto')}</Text>
            )}
          </View>
          <Button
            kind="outline"
            label={t('editor.suggest.yes')}
            onPress={() => onPick(likeliest, arenaId)}
            style={styles.yes}
          />
        </View>
      )}
      {games.length > 1 && (
        <Button
          compact
          kind="text"
          label={t(`editor.suggest.${isUndated ? 'othersToday' : 'others'}`, {
            count: games.length - 1,
          })}
          onPress={() => setListing(true)}
          style={styles.others}
        />
      )}
      {listing && (
        <Sheet
          title={dates.long(likeliest.date)}
          onClose={() => setListing(false)}>
          <ScrollView keyboardShouldPersistTaps="handled">
            {games.map(game => rowOf(game))}
          </ScrollView>
        </Sheet>
      )}
    </StickyNote>
  );
}

const styles = StyleSheet.create({
  note: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  onNote: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 0,
    paddingVertical: 0,
    borderBottomWidth: 0,
  },
  game: { flex: 1 },
  yes: { minWidth: 64 },
  others: {
    alignSelf: 'flex-start',
    marginLeft: -space.sm,
    marginVertical: -space.sm,
  },
});
