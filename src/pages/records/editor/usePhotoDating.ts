import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateFormat } from '@/hooks/useDateFormat';
import { datingBy, withPhotoDay } from '@/rules/records/recordForm';
import { useContent } from '@/stores/content';
import { ask } from '@/stores/dialog';
import type { Photo } from '@/type/logbook';

import type { FormHandle } from './useRecordForm';

/** Lets a form's first photo set its date, asking first when the game is linked or saved. */
export function usePhotoDating(
  { latest, change }: FormHandle,
  isSaved: boolean,
) {
  const { t } = useTranslation();
  const dates = useDateFormat();
  const [undatedId, setUndatedId] = useState<string | null>(null);

  const confirmSwitch = async ({
    day,
    formDay,
  }: Record<'day' | 'formDay', string>) =>
    (await ask({
      title: t('editor.otherDay.title'),
      message: t('editor.otherDay.message', {
        photoDay: dates.long(day),
        gameDay: dates.long(formDay),
      }),
      choices: [
        { id: 'switch', label: t('editor.otherDay.switch'), kind: 'outline' },
      ],
      dismissLabel: t('editor.otherDay.keep'),
    })) === 'switch';

  async function dateBy(photo: Photo): Promise<void> {
    const dating = datingBy(photo, latest(), isSaved);
    setUndatedId(dating.kind === 'noDate' ? photo.id : null);
    if (
      dating.kind === 'setsDate' ||
      (dating.kind === 'conflicts' && (await confirmSwitch(dating)))
    ) {
      const games = useContent.getState().catalog.gamesByDay.get(dating.day);
      change(current => withPhotoDay(current, dating.day, games ?? []));
    }
  }

  return { dateBy, undatedId };
}
