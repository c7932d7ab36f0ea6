import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Game } from '@contract/content';

import { ArenaPicker } from '@/components/pickers/ArenaPicker';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useGameText } from '@/hooks/useGameText';
import { useNames } from '@/hooks/useNames';
import type { BatchPlan } from '@/rules/records/recordMany';
import { space } from '@/style/tokens';
import { groupBy } from '@/utils/collections';

import type { Selection } from './useSelection';

type Props = { plan: BatchPlan; selection: Selection };

/** Asks where the selected games that list no arena were played: for all, for a club's home games, or for each. */
export function MissingArenas({ plan, selection }: Props) {
  const { t } = useTranslation();
  const names = useNames();
  const dates = useDateFormat();
  const words = useGameText();
  const [choosingFor, setChoosingFor] = useState<Game[]>([]);
  const [example] = choosingFor;
  const games = plan.needArena;
  const byHost = [...groupBy(games, game => game.homeTeamId)];
  const answered = games.filter(game => selection.arenas.has(game.id));
  const count = plan.ready.length + answered.length;

  const forGroup = (group: Game[], label: string) =>
    group.length > 1 && (
      <Button
        key={label}
        kind="outline"
        label={label}
        onPress={() => setChoosingFor(group)}
      />
    );

  return (
    <Sheet
      testID="missing-arenas"
      title={t('schedule.arenas.title')}
      onClose={selection.stopAsking}
      footer={
        <Button
          label={
            count > 0
              ? t('schedule.select.record', { count })
              : t('schedule.arenas.choose')
          }
          disabled={count === 0}
          onPress={selection.write}
          style={styles.record}
        />
      }>
      <ScrollView keyboardShouldPersistTaps="handled">
        <View style={styles.top}>
          <Text variant="secondary">
            {t('schedule.arenas.message', { count: games.length })}
          </Text>
          {forGroup(
            games,
            t('schedule.arenas.forAll', { total: games.length }),
          )}
          {byHost.length > 1 &&
            byHost.map(([hostId, hosted]) =>
              forGroup(
                hosted,
                t('schedule.arenas.forHost', {
                  team: names.team(hostId, hosted[0]?.date).short,
                  total: hosted.length,
                }),
              ),
            )}
        </View>
        {games.map(game => {
          const arenaId = selection.arenas.get(game.id);
          return (
            <ListRow
              key={game.id}
              testID={`arena-for-${game.id}`}
              label={
                arenaId
                  ? names.arena(arenaId, game.date)
                  : t('schedule.arenas.choose')
              }
              detail={`${dates.short(game.date)}\n${words.ofGame(game)}`}
              onPress={() => setChoosingFor([game])}
            />
          );
        })}
      </ScrollView>
      {example && (
        <ArenaPicker
          title={t('schedule.arenas.choose')}
          homeTeamId={example.homeTeamId}
          day={example.date}
          onPick={arenaId => {
            selection.answer(
              choosingFor.map(game => game.id),
              arenaId,
            );
            setChoosingFor([]);
          }}
          onClose={() => setChoosingFor([])}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm, padding: space.lg },
  record: { flex: 1 },
});
