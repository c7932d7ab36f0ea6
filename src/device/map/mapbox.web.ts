import type * as Phone from './mapbox';

/** The browser always draws the built-in map, and so talks to no one but our server. */
export const startMapbox: typeof Phone.startMapbox = null;
