import { isIos, phonePart } from './state';

const HITBOX = 44;
/** The world's width in points at zoom 0. */
const WORLD = 512;

const state = phonePart('mapbox', () => ({
  /** What the app has done to the library, in order. */
  calls: [] as string[],
  hasToken: false,
  tilesArrive: true,
  zoom: 3.5,
  source: null,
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

  function MapView({ ref, children, ...props }) {
    buildNativeMap();
    React.useImperativeHandle(ref, () => ({ getZoom: async () => state.zoom }));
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
      setCamera: ({ zoomLevel }) => (state.zoom = zoomLevel),
    }));
    return null;
  }

  return {
    MapView,
    Camera,
    CircleLayer: () => null,
    ShapeSource(props) {
      state.source = props;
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
    return state.source.shape.features.map(dot => dot.geometry.coordinates);
  },
  setTilesArrive(arrive: boolean) {
    state.tilesArrive = arrive;
  },
  /** Reports every dot in the hitbox, in the source's order. */
  async tap({ lat, lon }) {
    const reach = (HITBOX / 2) * (360 / (WORLD * 2 ** state.zoom));
    const features = state.source.shape.features.filter(
      ({ geometry: { coordinates } }) =>
        Math.abs(coordinates[0] - lon) <= reach &&
        Math.abs(coordinates[1] - lat) <=
          reach * Math.cos((lat * Math.PI) / 180),
    );
    if (features.length > 0) {
      await state.source.onPress({
        features,
        coordinates: { latitude: lat, longitude: lon },
      });
    }
  },
};
