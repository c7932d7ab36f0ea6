import { load, type ExpandedTags } from 'exifreader';

import { photoSchema, type Photo } from '@/type/logbook';

export type PhotoFacts = Pick<Photo, 'takenAt' | 'lat' | 'lon'>;

const NO_LOCATION = { lat: null, lon: null };

/** Earlier years come from unset clocks (1970, 1980) and the Japanese calendar; later ones from the Buddhist. */
const FIRST_YEAR = 1990;
const LAST_YEAR = 2099;

/** What a camera shows after its battery was out. */
const RESET_CLOCK = /-01-01T00:00:00$/;

/** The clock time as EXIF writes it. Any offset is ignored: the day written is the day meant. */
export function captureTime(written: string | undefined): string | null {
  const parts = /^(\d{4})[:/-](\d\d)[:/-](\d\d)[ T](\d\d:\d\d:\d\d)/.exec(
    written?.trim() ?? '',
  );
  if (!parts) {
    return null;
  }
  const [, year, month, day, clock] = parts;
  const time = `${year}-${month}-${day}T${clock}`;
  const believable =
    Number(year) >= FIRST_YEAR &&
    Number(year) <= LAST_YEAR &&
    !RESET_CLOCK.test(time) &&
    photoSchema.shape.takenAt.safeParse(time).success;
  return believable ? time : null;
}

/** Phones write 0/0 when they have no fix, and when the system hides the location. */
export function photoLocation(
  lat: number | null | undefined,
  lon: number | null | undefined,
): Pick<Photo, 'lat' | 'lon'> {
  return typeof lat === 'number' &&
    typeof lon === 'number' &&
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180 &&
    (lat !== 0 || lon !== 0)
    ? { lat, lon }
    : NO_LOCATION;
}

function readTags(bytes: Uint8Array): Partial<ExpandedTags> {
  try {
    return load(bytes, {
      expanded: true,
      includeTags: { exif: true, gps: true },
    });
  } catch {
    // Damaged metadata does not make the picture unusable.
    return {};
  }
}

/** Reads a JPEG, HEIC or PNG, or the start of one. The modification time is never used. */
export function readPhotoFacts(bytes: Uint8Array): PhotoFacts {
  const { exif, gps } = readTags(bytes);
  return {
    takenAt: captureTime(exif?.DateTimeOriginal?.description),
    ...photoLocation(gps?.Latitude, gps?.Longitude),
  };
}
