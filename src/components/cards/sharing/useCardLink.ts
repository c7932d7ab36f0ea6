import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { TempFile } from '@/device/files/tempFiles';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useNames } from '@/hooks/useNames';
import { liveLinksOf, type LiveLink } from '@/rules/cards/links';
import { isSameSnapshot } from '@/rules/cards/snapshot';
import { checkLink, createLink, useCardStatuses } from '@/stores/links';
import { useLogbook } from '@/stores/logbook';
import { showToast } from '@/stores/toast';
import type { Link } from '@/type/link';
import type { GameRecord } from '@/type/logbook';
import type { Size } from '@/utils/geometry';

import { confirmPublishing, offerLink } from './linkDialogs';

/** A card's image, with the record and the card as they were drawn. */
export type DrawnCard = {
  file: TempFile;
  size: Size;
  record: GameRecord;
  snapshot: string;
  showsDate: boolean;
};

/** Draws the card, passes it to `use`, and discards the file afterwards. */
type WithImage = (use: (card: DrawnCard) => Promise<void>) => Promise<void>;

/** Whether this link's record still exists, and its card would now be drawn in another language. */
export function useOtherLanguage(link: Link | undefined): boolean {
  const { i18n } = useTranslation();
  const names = useNames();
  const record = useLogbook(
    ({ records }) => link && records.get(link.recordId),
  );
  if (!link || !record) {
    return false;
  }
  // Version 1.0 stored no language, but the team's name shows it.
  return link.language
    ? link.language !== i18n.language
    : link.homeTeam !== names.team(record.homeTeamId, link.date).full;
}

/** A record's public link. `snapshot` is any text that changes when the card's picture would. */
export function useCardLink(recordId: string, snapshot: string) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const names = useNames();
  const dates = useDateFormat();
  const link = useLogbook(({ links }) => liveLinksOf(links, recordId).at(0));
  const otherLanguage = useOtherLanguage(link);
  const upToDate = isSameSnapshot(link?.snapshot, snapshot) && !otherLanguage;

  /** `current` is the link that the fan may go on using instead. */
  async function publish(card: DrawnCard, note?: string, current?: LiveLink) {
    const { record, file, showsDate } = card;
    const date = record.gameDate;
    const homeTeam = names.team(record.homeTeamId, date).full;
    const awayTeam = names.team(record.awayTeamId, date).full;
    const answer = await confirmPublishing({
      uri: file.uri,
      size: card.size,
      teams: `${homeTeam} vs ${awayTeam}`,
      date: showsDate ? dates.long(date) : undefined,
      note,
      replaces: current !== undefined,
    });
    if (answer === 'current' && current) {
      void offerLink(current);
    } else if (answer === 'publish') {
      const shown = { snapshot: card.snapshot, language: i18n.language };
      const facts = { recordId, homeTeam, awayTeam, date, ...shown };
      announce(await createLink(facts, file, showsDate), current);
    }
  }

  function announce(created: LiveLink, replaced?: LiveLink) {
    const warning =
      replaced && !useCardStatuses.getState()[replaced.id]
        ? t('links.oldStillPublic')
        : undefined;
    if (navigation.isFocused()) {
      void offerLink(created, { title: t('links.created'), message: warning });
    } else if (warning) {
      showToast('error', warning);
    } else if (useLogbook.getState().records.has(recordId)) {
      showToast('success', t('links.createdMeanwhile'));
    }
  }

  return {
    /** What `shareAsLink` will do, unless the server no longer has the card. */
    linkAction: !link ? 'create' : upToDate ? 'share' : 'update',
    /** Rejects if the link could not be made. */
    async shareAsLink(withImage: WithImage): Promise<void> {
      const status = link && (await checkLink(link));
      if (status === 'removed' || status === 'missing') {
        await withImage(card => publish(card, t('links.confirm.gone')));
      } else if (!link || !upToDate) {
        const note = link && t('links.confirm.replaces');
        await withImage(card => publish(card, note, link));
      } else if (navigation.isFocused()) {
        void offerLink(link);
      }
    },
  } as const;
}
