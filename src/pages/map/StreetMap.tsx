import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { MapFrame } from '@/components/map/MapFrame';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { MapboxCamera, MapboxView } from '@/device/map/mapbox';
import { useLanguage } from '@/hooks/useLanguage';
import { useNames } from '@/hooks/useNames';
import { pointOnMap, positionAt, zoomAt } from '@/rules/map/japanMap';
import { wholeJapan } from '@/rules/map/mapCamera';
import { landmarksOf } from '@/rules/map/mapLabels';
import { arenasAt, layoutZoom } from '@/rules/map/mapLayout';
import { palette } from '@/style/palette';
import { space } from '@/style/tokens';
import type { Size } from '@/utils/geometry';
import { logError } from '@/utils/logger';

import { BuiltInMap } from './BuiltInMap';
import { useArenaMap, type MapProps } from './useArenaMap';
import { VisitedMarker } from './VisitedMarker';

/** Android never reports a map that fails to load, so only a timer can tell. */
const PATIENCE_MS = 6000;

type Props = MapProps & { start: () => Promise<MapboxView> };

/** Mapbox's map, or the built-in one when that does not load. */
export function StreetMap({ start, onList }: Props) {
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
    start().then(
      started => setMapbox({ View: started }),
      error => {
        logError('map.start', error);
        giveUp();
      },
    );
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
        <BuiltInMap onList={onList} />
      </>
    );
  }
  return (
    <>
      {mapbox && (
        <MapFrame testID="street-map">
          {size => (
            <Arenas
              Streets={mapbox.View}
              size={size}
              onList={onList}
              onLoaded={() => setStatus('loaded')}
            />
          )}
        </MapFrame>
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

type ArenasProps = MapProps & {
  Streets: MapboxView;
  size: Size;
  onLoaded: () => void;
};

function Arenas({ Streets, size, onList, onLoaded }: ArenasProps) {
  const language = useLanguage();
  const names = useNames();
  const camera = useRef<MapboxCamera>(null);
  const [zoom, setZoom] = useState(zoomAt(wholeJapan(size).scale));
  const { layout, choose } = useArenaMap({
    zoom,
    size,
    moveTo: to => camera.current?.moveTo(positionAt(to), zoomAt(to.scale)),
    onList,
  });
  return (
    <Streets
      ref={camera}
      language={language}
      dots={layout.dots.map(positionAt)}
      stacks={layout.stacks.map(stack => ({
        ...positionAt(stack),
        text: `+${stack.arenaIds.length}`,
      }))}
      labels={landmarksOf(layout, names.arena).map(landmark => ({
        ...positionAt(landmark),
        text: landmark.names.join('\n'),
        size: landmark.size,
      }))}
      markers={layout.markers.map(marker => ({
        ...positionAt(marker),
        id: marker.id,
        view: (
          <VisitedMarker
            marker={marker}
            onPress={() => choose(marker.arenaIds)}
          />
        ),
      }))}
      onPress={position => choose(arenasAt(layout, pointOnMap(position)))}
      // Mapbox reports every frame; rounding renders only when the layout changes.
      onZoom={reached => setZoom(layoutZoom(reached))}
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
