import {
  Camera,
  CircleLayer,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
  SymbolLayer,
  type CircleLayerStyle,
  type SymbolLayerStyle,
} from '@rnmapbox/maps';
import {
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet } from 'react-native';

import { JAPAN_BOUNDS } from '@/rules/map/mapCamera';
import { LABEL_TYPE, LABELS_FROM_ZOOM } from '@/rules/map/mapLabels';
import { DOT_SIZE, STACK_SIZE } from '@/rules/map/mapLayout';
import { palette } from '@/style/palette';
import type { Language } from '@/type/settings';
import type { Position } from '@/utils/geo';

export type MapboxCamera = { moveTo: (centre: Position, zoom: number) => void };

type Props = {
  ref: Ref<MapboxCamera>;
  language: Language;
  dots: Position[];
  stacks: (Position & { text: string })[];
  /** `size` is that of the thing named, in screen points. */
  labels: (Position & { text: string; size: number })[];
  markers: (Position & { id: string; view: ReactElement })[];
  onPress: (position: Position) => void;
  onZoom: (zoom: number) => void;
  onLoaded: () => void;
};

// A classic style: the Standard one ignores `localizeLabels`.
const STYLE_URL = 'mapbox://styles/mapbox/light-v11';

const coordinateOf = ({ lat, lon }: Position): [number, number] => [lon, lat];

const shapeOf = (places: Position[]): GeoJSON.FeatureCollection => ({
  type: 'FeatureCollection',
  features: places.map(place => ({
    type: 'Feature',
    properties: place,
    geometry: { type: 'Point', coordinates: coordinateOf(place) },
  })),
});

const OPENING_VIEW = {
  bounds: {
    sw: coordinateOf(JAPAN_BOUNDS.southWest),
    ne: coordinateOf(JAPAN_BOUNDS.northEast),
  },
};

const DOT: CircleLayerStyle = {
  circleRadius: DOT_SIZE / 2,
  circleColor: palette.dot,
  circleStrokeWidth: 1,
  circleStrokeColor: palette.white,
};

const STACK: CircleLayerStyle = {
  circleRadius: STACK_SIZE / 2 - 1,
  circleColor: palette.mist,
  circleStrokeWidth: 1,
  circleStrokeColor: palette.dot,
};

const TEXT: SymbolLayerStyle = {
  textField: ['get', 'text'],
  textSize: LABEL_TYPE.fontSize,
  textColor: palette.ink,
};

const STACK_COUNT: SymbolLayerStyle = { ...TEXT, textAllowOverlap: true };

const LABEL: SymbolLayerStyle = {
  ...TEXT,
  textHaloColor: palette.white,
  textHaloWidth: 1,
  textVariableAnchor: ['top', 'bottom', 'left', 'right'],
  // In ems.
  textRadialOffset: ['/', ['get', 'size'], 2 * LABEL_TYPE.fontSize],
};

export async function configure(token: string): Promise<void> {
  // On Android the second call builds a map of its own, and a map without a token crashes.
  await setAccessToken(token);
  setTelemetryEnabled(false);
}

/** Importing this file loads Mapbox, so only `startMapbox` may. */
export function MapboxView({
  ref,
  language,
  dots,
  stacks,
  labels,
  markers,
  onPress,
  onZoom,
  onLoaded,
}: Props) {
  const camera = useRef<Camera>(null);
  useImperativeHandle(ref, () => ({
    moveTo: (centre, zoomLevel) =>
      camera.current?.setCamera({
        centerCoordinate: coordinateOf(centre),
        zoomLevel,
        animationMode: 'easeTo',
        animationDuration: 300,
      }),
  }));

  // The logo and the attribution button stay: Mapbox's terms require both.
  return (
    <MapView
      testID="mapbox"
      style={StyleSheet.absoluteFill}
      styleURL={STYLE_URL}
      projection="mercator"
      localizeLabels={{ locale: language }}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      onPress={({ geometry }) => {
        const [lon = 0, lat = 0] = geometry.coordinates;
        onPress({ lat, lon });
      }}
      onCameraChanged={({ properties }) => onZoom(properties.zoom)}
      onDidFinishLoadingMap={onLoaded}>
      <Camera ref={camera} defaultSettings={OPENING_VIEW} />
      <ShapeSource id="arena-dots" shape={shapeOf(dots)}>
        <CircleLayer id="arena-dot" style={DOT} />
      </ShapeSource>
      <ShapeSource id="arena-stacks" shape={shapeOf(stacks)}>
        <CircleLayer id="arena-stack" style={STACK} />
        <SymbolLayer id="arena-stack-count" style={STACK_COUNT} />
      </ShapeSource>
      <ShapeSource id="arena-labels" shape={shapeOf(labels)}>
        <SymbolLayer
          id="arena-label"
          minZoomLevel={LABELS_FROM_ZOOM}
          style={LABEL}
        />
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
