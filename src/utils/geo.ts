export type Position = { lat: number; lon: number };

const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;

export function haversineKm(from: Position, to: Position): number {
  const chord =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lon - from.lon) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(chord));
}

export const hasPosition = <
  Place extends { lat: number | null; lon: number | null },
>(
  place: Place,
): place is Place & Position => place.lat !== null && place.lon !== null;

/** How far from an arena a photo may be taken and still count as taken there. */
export const AT_ARENA_KM = 2;
