import type { GameRecord, Photo } from '../src/type/logbook';

export const aPhoto = (fields: Partial<Photo> = {}): Photo => ({
  id: 'photo',
  localUri: `photos/${fields.id ?? 'photo'}.jpg`,
  thumbnailUri: `photos/${fields.id ?? 'photo'}-thumb.jpg`,
  libraryUri: null,
  width: 1600,
  height: 1200,
  takenAt: null,
  lat: null,
  lon: null,
  ...fields,
});

/** By default, the fixture game `t-sunday` as a Chiba fan logged it. */
export const aRecord = (fields: Partial<GameRecord> = {}): GameRecord => ({
  id: 'record',
  gameDate: '2024-11-03',
  arenaId: 'akita-city-gymnasium',
  homeTeamId: 'akita-northern-happinets',
  awayTeamId: 'chiba-jets',
  homeScore: 81,
  awayScore: 77,
  scoreTyped: false,
  arenaChosen: false,
  scheduleGameId: 't-sunday',
  title: '',
  companions: [],
  memo: '',
  favouriteSide: 'away',
  photos: [],
  createdAt: '2024-11-03T10:00:00.000Z',
  updatedAt: '2024-11-03T10:00:00.000Z',
  ...fields,
});
