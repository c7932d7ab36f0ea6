import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { MapboxView } from '@/device/map/mapbox';
import { useLanguage } from '@/hooks/useLanguage';
import { palette } from '@/style/palette';
import { space } from '@/style/tokens';

import { OutlineMap } from './OutlineMap';
import { useMapArenas } from './useMapArenas';
import { VisitedMarker } from './VisitedMarker';

/** Android never reports a map that fails to load, so only a timer can tell. */
const PATIENCE_MS = 6000;

type Props = { start: () => Promise<MapboxView> };

/** Mapbox's map, or the built-in one when that does not load. */
export function StreetMap({ start }: Props) {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const [mapbox, setMapbox] = useState<{ View: MapboxView }>();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );

  // A map on a covered screen does not draw, so its time does not run.
  useEffect(() => {
    if (status !== 'loading' || !focused) {
      return;
    }
    const giveUp = () => setStatus('failed');
    start().then(started => setMapbox({ View: started }), giveUp);
    const timer = setTimeout(giveUp, PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [start, status, focused]);

  if (status === 'failed') {
    return (
      <>
        <View style={styles.failure}>
          <Text variant="caption" style={styles.words}>
            {t('map.streetsFailed')}
          </Text>
          <Button
            compact
            kind="text"
            label={t('common.retry')}
            onPress={() => setStatus('loading')}
          />
        </View>
        <OutlineMap />
      </>
    );
  }
  return (
    <>
      {mapbox && (
        <Arenas Streets={mapbox.View} onLoaded={() => setStatus('loaded')} />
      )}
      {status === 'loading' && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={palette.link}
          style={styles.loading}
        />
      )}
    </>
  );
}

type ArenasProps = { Streets: MapboxView; onLoaded: () => void };

function Arenas({ Streets, onLoaded }: ArenasProps) {
  const language = useLanguage();
  const { arenas, visits, openArena } = useMapArenas();
  const dots = useMemo(
    () => arenas.filter(arena => !visits.has(arena.id)),
    [arenas, visits],
  );
  const markers = arenas.flatMap(({ id, lat, lon }) => {
    const visit = visits.get(id);
    return visit
      ? {
          id,
          lat,
          lon,
          view: <VisitedMarker visit={visit} onPress={openArena} />,
        }
      : [];
  });
  return (
    <Streets
      language={language}
      dots={dots}
      markers={markers}
      onPressDot={openArena}
      onLoaded={onLoaded}
    />
  );
}

const styles = StyleSheet.create({
  loading: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  failure: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    backgroundColor: palette.paper,
  },
  words: { flex: 1 },
});
