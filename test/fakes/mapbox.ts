import { isIos, phonePart } from './state';

const state = phonePart('mapbox', () => ({
  /** What the app has done to the library, in order. */
  calls: [] as string[],
  hasToken: false,
  tilesArrive: true,
  zoom: 3.5,
  map: null,
  shapes: {},
}));

function buildNativeMap() {
  if (!state.hasToken) {
    throw new Error('Native crash: a Mapbox map needs an access token.');
  }
}

/** @rnmapbox/maps, as its JavaScript, Kotlin and Swift sources describe it. */
export function load() {
  const React = require('react');
  const { View } = require('react-native');
  state.calls.push('load');
  state.hasToken = false;

  function MapView({ children, ...props }) {
    buildNativeMap();
    state.map = props;
    const first = React.useRef(props);
    React.useEffect(() => {
      state.calls.push('map');
      // iOS reports even one lost tile of a map that loads; Android reports nothing at all.
      if (isIos) {
        first.current.onMapLoadingError?.();
      }
      if (state.tilesArrive) {
        first.current.onDidFinishLoadingMap?.();
      }
    }, []);
    return React.createElement(View, props, children);
  }

  function Camera({ ref }) {
    React.useImperativeHandle(ref, () => ({
      setCamera({ centerCoordinate: center, zoomLevel }) {
        // An animation reports each frame, and can end a rounding error short.
        for (const zoom of [(state.zoom + zoomLevel) / 2, zoomLevel - 1e-9]) {
          state.zoom = zoom;
          state.map.onCameraChanged({ properties: { center, zoom } });
        }
      },
    }));
    return null;
  }

  return {
    MapView,
    Camera,
    CircleLayer: () => null,
    SymbolLayer: () => null,
    ShapeSource({ id, shape }) {
      state.shapes[id] = shape;
      return null;
    },
    MarkerView: props =>
      React.createElement(View, { ...props, testID: 'mapbox-marker' }),
    async setAccessToken(token: string) {
      await new Promise(resolve => setImmediate(resolve));
      state.hasToken = true;
      state.calls.push(`token ${token}`);
      return token;
    },
    setTelemetryEnabled(enabled: boolean) {
      if (!isIos) {
        buildNativeMap();
      }
      state.calls.push(`telemetry ${enabled}`);
    },
  };
}

export const mapbox = {
  get calls() {
    return state.calls;
  },
  get zoom() {
    return state.zoom;
  },
  /** `[lon, lat]` of each dot. */
  get dots() {
    return state.shapes['arena-dots'].features.map(
      dot => dot.geometry.coordinates,
    );
  },
  setTilesArrive(arrive: boolean) {
    state.tilesArrive = arrive;
  },
  /** A tap outside any marker. */
  tap({ lat, lon }) {
    state.map.onPress({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lon, lat] },
    });
  },
};
