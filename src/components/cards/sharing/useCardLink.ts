import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { TempFile } from '@/device/files/tempFiles';
import { useNames } from '@/hooks/useNames';
import { liveLinksOf } from '@/rules/cards/links';
import { createLink } from '@/stores/links';
import { useLogbook } from '@/stores/logbook';
import { showToast } from '@/stores/toast';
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

/** A record's public link. `snapshot` is any text that changes when the card's picture would. */
export function useCardLink(recordId: string, snapshot: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const names = useNames();
  const link = useLogbook(({ links }) => liveLinksOf(links, recordId)[0]);
  const upToDate = link?.snapshot === snapshot;

  async function publish(card: DrawnCard) {
    const answer = await confirmPublishing(card.file.uri, link !== undefined);
    if (answer === 'current' && link) {
      void offerLink(link, t('links.title'));
    } else if (answer === 'publish') {
      const date = card.record.gameDate;
      const homeTeam = names.team(card.record.homeTeamId, date).full;
      const awayTeam = names.team(card.record.awayTeamId, date).full;
      const created = await createLink(
        { recordId, snapshot: card.snapshot, homeTeam, awayTeam, date },
        card.file,
      );
      if (navigation.isFocused()) {
        void offerLink(created, t('links.created'));
      } else if (useLogbook.getState().records.has(recordId)) {
        showToast('success', t('links.createdMeanwhile'));
      }
    }
  }

  return {
    /** What `shareAsLink` will do. */
    linkAction: !link ? 'create' : upToDate ? 'share' : 'update',
    /** Rejects if the link could not be made. */
    async shareAsLink(withImage: WithImage): Promise<void> {
      if (link && upToDate) {
        void offerLink(link, t('links.title'));
      } else {
        await withImage(publish);
      }
    },
  } as const;
}
