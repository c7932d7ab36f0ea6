import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FavouriteTeamPicker } from '@/components/pickers/FavouriteTeamPicker';
import { ListRow } from '@/components/ui/ListRow';
import { useNames } from '@/hooks/useNames';
import { useSettings } from '@/stores/settings';

export function FavouriteTeamRow() {
  const { t } = useTranslation();
  const names = useNames();
  const teamId = useSettings(settings => settings.favouriteTeamId);
  const [picking, setPicking] = useState(false);
  return (
    <>
      <ListRow
        testID="favourite-team"
        label={t('settings.favouriteTeam')}
        detail={teamId ? names.team(teamId).full : t('settings.notSet')}
        onPress={() => setPicking(true)}
      />
      {picking && <FavouriteTeamPicker onClose={() => setPicking(false)} />}
    </>
  );
}
