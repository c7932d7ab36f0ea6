import {
  Camera,
  CircleLayer,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
} from '@rnmapbox/maps';
import { useMemo, useRef, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { JAPAN_BOUNDS } from '@/rules/map/mapCamera';
import { palette } from '@/style/palette';
import type { Language } from '@/type/settings';
import { haversineKm, type Position } from '@/utils/geo';

type Place = Position & { id: string };

type Props = {
  language: Language;
  dots: Place[];

  markers: (Place & { view: ReactElement })[];
  onPressDot: (id: string) => void;
  onLoaded: () => void;
};

type DotPress = Parameters<
  NonNullable<ComponentProps<typeof ShapeSource>['onPress']>
>[0];

// A classic style: the Standard one ignores `localizeLabels`.
const STYLE_URL = 'mapbox://styles/mapbox/light-v11';
/** Neighbouring buildings are a finger apart here. */
const STREET_ZOOM = 15;
const ZOOM_INTO_CROWD = 2;

const coordinateOf = ({ lat, lon }: Position): [number, number] => [lon, lat];

const OPENING_VIEW = {
  bounds: {
    sw: coordinateOf(JAPAN_BOUNDS.southWest),
    ne: coordinateOf(JAPAN_BOUNDS.northEast),
  },
};

const DOT = {
  circleRadius: 5,
  circleColor: palette.dot,
  circleStrokeWidth: 1.5,
  circleStrokeColor: palette.white,
};

export async function configure(token: string): Promise<void> {
  // On Android the second call builds a map of its own, and a map without a token crashes.
  await setAccessToken(token);
  setTelemetryEnabled(false);
}

/** Importing this file loads Mapbox, so only `startMapbox` may. */
export function MapboxView({
  language,
  dots,
  markers,
  onPressDot,
  onLoaded,
}: Props) {
  const map = useRef<MapView>(null);
  const camera = useRef<Camera>(null);
  const shape = useMemo(
    (): GeoJSON.FeatureCollection => ({
      type: 'FeatureCollection',
      features: dots.map(dot => ({
        type: 'Feature',
        properties: { arenaId: dot.id },
        geometry: { type: 'Point', coordinates: coordinateOf(dot) },
      })),
    }),
    [dots],
  );

  // `features` holds every dot under the finger, in no useful order.
  async function pressDots({ features, coordinates }: DotPress) {
    const finger = { lat: coordinates.latitude, lon: coordinates.longitude };
    const [nearest, next] = dots
      .filter(({ id }) => features.some(hit => hit.properties?.arenaId === id))
      .sort(
        (first, second) =>
          haversineKm(finger, first) - haversineKm(finger, second),
      );
    if (!nearest) {
      return;
    }
    const zoom = next && (await map.current?.getZoom());
    if (zoom === undefined || zoom >= STREET_ZOOM) {
      onPressDot(nearest.id);
    } else {
      camera.current?.setCamera({
        centerCoordinate: coordinateOf(nearest),
        zoomLevel: zoom + ZOOM_INTO_CROWD,
        animationDuration: 300,
      });
    }
  }

  // The logo and the attribution button stay: Mapbox's terms require both.
  return (
    <MapView
      ref={map}
      testID="mapbox"
      style={StyleSheet.absoluteFill}
      styleURL={STYLE_URL}
      projection="mercator"
      localizeLabels={{ locale: language }}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      onDidFinishLoadingMap={onLoaded}>
      <Camera ref={camera} defaultSettings={OPENING_VIEW} />
      <ShapeSource id="arenas" shape={shape} onPress={pressDots}>
        <CircleLayer id="arena-dots" style={DOT} />
      </ShapeSource>
      {markers.map(marker => (
        <MarkerView
          key={marker.id}
          allowOverlap
          coordinate={coordinateOf(marker)}>
          {marker.view}
        </MarkerView>
      ))}
    </MapView>
  );
}
