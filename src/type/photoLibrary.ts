/** A calendar day at an arena, and the instants in milliseconds that it runs from and up to. */
export type DaySpan = { day: string; from: number; to: number };

export type LibraryPhoto = {
  uri: string;
  /** An instant, in milliseconds. */
  time: number;
  lat: number | null;
  lon: number | null;
};

/** One page of a day's photos. Pages may repeat a photo or hold one just outside the day. */
export type ReadPhotos = (
  span: DaySpan,
  cursor?: string,
) => Promise<{ photos: LibraryPhoto[]; next?: string }>;

export type LibraryAccess = 'full' | 'limited' | 'denied' | 'locationWithheld';
