import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { discardTempFile, type TempFile } from '@/device/files/tempFiles';
import { saveToPhotos } from '@/device/photos/saveToPhotos';
import { shareFile } from '@/device/sharing/share';
import { openSystemSettings } from '@/device/system/otherApps';
import { reportFailure } from '@/stores/reportFailure';
import { showToast } from '@/stores/toast';

import { useCardImage, type CardToDraw } from './useCardImage';

type Action = 'save' | 'image' | 'link';

/** Saves and shares any card as an image. `getCard` is asked at each tap; disable the buttons while `busy`. */
export function useImageSharing<Card extends CardToDraw>(
  getCard: () => Card | Promise<Card>,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { makeImage, stage } = useCardImage();
  const [busy, setBusy] = useState<Action | null>(null);

  async function withImage(
    send: (image: Card & { file: TempFile }) => Promise<void>,
  ) {
    const card = await getCard();
    const file = await makeImage(card);
    try {
      if (navigation.isFocused()) {
        await send({ ...card, file });
      }
    } finally {
      await discardTempFile(file.uri);
    }
  }

  async function run(action: Action, work: () => Promise<void>) {
    setBusy(action);
    try {
      await work();
    } catch (error) {
      reportFailure('cards.share', error, t(`links.failed.${action}`));
    } finally {
      setBusy(null);
    }
  }

  async function save({ file }: { file: TempFile }) {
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

  async function share({ file }: { file: TempFile }) {
    if ((await shareFile(file)) === 'downloaded') {
      showToast('success', t('links.image.downloaded'));
    }
  }

  return {
    stage,
    busy,
    saveImage: () => run('save', () => withImage(save)),
    shareImage: () => run('image', () => withImage(share)),
    run,
    withImage,
  };
}

export type ImageSharing = Pick<
  ReturnType<typeof useImageSharing>,
  'stage' | 'busy' | 'saveImage' | 'shareImage'
>;
