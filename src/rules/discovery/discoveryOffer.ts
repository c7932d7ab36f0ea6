import { BLANK_FORM, withArena, withGame } from '@/rules/records/recordForm';
import { samePairing } from '@/rules/schedule/games';
import {
  MAX_PHOTOS,
  type GameRecord,
  type Logbook,
  type Photo,
  type RecordForm,
} from '@/type/logbook';
import { wallClock } from '@/utils/dates';

import type { Find } from './discovery';

/** What the library knows of the photo, on the arena's clock. iOS hands over a copy without it. */
export function factsOf({
  photo: { time, lat, lon },
  arena,
}: Find): Pick<Photo, 'takenAt' | 'lat' | 'lon'> {
  const seconds = new Date(time).toISOString().slice(16, 19);
  return { takenAt: wallClock(time, arena.utcOffset) + seconds, lat, lon };
}

export function formFor(
  { day, arena, game }: Find,
  photo: Photo,
  favouriteTeamId: string | null,
): RecordForm {
  const form = { ...BLANK_FORM, gameDate: day, photos: [photo] };
  return withArena(
    game ? withGame(form, game, favouriteTeamId) : form,
    arena.id,
  );
}

/** A record entered by hand counts too, by its day and its teams or arena. */
function isAbout({ day, arena, game }: Find, entry: GameRecord | RecordForm) {
  if (game && entry.scheduleGameId !== null) {
    return entry.scheduleGameId === game.id;
  }
  return (
    entry.gameDate === day &&
    (entry.arenaId === arena.id || (game !== null && samePairing(game, entry)))
  );
}

type Offer =
  | { kind: 'new' }
  | { kind: 'draft'; id: string }
  | { kind: 'attach' | 'recorded'; id: string };

/** What can still be done with a find. */
export function offerFor(
  find: Find,
  { records, drafts }: Pick<Logbook, 'records' | 'drafts'>,
): Offer {
  const record = [...records.values()].find(one => isAbout(find, one));
  if (!record) {
    const draft = [...drafts.values()].find(({ form }) => isAbout(find, form));
    return draft ? { kind: 'draft', id: draft.id } : { kind: 'new' };
  }
  // The editor's picker gives no library address, so the capture time identifies a photo too.
  const { takenAt } = factsOf(find);
  const needless =
    record.photos.length >= MAX_PHOTOS ||
    record.photos.some(
      photo => photo.libraryUri === find.photo.uri || photo.takenAt === takenAt,
    );
  return { kind: needless ? 'recorded' : 'attach', id: record.id };
}
