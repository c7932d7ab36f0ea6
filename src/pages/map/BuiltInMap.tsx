import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MapFrame } from '@/components/map/MapFrame';
import { OnMap, OutlineMap } from '@/components/map/OutlineMap';
import { useMapCamera } from '@/components/map/useMapCamera';
import { Text } from '@/components/ui/Text';
import { useNames } from '@/hooks/useNames';
import { zoomAt } from '@/rules/map/japanMap';
import { landmarksOf, placeLabels, squareBox } from '@/rules/map/mapLabels';
import { arenasAt, MARKER_SIZE, STACK_SIZE } from '@/rules/map/mapLayout';
import { palette } from '@/style/palette';
import { radius } from '@/style/tokens';
import type { Size } from '@/utils/geometry';

import { useArenaMap, type MapProps } from './useArenaMap';
import { VisitedMarker } from './VisitedMarker';

export function BuiltInMap({ onList }: MapProps) {
  return (
    <MapFrame testID="outline-map">
      {size => <Arenas size={size} onList={onList} />}
    </MapFrame>
  );
}

function Arenas({ size, onList }: MapProps & { size: Size }) {
  const { t } = useTranslation();
  const names = useNames();
  const view = useMapCamera(size);
  const { pins, layout, choose } = useArenaMap({
    zoom: zoomAt(view.camera.scale),
    size,
    moveTo: camera => view.glideTo(() => camera),
    onList,
  });
  const labels = useMemo(
    () => placeLabels(landmarksOf(layout, names.arena), layout.zoom),
    [layout, names],
  );
  return (
    <OutlineMap
      view={view}
      description={t('map.picture')}
      dots={layout.dots}
      labels={labels}
      zoomTowards={pins}
      onPress={point => choose(arenasAt(layout, point))}>
      {layout.stacks.map(stack => (
        <OnMap
          key={stack.id}
          aria-hidden
          view={view}
          point={stack}
          box={squareBox(STACK_SIZE)}
          style={styles.stack}>
          <Text variant="figure" allowFontScaling={false} style={styles.count}>
            +{stack.arenaIds.length}
          </Text>
        </OnMap>
      ))}
      {layout.markers.map(marker => (
        <OnMap
          key={marker.id}
          tappable
          view={view}
          point={marker}
          box={squareBox(MARKER_SIZE)}>
          <VisitedMarker
            marker={marker}
            onPress={() => view.justDragged() || choose(marker.arenaIds)}
          />
        </OnMap>
      ))}
    </OutlineMap>
  );
}

const styles = StyleSheet.create({
  stack: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.dot,
    backgroundColor: palette.mist,
  },
  count: { fontSize: 12, lineHeight: 14, color: palette.muted },
});
