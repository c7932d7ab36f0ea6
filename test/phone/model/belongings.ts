import { jpegNamed } from '../../backups';
import { phone } from '../../fakes/phone';
import type { Stores } from '../stores';

// Each thing that the fan makes has a mark of its own: `<p12>` in a photo's bytes, `<m12>` in a text.

export const marksIn = (text: string): string[] =>
  text.match(/<[pm]\d+>/g) ?? [];

export const photoBytes = (id: string) => jpegNamed(`<${id}>`);

const marksInFile = (path: string) =>
  marksIn(phone.files.read(path)?.toString('latin1') ?? '');

export const marksOfForm = ({ memo, photos }): string[] => [
  ...marksIn(memo),
  ...photos.flatMap(photo => marksInFile(photo.localUri)),
];

/** What the editor would show, so a photo that a draft merely names does not count. */
export const openForm = (stores: Stores, id: string) =>
  require('@/rules/records/drafts').openForm(
    id,
    stores.useLogbook.getState(),
    stores.useContent.getState().catalog,
  );

/** The marks of a game's record or plan, its draft and its card. */
export function marksUnder(stores: Stores, id: string): string[] {
  const { records, plans, cards } = stores.useLogbook.getState();
  const forms = [
    records.get(id),
    plans.get(id)?.form,
    openForm(stores, id)?.form,
  ];
  return [
    ...forms.filter(Boolean).flatMap(marksOfForm),
    ...marksIn(cards.get(id)?.caption ?? ''),
  ];
}

export function gameIds(stores: Stores): string[] {
  const { records, plans, drafts } = stores.useLogbook.getState();
  return [...new Set([...records.keys(), ...plans.keys(), ...drafts.keys()])];
}

/** The photos, words and link handles that an export carries. */
export const inLogbook = (stores: Stores): string[] => [
  ...gameIds(stores).flatMap(id => marksUnder(stores, id)),
  ...stores.useLogbook.getState().links.keys(),
];

/** Those, and what Settings shows as damaged. */
export async function onPhone(stores: Stores): Promise<Set<string>> {
  const damage = [...stores.useLogbook.getState().damage.values()];
  return new Set([
    ...inLogbook(stores),
    ...damage.flatMap(({ rowId }) => marksUnder(stores, rowId)),
    ...damage.flatMap(({ source, rowId, text }) =>
      source === 'links' ? rowId : marksIn(text),
    ),
    ...(await stores.findOrphanFiles())
      .filter(path => !path.includes('-thumb'))
      .flatMap(marksInFile),
  ]);
}
