import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ask } from '@/stores/dialog';
import { trySave } from '@/stores/reportFailure';
import { changeSettings, useSettings } from '@/stores/settings';

const CHOICES = ['phone', 'ja', 'en'] as const;

export function LanguageRow() {
  const { t } = useTranslation();
  const current = useSettings(settings => settings.language) ?? 'phone';

  async function choose() {
    const answer = await ask({
      title: t('settings.language'),
      choices: CHOICES.map(id => ({
        id,
        label: t(`settings.languages.${id}`),
        kind: id === current ? 'primary' : 'outline',
      })),
    });
    if (answer) {
      await trySave(
        changeSettings({ language: answer === 'phone' ? null : answer }),
      );
    }
  }

  return (
    <ListRow
      testID="language"
      label={t('settings.language')}
      detail={t(`settings.languages.${current}`)}
      onPress={choose}
    />
  );
}
