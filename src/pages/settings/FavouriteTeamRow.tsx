import { useState } from 'react';

import { ListRow } from '@/components/ListRow';
import { FavouriteTeamPicker } from '@/components/pickers/FavouriteTeamPicker';
import { useNames } from '@/hooks/useNames';
import { useTranslation } from '@/i18n/useTranslation';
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
