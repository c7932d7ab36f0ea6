import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { discardTempFile } from '@/device/files/tempFiles';
import { saveToPhotos } from '@/device/photos/saveToPhotos';
import { shareFile } from '@/device/sharing/share';
import { openSystemSettings } from '@/device/system/systemSettings';
import { useNames } from '@/hooks/useNames';
import { liveLinksOf, snapshotOf } from '@/rules/cards/links';
import { createLink } from '@/stores/links';
import { useLogbook } from '@/stores/logbook';
import { showToast } from '@/stores/toast';
import type { GameRecord } from '@/type/logbook';

import { confirmPublishing, offerLink } from './linkDialogs';
import { useCardImage, type CardImage } from './useCardImage';

type Action = 'save' | 'image' | 'link';

/** The ways for a record's card to leave the app, one at a time. Render `stage` beside the buttons. */
export function useCardSharing(record: GameRecord) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const names = useNames();
  const { makeImage, stage } = useCardImage();
  const link = useLogbook(({ links }) => liveLinksOf(links, record.id)[0]);
  const upToDate = useLogbook(
    ({ cards }) => link?.snapshot === snapshotOf(record, cards),
  );
  const [busy, setBusy] = useState<Action | null>(null);
  // Two quick taps both arrive before the state has changed.
  const running = useRef(false);

  const withImage =
    (action: Action, send: (image: CardImage) => Promise<void>) => async () => {
      if (running.current) {
        return;
      }
      running.current = true;
      setBusy(action);
      try {
        const image = await makeImage(record.id);
        const sending = navigation.isFocused() ? send(image) : undefined;
        await Promise.resolve(sending).finally(() =>
          discardTempFile(image.file.uri),
        );
      } catch {
        showToast('error', t(`links.failed.${action}`));
      } finally {
        running.current = false;
        setBusy(null);
      }
    };

  async function save({ file }: CardImage) {
    const outcome = await saveToPhotos(file);
    if (outcome === 'denied') {
      showToast('error', t('links.image.denied'), {
        label: t('common.openSettings'),
        onPress: openSystemSettings,
      });
    } else {
      showToast('success', t(`links.image.${outcome}`));
    }
  }

  async function share({ file }: CardImage) {
    if ((await shareFile(file)) === 'downloaded') {
      showToast('success', t('links.image.downloaded'));
    }
  }

  async function publish({ file, record: drawn, snapshot }: CardImage) {
    const answer = await confirmPublishing(file.uri, link !== undefined);
    if (answer === 'current' && link) {
      void offerLink(link, t('links.title'));
    } else if (answer === 'publish') {
      const date = drawn.gameDate;
      const homeTeam = names.team(drawn.homeTeamId, date).full;
      const awayTeam = names.team(drawn.awayTeamId, date).full;
      const created = await createLink(
        { recordId: drawn.id, snapshot, homeTeam, awayTeam, date },
        file,
      );
      if (navigation.isFocused()) {
        void offerLink(created, t('links.created'));
      } else if (useLogbook.getState().records.has(drawn.id)) {
        showToast('success', t('links.createdMeanwhile'));
      }
    }
  }

  return {
    stage,
    busy,
    /** What `shareAsLink` will do. */
    linkAction: !link ? 'create' : upToDate ? 'share' : 'update',
    saveImage: withImage('save', save),
    shareImage: withImage('image', share),
    shareAsLink:
      link && upToDate
        ? () => offerLink(link, t('links.title'))
        : withImage('link', publish),
  } as const;
}
