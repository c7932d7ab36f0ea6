import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef } from 'react';

import { useProgress } from '@/hooks/useProgress';
import type { Camera } from '@/rules/map/mapCamera';
import { clusterArenas } from '@/rules/map/mapLayout';
import { answerTap } from '@/rules/map/mapTaps';
import type { Size } from '@/utils/geometry';

/** Until a zoom has settled, a tap would land on whatever is passing under the finger. */
const SETTLE_MS = 400;

export type MapProps = { onList: (arenaIds: string[]) => void };

type View = MapProps & {
  zoom: number;
  size: Size;
  moveTo: (camera: Camera) => void;
};

/** What both maps draw at a zoom, and what they do with the arenas under a tap. */
export function useArenaMap({ zoom, size, moveTo, onList }: View) {
  const navigation = useNavigation();
  const { arenas, visited } = useProgress();
  const clustered = useMemo(
    () => clusterArenas(arenas, visited),
    [arenas, visited],
  );
  const layout = clustered.layoutAt(zoom);
  const lastZoom = useRef({ to: 0, inARow: 0, at: -Infinity });

  function choose(arenaIds: string[]) {
    const { to, inARow, at } = lastZoom.current;
    const now = performance.now();
    if (now - at < SETTLE_MS) {
      return;
    }
    const zoomsInARow = to === layout.zoom ? inARow : 0;
    const answer = answerTap(clustered, arenaIds, { zoom, size, zoomsInARow });
    switch (answer?.kind) {
      case 'open':
        return navigation.navigate('ArenaDetail', { id: answer.id });
      case 'list':
        return onList(arenaIds);
      case 'zoom':
        lastZoom.current = {
          to: answer.zoom,
          inARow: zoomsInARow + 1,
          at: now,
        };
        return moveTo(answer.camera);
    }
  }

  return { pins: clustered.pins, layout, choose };
}
