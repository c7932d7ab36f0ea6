import { load } from 'exifreader';

import { photoSchema, type Photo } from '@/type/logbook';
import { logError } from '@/utils/logger';

export type PhotoFacts = Pick<Photo, 'takenAt' | 'lat' | 'lon'>;

const NO_LOCATION = { lat: null, lon: null };

/** Earlier years come from unset clocks (1970, 1980) and the Japanese calendar; later ones from the Buddhist. */
const FIRST_YEAR = 1990;
const LAST_YEAR = 2099;

/** What a camera shows after its battery was out. */
const RESET_CLOCK = /-01-01T00:00:00$/;

const WRITTEN_TIME =
  /^(\d{4})[:/-](\d\d)[:/-](\d\d)(?:[ T](\d\d:\d\d)(:\d\d)?|$)/;

/**
 * The clock time as EXIF or XMP writes it. Any offset is ignored: the day written
 * is the day meant. XMP may give a day alone, which counts as its noon.
 */
export function captureTime(written: string | undefined): string | null {
  const parts = WRITTEN_TIME.exec(written?.trim() ?? '');
  if (!parts) {
    return null;
  }
  const [, year, month, day, clock = '12:00', seconds = ':00'] = parts;
  const time = `${year}-${month}-${day}T${clock}${seconds}`;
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

/** The EXIF tags, and the XMP packet as text. */
function readMetadata(bytes: Uint8Array) {
  let xmp = '';
  // exifreader finds the packet and hands it to this. A real XML parser would add 280 KB for two dates.
  const domParser = {
    parseFromString(packet: string) {
      xmp += packet;
      return { getElementsByTagName: () => [], childNodes: [] };
    },
  };
  try {
    const { exif, gps } = load(bytes, {
      expanded: true,
      includeTags: { exif: true, gps: true, xmp: true },
      domParser,
    });
    return { exif, gps, xmp };
  } catch (error) {
    // Damaged metadata does not make the picture unusable.
    logError('photos.metadata', error);
    return { xmp };
  }
}

/** XMP writes a property as an attribute or as an element. */
const xmpValue = (xmp: string, name: string) =>
  new RegExp(`[\\s<]${name}\\s*(?:=\\s*["']|>)([^"'<]*)`).exec(xmp)?.[1];

/** Whether these bytes hold the time that no other overrides. */
export const hasOriginalTime = (bytes: Uint8Array): boolean =>
  captureTime(readMetadata(bytes).exif?.DateTimeOriginal?.description) !== null;

/** Reads a JPEG, HEIC or PNG, or the start of one. No time of an edit is ever used. */
export function readPhotoFacts(bytes: Uint8Array): PhotoFacts {
  const { exif, gps, xmp } = readMetadata(bytes);
  return {
    takenAt:
      captureTime(exif?.DateTimeOriginal?.description) ??
      captureTime(xmpValue(xmp, 'exif:DateTimeOriginal')) ??
      captureTime(xmpValue(xmp, 'photoshop:DateCreated')) ??
      captureTime(exif?.DateTimeDigitized?.description),
    ...photoLocation(gps?.Latitude, gps?.Longitude),
  };
}
