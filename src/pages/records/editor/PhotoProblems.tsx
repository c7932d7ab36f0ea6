import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { OpenSettingsButton } from '@/components/ui/OpenSettingsButton';
import { MAX_PHOTOS } from '@/type/logbook';
import { groupBy } from '@/utils/collections';

import type { PhotoProblem } from './useFormPhotos';

/** One notice for each cause, naming the picked photos that it kept out. */
export function PhotoProblems({ problems }: { problems: PhotoProblem[] }) {
  const { t } = useTranslation();

  function whichPhotos(reason: PhotoProblem['reason'], alike: PhotoProblem[]) {
    const picked = alike[0]?.about?.picked;
    if (!picked) {
      return [];
    }
    const places = alike
      .map(({ about }) => about?.place)
      .join(t('records.nameSeparator'));
    return reason === 'full' || reason === 'lapsed'
      ? [t('editor.photo.leftOut', { count: alike.length })]
      : [t('editor.photo.failed', { places, picked })];
  }

  return [...groupBy(problems, ({ reason }) => reason)].map(
    ([reason, alike]) => (
      <Notice
        key={reason}
        isError
        message={[
          ...whichPhotos(reason, alike),
          t(`editor.photo.${reason}`, { limit: MAX_PHOTOS }),
        ].join('\n')}>
        {reason === 'denied' && <OpenSettingsButton />}
      </Notice>
    ),
  );
}
