import { mapboxToken } from '@/device/system/config';

import type * as Library from './MapboxView';

export type MapboxView = typeof Library.MapboxView;
export type MapboxCamera = Library.MapboxCamera;

const starterFor = (token: string) => async (): Promise<MapboxView> => {
  const library: typeof Library = require('./MapboxView');
  await library.configure(token);
  return library.MapboxView;
};

/** Loads and starts Mapbox, which nothing else does. Null in a build without a token. */
export const startMapbox =
  mapboxToken === null ? null : starterFor(mapboxToken);
