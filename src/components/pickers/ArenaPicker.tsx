import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { seasonOf } from '@contract/season';

import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { useLanguage } from '@/hooks/useLanguage';
import { useNames } from '@/hooks/useNames';
import { placeOf } from '@/rules/content/prefectures';
import { recordsByArena } from '@/rules/records/records';
import { usualArenaIds } from '@/rules/schedule/games';
import type { Named } from '@/rules/search/search';
import { searchArenas } from '@/rules/search/searchByName';
import { useContent } from '@/stores/content';
import { useLogbook } from '@/stores/logbook';
import { todayInJapan } from '@/utils/dates';

import { NearestNote } from './NearestNote';
import { PickerHeading, PickerSheet } from './PickerSheet';
import { TypedNameRow } from './TypedNameRow';

type Props = {
  title: string;
  /** That club's usual arenas around that day come first. */
  homeTeamId: string | null;
  day: string | null;
  /** For a filter: a first row that chooses no arena. Only published arenas are then offered. */
  none?: { label: string; onPick: () => void };
  onPick: (arenaId: string) => void;
  onClose: () => void;
};

export function ArenaPicker({
  title,
  homeTeamId,
  day,
  none,
  onPick,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const names = useNames();
  const language = useLanguage();
  const catalog = useContent(state => state.catalog);
  const records = useLogbook(logbook => logbook.records);
  const [query, setQuery] = useState('');

  const acceptsTyped = !none;
  const groups = useMemo(() => {
    const usual = homeTeamId
      ? usualArenaIds(catalog, homeTeamId, seasonOf(day ?? todayInJapan()))
      : [];
    const listed = new Set<string>();
    const group = (heading: string, ids: Iterable<string>) => ({
      heading,
      arenas: [...ids]
        .filter(id => acceptsTyped || catalog.arenas.has(id))
        .filter(id => !listed.has(id) && listed.add(id))
        .map(names.directory.arena),
    });
    const team = homeTeamId && names.team(homeTeamId, day).short;
    return [
      group(t('pickers.usualArenas', { team }), usual),
      group(t('pickers.visitedArenas'), recordsByArena(records).keys()),
      group(t('pickers.allArenas'), catalog.arenas.keys()),
    ].filter(({ arenas }) => arenas.length > 0);
  }, [catalog, records, homeTeamId, day, acceptsTyped, names, t]);

  const { items: found, nearest } = searchArenas(
    groups.flatMap(group => group.arenas),
    query,
    catalog,
  );
  const rows: (string | Named)[] = query.trim()
    ? found
    : groups.flatMap(({ heading, arenas }) => [heading, ...arenas]);

  const typedName = acceptsTyped ? (
    <TypedNameRow query={query} found={found} onPick={onPick} />
  ) : null;

  return (
    <PickerSheet
      title={title}
      searchLabel={t(
        acceptsTyped ? 'pickers.searchArenas' : 'schedule.arenaFilter.search',
      )}
      query={query}
      onQueryChange={setQuery}
      onClose={onClose}>
      <List
        data={rows}
        keyExtractor={row => (typeof row === 'string' ? row : row.id)}
        getItemType={row => typeof row}
        ListEmptyComponent={
          acceptsTyped && query ? null : (
            <PickerHeading>
              {t(
                acceptsTyped
                  ? 'pickers.typeAName'
                  : 'schedule.arenaFilter.none',
              )}
            </PickerHeading>
          )
        }
        ListHeaderComponent={
          <>
            {none && !query && (
              <ListRow
                label={none.label}
                trailing={null}
                onPress={none.onPick}
              />
            )}
            {nearest.length > 0 && typedName}
            <NearestNote names={nearest} />
          </>
        }
        ListFooterComponent={nearest.length === 0 ? typedName : null}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <PickerHeading>{item}</PickerHeading>
          ) : (
            <ListRow
              testID={`arena-option-${item.id}`}
              label={names.arena(item.id)}
              detail={placeOf(item, language)}
              trailing={null}
              onPress={() => onPick(item.id)}
            />
          )
        }
      />
    </PickerSheet>
  );
}
