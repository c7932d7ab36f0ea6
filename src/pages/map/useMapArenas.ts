import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import { useProgress } from '@/hooks/useProgress';
import { visitedArenas } from '@/rules/map/visits';
import { useLogbook } from '@/stores/logbook';
import { byId } from '@/utils/collections';

/** What both maps draw, and what a tap does. */
export function useMapArenas() {
  const navigation = useNavigation();
  const { arenas } = useProgress();
  const records = useLogbook(logbook => logbook.records);
  return {
    arenas,
    visits: useMemo(() => byId(visitedArenas(records)), [records]),
    openArena: useCallback(
      (id: string) => navigation.navigate('ArenaDetail', { id }),
      [navigation],
    ),
  };
}
