export type PositionResult =
  | { status: 'found'; lat: number; lon: number }
  | { status: 'denied' }
  | { status: 'unavailable' };

/** What the browser's geolocation and the phone library have in common. */
type Locator = {
  getCurrentPosition: (
    found: (fix: { coords: { latitude: number; longitude: number } }) => void,
    failed: (error: { code: number }) => void,
    options: PositionOptions,
  ) => void;
};

const PERMISSION_DENIED = 1;

export function requestPosition(locator: Locator): Promise<PositionResult> {
  return new Promise(resolve =>
    locator.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'found',
          lat: coords.latitude,
          lon: coords.longitude,
        }),
      ({ code }) =>
        resolve({
          status: code === PERMISSION_DENIED ? 'denied' : 'unavailable',
        }),
      // Android would otherwise wait ten minutes, and accept a fix of any age.
      { enableHighAccuracy: false, timeout: 15_000, maximumAge: 60_000 },
    ),
  );
}
