import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HomePicker } from '@/components/pickers/HomePicker';
import { ListRow } from '@/components/ui/ListRow';
import { useHomeName } from '@/hooks/useHomeName';

export function HomeRow() {
  const { t } = useTranslation();
  const name = useHomeName();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <ListRow
        testID="home-location"
        label={t('map.home.title')}
        detail={name ?? t('settings.notSet')}
        onPress={() => setPicking(true)}
      />
      {picking && <HomePicker onClose={() => setPicking(false)} />}
    </>
  );
}
