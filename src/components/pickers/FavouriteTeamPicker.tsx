import { useTranslation } from 'react-i18next';

import { stored } from '@/hooks/toast';
import { changeSettings, useSettings } from '@/stores/settings';

import { TeamPicker } from './TeamPicker';

export function FavouriteTeamPicker({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const selectedId = useSettings(settings => settings.favouriteTeamId);
  const choose = async (favouriteTeamId: string | null) => {
    if (
      await stored(changeSettings({ favouriteTeamId, favouriteAsked: true }))
    ) {
      onClose();
    }
  };
  return (
    <TeamPicker
      title={t('settings.favouriteTeam')}
      selectedId={selectedId}
      none={{ label: t('settings.noFavourite'), onPick: () => choose(null) }}
      onPick={choose}
      onClose={onClose}
    />
  );
}
