import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { discardTempFile } from '@/device/files/tempFiles';
import { saveToPhotos } from '@/device/photos/saveToPhotos';
import { shareFile } from '@/device/sharing/share';
import { openSystemSettings } from '@/device/system/systemSettings';
import { snapshotOf } from '@/rules/cards/links';
import { useLogbook } from '@/stores/logbook';
import { showToast } from '@/stores/toast';
import type { GameRecord } from '@/type/logbook';

import { useCardImage, type CardImage } from './useCardImage';
import { useCardLink } from './useCardLink';

type Action = 'save' | 'image' | 'link';

/** The ways for a record's card to leave the app, one at a time. Render `stage` beside the buttons. */
export function useCardSharing(record: GameRecord) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { makeImage, stage } = useCardImage();
  const snapshot = useLogbook(({ cards }) => snapshotOf(record, cards));
  const { linkAction, shareAsLink } = useCardLink(record.id, snapshot);
  const [busy, setBusy] = useState<Action | null>(null);
  // Two quick taps both arrive before the state has changed.
  const running = useRef(false);

  async function withImage(send: (image: CardImage) => Promise<void>) {
    const image = await makeImage(record.id);
    const sending = navigation.isFocused() ? send(image) : undefined;
    await Promise.resolve(sending).finally(() =>
      discardTempFile(image.file.uri),
    );
  }

  const run = (action: Action, work: () => Promise<void>) => async () => {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(action);
    try {
      await work();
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

  return {
    stage,
    busy,
    linkAction,
    saveImage: run('save', () => withImage(save)),
    shareImage: run('image', () => withImage(share)),
    shareAsLink: run('link', () => shareAsLink(withImage)),
  } as const;
}
