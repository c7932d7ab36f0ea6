import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { OpenSettingsButton } from '@/components/ui/OpenSettingsButton';
import { Text } from '@/components/ui/Text';
import { currentPosition } from '@/device/map/position';
import { useLanguage } from '@/hooks/useLanguage';
import { inLanguage } from '@/rules/content/directory';
import { findHomePlaces, homeAt } from '@/rules/map/homePlaces';
import { useContent } from '@/stores/content';
import { trySave } from '@/stores/reportFailure';
import { changeSettings, useSettings } from '@/stores/settings';
import { space } from '@/style/tokens';
import type { Home } from '@/type/settings';
import { logged } from '@/utils/logger';

import { PickerHeading, PickerSheet } from './PickerSheet';

export function HomePicker({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const arenas = useContent(state => state.catalog.arenas);
  const [query, setQuery] = useState('');

  async function choose(home: Home | null) {
    if (await trySave(changeSettings({ home }))) {
      onClose();
    }
  }

  return (
    <PickerSheet
      title={t('settings.home.title')}
      searchLabel={t('settings.home.search')}
      query={query}
      onQueryChange={setQuery}
      onClose={onClose}>
      <List
        data={findHomePlaces(arenas, query)}
        ListHeaderComponent={query ? null : <OtherWays onChoose={choose} />}
        ListEmptyComponent={
          <PickerHeading>{t('settings.home.noMatch')}</PickerHeading>
        }
        renderItem={({ item }) => (
          <ListRow
            testID={`home-option-${item.name}`}
            label={inLanguage(language, item.name, item.nameEn)}
            detail={query && t(`settings.home.kinds.${item.kind}`)}
            trailing={null}
            onPress={() => choose(homeAt(item))}
          />
        )}
      />
    </PickerSheet>
  );
}

function OtherWays({ onChoose }: { onChoose: (home: Home | null) => void }) {
  const { t } = useTranslation();
  const hasHome = useSettings(settings => settings.home !== null);
  const [state, setState] = useState<
    'idle' | 'locating' | 'denied' | 'unavailable'
  >('idle');
  // A fix can take 15 seconds, and must not overrule a place picked meanwhile.
  const abandoned = useRef(false);
  useEffect(
    () => () => {
      abandoned.current = true;
    },
    [],
  );

  async function locate() {
    setState('locating');
    const fix = await currentPosition().catch(
      logged('home.position', { status: 'unavailable' } as const),
    );
    setState(fix.status === 'found' ? 'idle' : fix.status);
    if (fix.status === 'found' && !abandoned.current) {
      onChoose({ label: '', lat: fix.lat, lon: fix.lon });
    }
  }

  return (
    <View style={styles.ways}>
      <Text variant="secondary">{t('settings.home.purpose')}</Text>
      <Button
        kind="outline"
        icon={LocateFixed}
        label={t('settings.home.locate')}
        busy={state === 'locating'}
        onPress={locate}
      />
      {(state === 'denied' || state === 'unavailable') && (
        <Notice isError message={t(`settings.home.${state}`)}>
          {state === 'denied' && <OpenSettingsButton />}
        </Notice>
      )}
      {hasHome && (
        <Button
          kind="text"
          label={t('settings.home.clear')}
          onPress={() => onChoose(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ways: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
